import {useEffect} from 'react';
import {useBridgeState, useServices} from './useServices';

/** Keeps the screen on while the setting is on and the bridge is not stopped. */
export function useKeepScreenOn() {
  const {device} = useServices();
  const isEnabled = useBridgeState(
    state => state.settings.keepAwake && state.server.status !== 'stopped',
  );
  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    device.activateKeepAwake();
    return () => {
      device.deactivateKeepAwake();
    };
  }, [device, isEnabled]);
}
