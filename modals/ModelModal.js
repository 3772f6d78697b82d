import {useTranslation} from 'react-i18next';
import QueryFallback from '../components/QueryFallback';
import {useQuery} from '../hooks/useQuery';
import {useConsoleStatus, useServices} from '../hooks/useServices';
import ChoiceModal from './ChoiceModal';

/** Overrides the detected console model, or returns to detection. */
export default function ModelModal({onClose}) {
  const {t} = useTranslation();
  const {bridge} = useServices();
  const consoleStatus = useConsoleStatus();
  const models = useQuery(bridge.api.listConsoleModels);
  const choices = [
    {value: '', title: t('common.detect'), detail: t('model.detectDetail')},
    ...(models.data ?? []).map(model => ({
      value: model.id,
      title: model.name,
      detail: t(`model.evidence.${model.evidence}`, model.evidence),
    })),
  ];
  return (
    <ChoiceModal
      title={t('model.title')}
      explanation={t('model.explanation')}
      choices={choices}
      selectedValue={consoleStatus?.modelOverride}
      onChoose={modelId => bridge.update(api => api.setConsoleModel(modelId))}
      onClose={onClose}>
      <QueryFallback query={models} />
    </ChoiceModal>
  );
}
