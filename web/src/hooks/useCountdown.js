import {useEffect, useState} from 'react';

const TICK_INTERVAL_MS = 250;

/** Returns the whole seconds left, and a function that restarts the countdown from some seconds. */
export default function useCountdown() {
  const [deadline, setDeadline] = useState(0);
  const [remainingSeconds, setRemainingSeconds] = useState(0);

  useEffect(() => {
    const timer = setInterval(
      () =>
        setRemainingSeconds(
          Math.max(0, Math.ceil((deadline - Date.now()) / 1000)),
        ),
      TICK_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [deadline]);

  function startCountdown(seconds) {
    setDeadline(Date.now() + seconds * 1000);
    setRemainingSeconds(seconds);
  }

  return [remainingSeconds, startCountdown];
}
