import addIcon from '@material-design-icons/svg/filled/add.svg?raw';
import sceneIcon from '@material-design-icons/svg/filled/tune.svg?raw';
import undoIcon from '@material-design-icons/svg/filled/settings_backup_restore.svg?raw';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import CapabilityGate from '../../components/CapabilityGate';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import {useCapability} from '../../hooks/useProfile';
import useValue from '../../hooks/useValue';
import NamePromptSheet from '../../modals/NamePromptSheet';
import request from '../../store/request';
import {showToast} from '../../store/useNoticeStore';
import SafeChannelsButton from './SafeChannelsButton';
import SceneRow from './SceneRow';
import shared from './Projects.module.css';
import styles from './Scenes.module.css';

/** More rows than this render only on request, so that the screen opens at once. */
const INITIAL_ROW_COUNT = 100;

/** The open project's scenes, then its automatic ones, newest first. */
export default function Scenes() {
  const {t} = useTranslation('projects');
  const allScenes = useValue('scenes') ?? [];
  const canUndo = useValue('recall')?.canUndo;
  const hasMixer = useCapability('mixer');
  const canReadBack = useCapability('readBack');
  const [isStoring, setIsStoring] = useState(false);
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const scenes = allScenes.filter(scene => !scene.automaticReason);
  const automaticScenes = allScenes.filter(scene => scene.automaticReason);

  async function storeScene(name) {
    const payload = {action: 'store', name};
    const result = await request('scene', payload, {isSilent: true});
    if (!result.error && scenes.length >= rowCount) {
      showToast(t('scenes.stored', {name}));
    }
    return result;
  }

  return (
    <>
      <Card className={shared.filling} aria-label={t('scenes.title')}>
        {hasMixer && (
          <div className={styles.actions}>
            <Button
              variant="primary"
              icon={addIcon}
              onClick={() => setIsStoring(true)}>
              {t('scenes.store')}
            </Button>
            <SafeChannelsButton />
            <IconButton
              icon={undoIcon}
              label={t('scenes.undo')}
              disabled={!canUndo}
              onClick={() => request('scene', {action: 'undoRecall'})}
            />
          </div>
        )}
        {scenes.length === 0 ? (
          <CapabilityGate capability="mixer" feature={t('scenes.feature')}>
            <EmptyState
              icon={sceneIcon}
              title={t('scenes.emptyTitle')}
              message={t('scenes.emptyMessage')}
            />
          </CapabilityGate>
        ) : (
          <ul aria-label={t('scenes.title')} className={shared.list}>
            {scenes.slice(0, rowCount).map((scene, index) => (
              <SceneRow
                key={scene.id}
                scene={scene}
                index={index}
                isLast={index === scenes.length - 1}
              />
            ))}
          </ul>
        )}
        {scenes.length > rowCount && (
          <Button className={styles.more} onClick={() => setRowCount(Infinity)}>
            {t('scenes.showAll', {count: scenes.length})}
          </Button>
        )}
      </Card>
      {automaticScenes.length > 0 && (
        <Card title={t('scenes.automaticTitle')}>
          <p className={shared.hint}>{t('scenes.automaticMessage')}</p>
          <ul aria-label={t('scenes.automaticTitle')} className={shared.list}>
            {automaticScenes.reverse().map(scene => (
              <SceneRow key={scene.id} scene={scene} />
            ))}
          </ul>
        </Card>
      )}
      {isStoring && (
        <NamePromptSheet
          title={t('scenes.store')}
          hint={t('scenes.storeHint', {
            context: canReadBack ? undefined : 'unreadable',
          })}
          initialName={t('scenes.defaultName', {number: scenes.length + 1})}
          submitLabel={t('scenes.storeSubmit')}
          onSubmit={storeScene}
          onClose={() => setIsStoring(false)}
        />
      )}
    </>
  );
}
