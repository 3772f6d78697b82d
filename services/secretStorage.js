const OWNER_TOKEN_KEY = 'ownerToken';
const PIN_HASH_KEY = 'pinHash';

/**
 * Keeps the owner token and the PIN hash. A failure of `secureStore` always
 * rejects, so that an unreadable hash is never mistaken for "no PIN".
 *
 * @param {Pick<import('expo-secure-store'), 'getItemAsync'|'setItemAsync'|'deleteItemAsync'>} secureStore
 * @param {() => string} generateToken
 */
export function createSecretStorage(secureStore, generateToken) {
  return {
    /** Reads both secrets, and creates the owner token on first use. */
    async load() {
      const pinHash = await secureStore.getItemAsync(PIN_HASH_KEY);
      let ownerToken = await secureStore.getItemAsync(OWNER_TOKEN_KEY);
      if (!ownerToken) {
        ownerToken = generateToken();
        await secureStore.setItemAsync(OWNER_TOKEN_KEY, ownerToken);
      }
      return {ownerToken, pinHash};
    },

    /** Stores `pinHash`, or deletes the stored one if it is null. */
    savePinHash: pinHash =>
      pinHash
        ? secureStore.setItemAsync(PIN_HASH_KEY, pinHash)
        : secureStore.deleteItemAsync(PIN_HASH_KEY),

    async clear() {
      await secureStore.deleteItemAsync(PIN_HASH_KEY);
      await secureStore.deleteItemAsync(OWNER_TOKEN_KEY);
    },
  };
}
