import saveIcon from '@material-design-icons/svg/filled/bookmark_add.svg?raw';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import useValue from '../../hooks/useValue';
import NamePromptSheet from '../../modals/NamePromptSheet';
import {requestMonitor} from '../../utils/headphones';
import MixListSheet from './MixListSheet';
import saveMix from './saveMix';
import styles from './SavedMixes.module.css';

/** The musician's saved mixes, each recalled by one tap, and the way to save another. */
export default function SavedMixes({canRecall}) {
  const {t} = useTranslation('musician');
  const mixes = useValue('monitor.mixes');
  const currentMixId = useValue('monitor.mixId');
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <section className={styles.section}>
      <div className={styles.header}>
        <h2 className="caption">{t('mixes.title')}</h2>
        {mixes.length > 0 && (
          <Button
            variant="plain"
            aria-label={t('mixes.editLabel')}
            className={styles.edit}
            onClick={() => setOpenSheet('list')}>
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
      <Button isPill icon={saveIcon} onClick={() => setOpenSheet('save')}>
        {t('mixes.save')}
      </Button>
      {openSheet === 'save' && (
        <NamePromptSheet
          title={t('mixes.save')}
          label={t('mixes.name')}
          onSubmit={name => saveMix(name, {isSilent: true})}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'list' && (
        <MixListSheet mixes={mixes} onClose={closeSheet} />
      )}
    </section>
  );
}
