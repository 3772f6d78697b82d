import headphonesIcon from '@material-design-icons/svg/filled/headphones.svg?raw';
import tuneIcon from '@material-design-icons/svg/filled/tune.svg?raw';
import {useTranslation} from 'react-i18next';
import ContourBackground from '../../components/ContourBackground';
import Logo from '../../components/Logo';
import StatusDot from '../../components/StatusDot';
import useSessionStore from '../../store/useSessionStore';
import styles from './Join.module.css';
import RoleLink from './RoleLink';

const CONSOLE_TEXT_KEYS = {
  connected: 'join.consoleReady',
  syncing: 'join.consoleSyncing',
  disconnected: 'join.noConsole',
};

/** The first screen: the choice between Engineer and Musician. */
export default function Join() {
  const {t} = useTranslation();
  const status = useSessionStore(state =>
    state.isReconnecting ? null : state.status,
  );

  return (
    <ContourBackground>
      <div className={styles.join}>
        <div className={styles.brand}>
          <Logo size={88} />
          <h1 className={styles.name}>{t('appName')}</h1>
          <p className={styles.secondary}>{t('join.tagline')}</p>
        </div>
        <nav aria-labelledby="join-question" className={styles.roles}>
          <h2 id="join-question" className="caption">
            {t('join.question')}
          </h2>
          <RoleLink
            href="/mixer"
            icon={tuneIcon}
            title={t('join.engineer')}
            hint={t('join.engineerHint')}
            lockLabel={status?.pinRequired && t('join.needsPin')}
          />
          <RoleLink
            href="/monitor"
            icon={headphonesIcon}
            title={t('join.musician')}
            hint={t('join.musicianHint')}
            isMusician
          />
          <p className={styles.status}>
            {status && <StatusDot />}
            {status &&
              t(CONSOLE_TEXT_KEYS[status.consoleState], {model: status.model})}
          </p>
        </nav>
      </div>
    </ContourBackground>
  );
}
