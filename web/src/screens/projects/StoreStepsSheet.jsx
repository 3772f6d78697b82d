import {useTranslation} from 'react-i18next';
import ConfirmSheet from '../../modals/ConfirmSheet';
import {findBankPosition, formatSceneNumber} from './consoleSceneNumbers';
import styles from './ConsoleScenes.module.css';
import shared from './Projects.module.css';

/** The panel steps that store console scene `number`, since no MIDI message does. */
export default function StoreStepsSheet({number, sceneCount, onDone, onClose}) {
  const {t} = useTranslation('projects');
  const bankPosition = findBankPosition(number, sceneCount);
  const variables = {
    number: formatSceneNumber(number, sceneCount),
    context: bankPosition && 'banked',
    ...bankPosition,
  };
  return (
    <ConfirmSheet
      title={t('console.storeTitle', variables)}
      message={t('console.storeMessage')}
      confirmLabel={t('console.stored')}
      onConfirm={onDone}
      onClose={onClose}>
      <ol className={styles.steps}>
        {['open', 'select', 'store'].map(step => (
          <li key={step}>{t(`console.steps.${step}`, variables)}</li>
        ))}
      </ol>
      <p className={shared.hint}>{t('console.steps.manual')}</p>
    </ConfirmSheet>
  );
}
