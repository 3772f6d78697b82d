import useSessionStore from '../../store/useSessionStore';

/** Returns whether the musician can change the sound on `bus` now. */
export default function useCanAdjust(bus) {
  const isConnected = useSessionStore(
    state => state.isOnline && state.status.consoleState === 'connected',
  );
  return isConnected && !bus.isLocked;
}
