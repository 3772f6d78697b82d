import addIcon from '@material-design-icons/svg/filled/add.svg?raw';
import projectIcon from '@material-design-icons/svg/filled/folder.svg?raw';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import useValues from '../../hooks/useValues';
import classNames from '../../utils/classNames';
import formatDateTime from '../../utils/formatDateTime';
import NewProjectSheet from './NewProjectSheet';
import ProjectDecision from './ProjectDecision';
import styles from './OpenProjectCard.module.css';
import shared from './Projects.module.css';

/** Returns the key of the save state's text, which is also its class name. */
function getSaveState(mixState, hasSaveFailed) {
  if (hasSaveFailed) {
    return 'saveFailed';
  }
  return ['following', 'waiting'].includes(mixState) ? mixState : 'paused';
}

/** The open project and whether it is being saved, or the invitation to create the first. */
export default function OpenProjectCard() {
  const {t} = useTranslation('projects');
  const [isCreating, setIsCreating] = useState(false);
  const [id, name, songName, updatedAt, mixState, hasSaveFailed] = useValues(
    ['id', 'name', 'songName', 'updatedAt', 'mixState', 'hasSaveFailed'].map(
      field => `project.${field}`,
    ),
  );
  const saveState = getSaveState(mixState, hasSaveFailed);

  return (
    <Card>
      <div className={styles.summary}>
        <span className={styles.badge}>
          <Icon svg={projectIcon} size={28} />
        </span>
        {id ? (
          <>
            <div>
              <p className="caption">{t('open.caption')}</p>
              <h2 className={styles.name}>{name}</h2>
              <p className={shared.hint}>
                {songName && `${t('open.song', {name: songName})} · `}
                {t('open.saved', {time: formatDateTime(updatedAt)})}
              </p>
            </div>
            <p className={classNames(styles.state, styles[saveState])}>
              {t(`open.${saveState}`)}
            </p>
          </>
        ) : (
          <>
            <div>
              <h2 className={styles.name}>{t('first.title')}</h2>
              <p className={shared.hint}>{t('first.message')}</p>
            </div>
            <Button
              variant="primary"
              icon={addIcon}
              onClick={() => setIsCreating(true)}>
              {t('first.action')}
            </Button>
          </>
        )}
      </div>
      <ProjectDecision key={id} projectName={name} mixState={mixState} />
      {isCreating && <NewProjectSheet onClose={() => setIsCreating(false)} />}
    </Card>
  );
}
