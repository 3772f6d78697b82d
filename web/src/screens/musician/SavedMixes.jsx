import saveIcon from '@material-design-icons/svg/filled/bookmark_add.svg?raw';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import useValue from '../../hooks/useValue';
import {requestMonitor} from '../../utils/headphones';
import styles from './SavedMixes.module.css';
import useLazySheet from './useLazySheet';

/** The musician's saved mixes, each recalled by one tap, and the way to save another. */
export default function SavedMixes({canRecall}) {
  const {t} = useTranslation('musician');
  const mixes = useValue('monitor.mixes');
  const currentMixId = useValue('monitor.mixId');
  const saving = useLazySheet(() => import('./SaveMixSheet'));
  const editing = useLazySheet(() => import('./MixListSheet'));

  return (
    <section className={styles.section}>
      <div className={styles.header}>
        <h2 className="caption">{t('mixes.title')}</h2>
        {mixes.length > 0 && (
          <Button
            variant="plain"
            aria-label={t('mixes.editLabel')}
            className={styles.edit}
            onClick={editing.open}>
            {t('mixes.edit')}
          </Button>
        )}
      </div>
      <div className={styles.mixes}>
        {mixes.length === 0 && (
          <p className={styles.empty}>{t('mixes.empty')}</p>
        )}
        {mixes.map(({id, name}) => (
          <Button
            key={id}
            isPressed={id === currentMixId}
            disabled={!canRecall}
            className={styles.mix}
            onClick={() => requestMonitor('recall', {id})}>
            {name}
          </Button>
        ))}
      </div>
      <Button isPill icon={saveIcon} onClick={saving.open}>
        {t('mixes.save')}
      </Button>
      {saving.Sheet && <saving.Sheet onClose={saving.close} />}
      {editing.Sheet && <editing.Sheet mixes={mixes} onClose={editing.close} />}
    </section>
  );
}
