import {useTranslation} from 'react-i18next';
import {useLocation} from 'wouter';
import locale from '../../assets/locales/projects.json';
import CapabilityGate from '../../components/CapabilityGate';
import ScreenFrame from '../../components/ScreenFrame';
import Tabs from '../../components/Tabs';
import useMediaQuery from '../../hooks/useMediaQuery';
import classNames from '../../utils/classNames';
import {registerLocale} from '../../utils/i18n';
import BackupCard from './BackupCard';
import ConsoleScenes from './ConsoleScenes';
import OpenProjectCard from './OpenProjectCard';
import ProjectList from './ProjectList';
import Scenes from './Scenes';
import styles from './Projects.module.css';

registerLocale('projects', locale);

/** From this width on, the projects stand beside the scenes and need no tab. */
const TWO_COLUMN_SCREEN = '(min-width: 1000px)';

/** Projects, app scenes, console scenes and the backup download. */
export default function Projects() {
  const {t} = useTranslation('projects');
  const [location, navigate] = useLocation();
  const hasTwoColumns = useMediaQuery(TWO_COLUMN_SCREEN);
  const tabIds = ['scenes', 'console', ...(hasTwoColumns ? [] : ['all'])];
  const tabId = tabIds.find(id => location === `/projects/${id}`) ?? 'scenes';

  return (
    <ScreenFrame
      title={t('title')}
      toolbar={
        <Tabs
          label={t('title')}
          tabs={tabIds.map(id => ({id, label: t(`tabs.${id}`)}))}
          selectedId={tabId}
          onSelect={id => navigate(`/projects/${id}`)}
        />
      }>
      {/* Both columns stay mounted, so that turning a tablet closes no sheet. */}
      <div className={styles.columns}>
        <div className={styles.column} hidden={tabId === 'all'}>
          {tabId === 'console' ? (
            <CapabilityGate capability="scenes" feature={t('console.feature')}>
              <ConsoleScenes />
            </CapabilityGate>
          ) : (
            <>
              <OpenProjectCard />
              <Scenes />
            </>
          )}
        </div>
        <div
          className={classNames(styles.column, hasTwoColumns && styles.side)}
          hidden={!hasTwoColumns && tabId !== 'all'}>
          <ProjectList />
          <BackupCard />
        </div>
      </div>
    </ScreenFrame>
  );
}
