import effectsIcon from '@material-design-icons/svg/filled/auto_awesome.svg?raw';
import routingIcon from '@material-design-icons/svg/filled/account_tree.svg?raw';
import projectsIcon from '@material-design-icons/svg/filled/folder.svg?raw';
import monitorsIcon from '@material-design-icons/svg/filled/headphones.svg?raw';
import mixerIcon from '@material-design-icons/svg/filled/tune.svg?raw';
import dawIcon from '@material-design-icons/svg/filled/view_timeline.svg?raw';
import {useTranslation} from 'react-i18next';
import {Link, useLocation} from 'wouter';
import Icon from '../../components/Icon';
import Logo from '../../components/Logo';
import useMediaQuery, {NARROW_SCREEN} from '../../hooks/useMediaQuery';
import useProfile from '../../hooks/useProfile';
import styles from './Navigation.module.css';
import ShellTiles from './ShellTiles';

// The Mixer is always listed: where a console has none, it explains why.
const DESTINATIONS = [
  {name: 'mixer', icon: mixerIcon},
  {name: 'effects', icon: effectsIcon, capability: 'effects'},
  {name: 'routing', icon: routingIcon, capability: 'routing'},
  {name: 'daw', icon: dawIcon, capability: 'transport'},
  {name: 'monitors', icon: monitorsIcon, capability: 'mixer'},
  {name: 'projects', icon: projectsIcon},
];

/** The rail, or the bottom tabs of a portrait phone, with the screens that the console supports. */
export default function Navigation() {
  const {t} = useTranslation('engineer');
  const [location] = useLocation();
  const profile = useProfile();
  const isNarrow = useMediaQuery(NARROW_SCREEN);
  const screenName = location.split('/')[1];
  const currentName = screenName === 'channel' ? 'mixer' : screenName;
  const destinations = DESTINATIONS.filter(
    ({capability}) =>
      !profile || !capability || profile.capabilities[capability],
  );

  return (
    <nav aria-label={t('navigation.label')} className={styles.navigation}>
      <Link
        href="/"
        aria-label={t('navigation.home')}
        title={t('navigation.home')}
        className={styles.logo}>
        <Logo />
      </Link>
      <div className={styles.links}>
        {destinations.map(({name, icon}) => (
          <Link
            key={name}
            href={`/${name}`}
            aria-current={name === currentName ? 'page' : undefined}
            className={styles.link}>
            <Icon svg={icon} size={22} />
            {t(`navigation.${name}`)}
          </Link>
        ))}
      </div>
      {!isNarrow && <ShellTiles />}
    </nav>
  );
}
