import {createStore} from 'zustand/vanilla';

/** Calls `listener` with `state[key]` whenever its content changes. */
function subscribeToKey(store, key, listener) {
  return store.subscribe((state, previous) => {
    if (JSON.stringify(state[key]) !== JSON.stringify(previous[key])) {
      listener(state[key]);
    }
  });
}

/**
 * Stands in for the phone's hardware. Writing `usb`, `server`, `network` or
 * `battery` to the returned `hardware` store raises the matching native event.
 * The caller adds the commands: `requestPermission`, `start` and so on.
 */
export function createHardwareStandIns(initialState) {
  const hardware = createStore(() => ({
    usb: {status: 'none', deviceName: '', errorMessage: null},
    server: {status: 'stopped', errorMessage: null},
    network: null,
    battery: null,
    ...initialState,
  }));
  return {
    hardware,
    consolePort: {
      getState: () => hardware.getState().usb,
      onStateChange: listener => subscribeToKey(hardware, 'usb', listener),
    },
    bridgeProcess: {
      onStateChange: listener => subscribeToKey(hardware, 'server', listener),
      getAddress: () => hardware.getState().network,
      onAddressChange: listener =>
        subscribeToKey(hardware, 'network', listener),
      getBattery: () => hardware.getState().battery,
      onBatteryChange: listener =>
        subscribeToKey(hardware, 'battery', listener),
      requestNotificationPermission: async () => true,
    },
  };
}

/** A `startRelay` that moves no bytes, for a server that something else relays to. */
export function startIdleRelay() {
  return {stop() {}};
}

/** An in-memory store with the methods of expo-secure-store. */
export function createMemorySecureStore(initialItems = {}) {
  const items = new Map(Object.entries(initialItems));
  return {
    getItemAsync: async key => items.get(key) ?? null,
    setItemAsync: async (key, value) => items.set(key, value),
    deleteItemAsync: async key => items.delete(key),
  };
}

/** An in-memory store with the methods of AsyncStorage, holding the app's `settings`. */
export function createMemoryAsyncStorage(settings = {}) {
  const {getItemAsync, setItemAsync} = createMemorySecureStore({
    settings: JSON.stringify(settings),
  });
  return {getItem: getItemAsync, setItem: setItemAsync};
}
