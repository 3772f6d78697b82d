import {useLayoutEffect} from 'react';
import {joinAs} from '../store/session';
import useSessionStore from '../store/useSessionStore';

/** Joins as `role`. Returns whether its state has arrived, and the failure if it was refused. */
export default function useRole(role) {
  useLayoutEffect(() => joinAs(role), [role]);
  const isJoined = useSessionStore(
    state => state.role === role && state.hasSnapshot,
  );
  const failure = useSessionStore(state =>
    state.role === role ? state.authFailure : null,
  );
  return {isJoined, failure};
}
