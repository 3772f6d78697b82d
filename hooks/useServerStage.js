import {selectServerStage} from '../store/selectors';
import {useBridgeState, useServices} from './useServices';

/** `running`, or what is wrong with the server; see `selectServerStage`. */
export function useServerStage() {
  const {device} = useServices();
  return useBridgeState(state => selectServerStage(state, device.appVersion));
}
