import useValues from '../../hooks/useValues';
import {MUTE_GROUP_COUNT} from '../../utils/channels';
import classNames from '../../utils/classNames';
import {listNumbers} from '../../utils/numbers';
import styles from './StripButton.module.css';
import {t} from './text';
import {showSheet} from './useMixerSheetStore';

const STATE_PATHS = listNumbers(MUTE_GROUP_COUNT).map(
  number => `muteGroups.${number}.on`,
);

/** Opens all the mute groups, and lights while any of them is on. */
export default function MuteGroupsButton({className}) {
  const activeCount = useValues(STATE_PATHS).filter(Boolean).length;

  return (
    <button
      type="button"
      aria-haspopup="dialog"
      aria-label={t('muteGroups.open', {
        context: activeCount > 0 ? 'active' : undefined,
        activeCount,
      })}
      className={classNames(
        styles.button,
        activeCount > 0 ? styles.groupMute : styles.outlined,
        className,
      )}
      onClick={() => showSheet('muteGroups')}>
      {t('muteGroups.title')}
    </button>
  );
}
