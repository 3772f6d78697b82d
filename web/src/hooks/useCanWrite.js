import useSessionStore from '../store/useSessionStore';

/** Returns whether a write can reach the console now. */
export default function useCanWrite() {
  return useSessionStore(
    state => state.isOnline && state.status?.consoleState !== 'disconnected',
  );
}
