import {useState} from 'react';
import {readStoredItem, writeStoredItem} from '../../utils/storage';
import useWakeLock from './useWakeLock';

const STORAGE_KEY = 'hasSeenScreenHint';

/** Keeps the screen on, or else says when to show how: until dismissed, and again on request. */
export default function useScreenHint() {
  const isNeeded = !useWakeLock();
  const [isDismissed, setIsDismissed] = useState(() =>
    Boolean(readStoredItem(STORAGE_KEY)),
  );
  return {
    isNeeded,
    isShown: isNeeded && !isDismissed,
    show: () => setIsDismissed(false),
    dismiss() {
      writeStoredItem(STORAGE_KEY, true);
      setIsDismissed(true);
    },
  };
}
