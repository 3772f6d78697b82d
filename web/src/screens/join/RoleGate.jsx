import {useLayoutEffect} from 'react';
import {useTranslation} from 'react-i18next';
import LoadingState from '../../components/LoadingState';
import useSessionStore from '../../store/useSessionStore';
import createLazyScreen from '../../utils/createLazyScreen';
import JoinRefused from './JoinRefused';
import {enterRole, ROLE_SCREENS} from './roles';

const PIN_ERRORS = ['pin_required', 'invalid_pin', 'pin_locked'];
const PinEntry = createLazyScreen(() => import('./PinEntry'));

/**
 * Joins as `role`, and shows its screens once its state has arrived. The PIN is
 * asked for in place, so the address keeps its screen.
 */
export default function RoleGate({role}) {
  const {t} = useTranslation();
  const isBridgeFull = useSessionStore(state => state.isBridgeFull);
  const isJoined = useSessionStore(
    state => state.role === role && state.hasSnapshot,
  );
  const failure = useSessionStore(state =>
    state.role === role ? state.authFailure : null,
  );
  useLayoutEffect(() => enterRole(role), [role]);

  if (failure) {
    return PIN_ERRORS.includes(failure.error) ? (
      <PinEntry />
    ) : (
      <JoinRefused failure={failure} />
    );
  }
  const Screens = ROLE_SCREENS[role];
  return isJoined ? (
    <Screens />
  ) : (
    <LoadingState
      label={isBridgeFull ? t('connection.bridgeFullWait') : undefined}
    />
  );
}
