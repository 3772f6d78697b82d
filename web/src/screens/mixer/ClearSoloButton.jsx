import useCanWrite from '../../hooks/useCanWrite';
import useProfile, {findParameter} from '../../hooks/useProfile';
import useValue from '../../hooks/useValue';
import request from '../../store/request';
import classNames from '../../utils/classNames';
import {CONSOLE_SECTIONS} from '../../utils/channels';
import styles from './StripButton.module.css';
import {t} from './text';

/** Clears every solo, and lights while there is one on any page. */
export default function ClearSoloButton({className}) {
  const profile = useProfile();
  const hasSolo = useValue('hasSolo');
  const canWrite = useCanWrite();

  if (
    !CONSOLE_SECTIONS.some(section =>
      findParameter(profile, `${section}.1.solo`),
    )
  ) {
    return null;
  }
  return (
    <button
      type="button"
      disabled={!canWrite}
      className={classNames(styles.button, hasSolo && styles.solo, className)}
      onClick={() => request('mixer', {action: 'clearSolo'})}>
      {t('clearSolo')}
    </button>
  );
}
