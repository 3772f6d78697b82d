import {expoDevice} from '../../services/expoDevice';

const mockNative = {window: null, hasTag: false};

// Models the Android module, whose tag outlives the activity's window.
jest.mock('expo-keep-awake', () => ({
  async activateKeepAwakeAsync() {
    if (!mockNative.hasTag) {
      mockNative.window.keepsScreenOn = true;
    }
    mockNative.hasTag = true;
  },
  async deactivateKeepAwake() {
    if (!mockNative.window) {
      throw new Error('the current activity is no longer available');
    }
    mockNative.window.keepsScreenOn = false;
    mockNative.hasTag = false;
  },
}));
jest.mock('expo-constants', () => ({expoConfig: {version: '1.0.0'}}));

test('activateKeepAwake sets the flag on the window of a recreated activity', async () => {
  Object.assign(mockNative, {window: {keepsScreenOn: false}, hasTag: true});
  await expoDevice.activateKeepAwake();
  expect(mockNative.window.keepsScreenOn).toBe(true);
});

test('deactivateKeepAwake resolves after the activity is destroyed', async () => {
  Object.assign(mockNative, {window: null, hasTag: true});
  await expect(expoDevice.deactivateKeepAwake()).resolves.toBeUndefined();
});
