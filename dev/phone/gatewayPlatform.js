import AsyncStorage from '@react-native-async-storage/async-storage';
import {expoDevice} from '../../services/expoDevice';
import {createExpoFiles} from '../../services/expoFiles';
import {createGatewayStandIns} from './gatewayStandIns';

const REFRESH_INTERVAL_MS = 500;

/** The phone's own files and device, with the bridge of `npm run dev` in place of its USB port and server. */
export function createGatewayPlatform(origin, ownerToken) {
  const {refresh, ...standIns} = createGatewayStandIns({
    origin,
    ownerToken,
    asyncStorage: AsyncStorage,
  });
  // Status already reports an unreachable gateway.
  setInterval(() => refresh().catch(() => {}), REFRESH_INTERVAL_MS);
  return {...standIns, files: createExpoFiles(), device: expoDevice};
}
