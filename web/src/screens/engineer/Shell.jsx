import {lazy, Suspense} from 'react';
import {Redirect, Route, Switch, useLocation} from 'wouter';
import ErrorBoundary from '../../components/ErrorBoundary';
import LoadingState from '../../components/LoadingState';
import Mixer from '../mixer/Mixer';
import ProjectActivity from '../projects/ProjectActivity';
import BatteryNotice from './BatteryNotice';
import Navigation from './Navigation';
import styles from './Shell.module.css';

const ChannelDetail = lazy(() => import('../channel/ChannelDetail'));
const Effects = lazy(() => import('../effects/Effects'));
const Routing = lazy(() => import('../routing/Routing'));
const Daw = lazy(() => import('../daw/Daw'));
const Monitors = lazy(() => import('../monitors/Monitors'));
const Projects = lazy(() => import('../projects/Projects'));

/** The engineer's navigation, screens and floating notices. The Mixer loads with it. */
export default function Shell() {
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
        <div className={styles.notices}>
          <BatteryNotice />
          <ProjectActivity />
        </div>
      </div>
    </div>
  );
}
