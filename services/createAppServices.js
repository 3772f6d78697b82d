import {buildFileName} from '../utils/fileNames';
import {createBackups} from './backups';
import {createBridgeController} from './bridgeController';

/**
 * Everything that the app needs from the phone. index.js supplies the real ones.
 *
 * @typedef {object} PlatformServices
 * @property {ReturnType<import('./usbConsolePort').createUsbConsolePort>} consolePort
 * @property {ReturnType<import('./bridgeProcess').createBridgeProcess>} bridgeProcess
 * @property {Function} startRelay `startMidiRelay`, with its `WebSocket` supplied.
 * @property {import('axios').AxiosInstance} http
 * @property {(port: number) => string} getServerOrigin
 * @property {import('expo-secure-store')} secureStore
 * @property {import('@react-native-async-storage/async-storage').AsyncStorageStatic} asyncStorage
 * @property {() => string} generateToken
 * @property {ReturnType<import('./expoFiles').createExpoFiles>} files
 * @property {import('./expoDevice').expoDevice} device
 */

/** @typedef {ReturnType<typeof createAppServices>} AppServices */

/**
 * Composes the services that `<App>` takes. Call `bridge.start()` on the result.
 *
 * @param {PlatformServices} platform
 */
export function createAppServices(platform) {
  const {files, device} = platform;
  const bridge = createBridgeController(platform);
  return {
    bridge,
    backups: createBackups(bridge, files),
    files,
    device,

    /** Saves the console check's report and opens the share sheet on it. */
    async shareConsoleCheckReport() {
      const report = await files.download(
        bridge.api.buildRequest('/console/check/report'),
        `${files.cacheDirectory}/${buildFileName('longthrow-console-check')}`,
      );
      await files.share(report.uri);
    },
  };
}
