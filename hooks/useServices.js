import {createContext, useContext} from 'react';
import {useStore} from 'zustand';

export const ServicesContext = createContext(null);

/** @returns {import('../services/createAppServices').AppServices} */
export function useServices() {
  return useContext(ServicesContext);
}

/**
 * Subscribes to a part of the bridge's state.
 *
 * @template T
 * @param {(state: import('../store/createBridgeStore').BridgeState) => T} selector
 * @returns {T}
 */
export function useBridgeState(selector) {
  return useStore(useServices().bridge.store, selector);
}

/** @returns {import('../api/ownerApi').Schemas['ConsoleStatus'] | undefined} Undefined while the server is down. */
export function useConsoleStatus() {
  return useBridgeState(state => state.status?.console);
}
