import {lazy, Suspense} from 'react';
import {Route, Switch} from 'wouter';
import ConnectionBanner from './components/ConnectionBanner';
import ErrorBoundary from './components/ErrorBoundary';
import LoadingState from './components/LoadingState';
import Toasts from './components/Toasts';
import PendingConfirmation from './modals/PendingConfirmation';
import Join from './screens/join/Join';
import MusicianGate from './screens/join/MusicianGate';

const Engineer = lazy(() => import('./screens/engineer/Engineer'));
const Musician = lazy(() => import('./screens/musician/Musician'));

/** The web console. Each role's screens are a separate chunk. */
export default function App() {
  return (
    <ErrorBoundary>
      <Suspense fallback={<LoadingState />}>
        <Switch>
          <Route path="/" component={Join} />
          <Route path="/monitor/*?">
            <MusicianGate>
              <Musician />
            </MusicianGate>
          </Route>
          <Route component={Engineer} />
        </Switch>
      </Suspense>
      <ConnectionBanner />
      <PendingConfirmation />
      <Toasts />
    </ErrorBoundary>
  );
}
