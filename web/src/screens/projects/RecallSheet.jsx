import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import LoadingState from '../../components/LoadingState';
import ConfirmSheet from '../../modals/ConfirmSheet';
import request from '../../store/request';
import {describeError} from '../../utils/messages';
import RecallChoices from './RecallChoices';
import usePreview, {MIX_SCOPES} from './usePreview';

const DEFAULT_CHOICES = {
  scopes: MIX_SCOPES,
  includesClaimedBuses: false,
  includesUnverifiedMutes: false,
  includesMarkers: true,
};

/** Shows what the scene, or without `sceneId` the open project, will change, and then recalls it. */
export default function RecallSheet({title, sceneId, onClose}) {
  const {t} = useTranslation('projects');
  const [choices, setChoices] = useState(DEFAULT_CHOICES);
  const [isStarting, setIsStarting] = useState(false);
  const preview = usePreview(sceneId, choices);
  const isReady = Boolean(preview) && !preview.error;

  async function startRecall() {
    const {includesMarkers, ...options} = choices;
    setIsStarting(true);
    const result = await (sceneId
      ? request('scene', {action: 'recall', id: sceneId, ...options})
      : request('project', {action: 'send', ...options}));
    setIsStarting(false);
    if (result.error) {
      return;
    }
    onClose();
    if (includesMarkers && preview.missingMarkerCount > 0) {
      request('project', {action: 'sendMarkers'});
    }
  }

  return (
    <ConfirmSheet
      title={title}
      confirmLabel={t(sceneId ? 'scenes.recall' : 'recall.send')}
      isDisabled={!isReady || isStarting}
      onConfirm={startRecall}
      onClose={onClose}>
      {!preview && <LoadingState />}
      {preview?.error && <p role="alert">{describeError(preview)}</p>}
      {isReady && (
        <RecallChoices
          preview={preview}
          choices={choices}
          isProject={!sceneId}
          onChange={changes => setChoices({...choices, ...changes})}
        />
      )}
    </ConfirmSheet>
  );
}
