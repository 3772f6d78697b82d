import {DEFAULT_SETTINGS} from '../assets/constants/bridge';
import BridgeError from '../utils/BridgeError';

const SETTINGS_KEY = 'settings';

/** Reads the settings. None is secret, so unreadable ones yield the defaults. */
export async function loadSettings(asyncStorage) {
  try {
    const json = await asyncStorage.getItem(SETTINGS_KEY);
    return {...DEFAULT_SETTINGS, ...JSON.parse(json)};
  } catch {
    return DEFAULT_SETTINGS;
  }
}

/** Writes the settings, or rejects with `settings_not_saved`. */
export async function saveSettings(asyncStorage, settings) {
  try {
    await asyncStorage.setItem(SETTINGS_KEY, JSON.stringify(settings));
  } catch (error) {
    throw new BridgeError('settings_not_saved', error.message);
  }
}
