import {useEffect, useState} from 'react';

/** Keeps the screen on while mounted, and returns false if the browser cannot or will not. */
export default function useWakeLock() {
  const [isAllowed, setIsAllowed] = useState(Boolean(navigator.wakeLock));

  useEffect(() => {
    let pendingLock;

    // The browser releases the lock whenever the page is hidden.
    function requestLock() {
      if (document.visibilityState === 'visible') {
        pendingLock = navigator.wakeLock
          ?.request('screen')
          .catch(() => setIsAllowed(false));
      }
    }

    requestLock();
    document.addEventListener('visibilitychange', requestLock);
    return () => {
      document.removeEventListener('visibilitychange', requestLock);
      pendingLock?.then(lock => lock?.release());
    };
  }, []);

  return isAllowed;
}
