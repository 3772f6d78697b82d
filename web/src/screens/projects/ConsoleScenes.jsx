import {useTranslation} from 'react-i18next';
import Card from '../../components/Card';
import useProfile from '../../hooks/useProfile';
import {listNumbers} from '../../utils/numbers';
import ConsoleSceneTile from './ConsoleSceneTile';
import styles from './ConsoleScenes.module.css';
import shared from './Projects.module.css';

/** The scenes that the console itself stores, by number. */
export default function ConsoleScenes() {
  const {t} = useTranslation('projects');
  const sceneCount = useProfile().counts.scenes;
  return (
    <Card title={t('tabs.console')} className={shared.filling}>
      <p className={shared.hint}>{t('console.message')}</p>
      <div className={styles.grid}>
        {listNumbers(sceneCount).map(number => (
          <ConsoleSceneTile
            key={number}
            number={number}
            sceneCount={sceneCount}
          />
        ))}
      </div>
    </Card>
  );
}
