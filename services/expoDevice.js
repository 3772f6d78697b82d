import {setStringAsync} from 'expo-clipboard';
import Constants from 'expo-constants';
import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';
import {Linking} from 'react-native';

/** The small things that screens ask of the phone. */
export const expoDevice = {
  appVersion: Constants.expoConfig.version,
  copyText: setStringAsync,
  activateKeepAwake: activateKeepAwakeAsync,
  deactivateKeepAwake,
  openWifiSettings: () => Linking.sendIntent('android.settings.WIFI_SETTINGS'),
  openAppSettings: () => Linking.openSettings(),
};
