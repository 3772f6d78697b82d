const KEY_PREFIX = 'longthrow.';

// Browsers that block site data throw on any access to localStorage.
const memoryItems = new Map();

/** Returns the string stored in this browser under `key`, or undefined. */
export function readStoredItem(key) {
  try {
    return localStorage.getItem(KEY_PREFIX + key) ?? memoryItems.get(key);
  } catch {
    return memoryItems.get(key);
  }
}

/** Stores a string in this browser; if site data is blocked, until the page closes. */
export function writeStoredItem(key, value) {
  try {
    localStorage.setItem(KEY_PREFIX + key, value);
  } catch {
    memoryItems.set(key, value);
  }
}
