import {useEffect} from 'react';

/**
 * Calls `poll`, a stable function that never rejects, `intervalMs` after its
 * previous call settled. Android suspends the timer in the background.
 */
export function usePolling(poll, intervalMs) {
  useEffect(() => {
    let isActive = true;
    let timer;
    function schedulePoll() {
      if (isActive) {
        timer = setTimeout(() => poll().then(schedulePoll), intervalMs);
      }
    }
    schedulePoll();
    return () => {
      isActive = false;
      clearTimeout(timer);
    };
  }, [poll, intervalMs]);
}
