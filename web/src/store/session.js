import {readStoredItem, writeStoredItem} from '../utils/storage';
import {createConnection, OFFLINE} from './connection';
import {applyState} from './pathStore';
import useSessionStore from './useSessionStore';

const {getState, setState} = useSessionStore;
let connection;
let meterListener;

/** Sets the receiver of `meter` events, which only the engineer's screens load. */
export function setMeterListener(listener) {
  meterListener = listener;
}

/** Returns the session token that this browser holds for `role`, or undefined. */
export function getToken(role) {
  return readStoredItem(`token.${role}`);
}

/**
 * Authenticates as the current role, with its stored token and the given
 * `credentials` (`pin`, `name`). The bridge then sends a snapshot.
 */
export async function authenticate(credentials) {
  const {role} = getState();
  const result = await connection.emit('auth', {
    role,
    token: getToken(role),
    ...credentials,
  });
  if (result === OFFLINE || role !== getState().role) {
    return result;
  }
  if (result.error) {
    setState({authFailure: result, hasSnapshot: false, isOnline: false});
  } else {
    writeStoredItem(`token.${role}`, result.token);
    setState({authFailure: null, clientId: result.clientId});
  }
  return result;
}

/** Takes `role` now and after every reconnect. */
export function joinAs(role) {
  if (role !== getState().role) {
    setState({role, authFailure: null, hasSnapshot: false, isOnline: false});
    authenticate();
  }
}

/** Emits an event and resolves with its acknowledgement. Nothing is queued while offline. */
export function emitEvent(event, payload) {
  return getState().isOnline
    ? connection.emit(event, payload)
    : Promise.resolve(OFFLINE);
}

function handleEvent(event, payload) {
  if (event === 'meter') {
    meterListener?.(payload);
  } else if (event === 'status') {
    setState({status: payload, isBridgeFull: false});
  } else if (event === 'error') {
    // Every other failure also arrives as its request's acknowledgement.
    if (payload.code === 'too_many_clients' && payload.event === 'connect') {
      setState({isBridgeFull: true});
    }
  } else {
    applyState(payload);
    if (payload.isSnapshot) {
      setState(state => ({
        hasSnapshot: true,
        isOnline: true,
        snapshotCount: state.snapshotCount + 1,
      }));
    }
  }
}

/** Connects to the bridge that served the page. Call it once. */
export function startSession() {
  connection = createConnection({
    onReady() {
      setState({isReconnecting: false});
      if (getState().role) {
        authenticate();
      }
    },
    onLost: () => setState({isOnline: false, isReconnecting: true}),
    onEvent: handleEvent,
  });
}
