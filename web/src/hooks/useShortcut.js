import {useEffect, useEffectEvent} from 'react';

/** Calls `onKeyDown(event)` for key presses outside text fields and dialogs. */
export default function useShortcut(onKeyDown) {
  const handleKeyDown = useEffectEvent(event => {
    if (
      !event.defaultPrevented &&
      !event.target.closest('input, textarea, select, [aria-modal]')
    ) {
      onKeyDown(event);
    }
  });
  useEffect(() => {
    const listener = event => handleKeyDown(event);
    document.addEventListener('keydown', listener);
    return () => document.removeEventListener('keydown', listener);
  }, []);
}
