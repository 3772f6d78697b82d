import {Suspense} from 'react';
import {useLocation} from 'wouter';
import ConnectionBanner from './components/ConnectionBanner';
import ErrorBoundary from './components/ErrorBoundary';
import LoadingState from './components/LoadingState';
import Toasts from './components/Toasts';
import PendingConfirmation from './modals/PendingConfirmation';
import RoleGate from './screens/join/RoleGate';
import {getRoleAt} from './screens/join/roles';
import createLazyScreen from './utils/createLazyScreen';

const Join = createLazyScreen(() => import('./screens/join/Join'));

/** The web console: Join or a role's screens, under the notices that all of them share. */
export default function App() {
  const [location] = useLocation();
  const role = getRoleAt(location);
  return (
    <ErrorBoundary resetKey={role}>
      <Suspense fallback={<LoadingState />}>
        {role ? <RoleGate role={role} /> : <Join />}
      </Suspense>
      <ConnectionBanner />
      <PendingConfirmation />
      <Toasts />
    </ErrorBoundary>
  );
}
