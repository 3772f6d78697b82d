import {useTranslation} from 'react-i18next';
import {useConsoleStatus, useServices} from '../hooks/useServices';
import ChoiceModal from './ChoiceModal';

/** Each effect board adds two processors. */
const PROCESSORS_PER_BOARD = 2;

/** Overrides the detected number of effect processors, or returns to detection. */
export default function EffectCountModal({onClose}) {
  const {t} = useTranslation();
  const {bridge} = useServices();
  const consoleStatus = useConsoleStatus();
  const choices = [{value: null, title: t('common.detect')}];
  const maxCount = consoleStatus?.maxEffectCount ?? 0;
  for (let count = 0; count <= maxCount; count += PROCESSORS_PER_BOARD) {
    choices.push({value: count, title: t('effects.count', {count})});
  }
  return (
    <ChoiceModal
      title={t('effects.title')}
      explanation={t('effects.explanation')}
      choices={choices}
      selectedValue={consoleStatus?.effectCountOverride}
      onChoose={count => bridge.update(api => api.setEffectCount(count))}
      onClose={onClose}
    />
  );
}
