import {setStringAsync} from 'expo-clipboard';
import Constants from 'expo-constants';
import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';
import {Linking} from 'react-native';

/** The small things that screens ask of the phone. */
export const expoDevice = {
  appVersion: Constants.expoConfig.version,
  copyText: setStringAsync,
  async activateKeepAwake() {
    // While a destroyed activity's tag remains, no flag is set on the new window.
    await deactivateKeepAwake();
    await activateKeepAwakeAsync();
  },
  // Rejects once the activity is destroyed, when there is no window flag to clear.
  deactivateKeepAwake: () => deactivateKeepAwake().catch(() => {}),
  openWifiSettings: () => Linking.sendIntent('android.settings.WIFI_SETTINGS'),
  openAppSettings: () => Linking.openSettings(),
};
