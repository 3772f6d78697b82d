import {Suspense} from 'react';
import {Redirect, Route, Switch, useLocation} from 'wouter';
import locale from '../../assets/locales/engineer.json';
import ErrorBoundary from '../../components/ErrorBoundary';
import LoadingState from '../../components/LoadingState';
import createLazyScreen from '../../utils/createLazyScreen';
import {registerLocale} from '../../utils/i18n';
import Mixer from '../mixer/Mixer';
import Navigation from './Navigation';
import Notices from './Notices';
import styles from './Engineer.module.css';

registerLocale('engineer', locale);

const ChannelDetail = createLazyScreen(
  () => import('../channel/ChannelDetail'),
);
const Effects = createLazyScreen(() => import('../effects/Effects'));
const Routing = createLazyScreen(() => import('../routing/Routing'));
const Daw = createLazyScreen(() => import('../daw/Daw'));
const Monitors = createLazyScreen(() => import('../monitors/Monitors'));
const Projects = createLazyScreen(() => import('../projects/Projects'));

/** The engineer's navigation, screens and floating notices. The Mixer loads with it. */
export default function Engineer() {
  const [location] = useLocation();
  return (
    <div className={styles.shell}>
      <Navigation />
      <div className={styles.screen}>
        <ErrorBoundary resetKey={location}>
          <Suspense fallback={<LoadingState />}>
            <Switch>
              <Route path="/mixer/:section?/:page?" component={Mixer} />
              <Route
                path="/channel/:channelId/:tab?"
                component={ChannelDetail}
              />
              <Route path="/effects/*?" component={Effects} />
              <Route path="/routing/*?" component={Routing} />
              <Route path="/daw/*?" component={Daw} />
              <Route path="/monitors/*?" component={Monitors} />
              <Route path="/projects/*?" component={Projects} />
              <Redirect to="/mixer" replace />
            </Switch>
          </Suspense>
        </ErrorBoundary>
        <Notices />
      </div>
    </div>
  );
}
