import {useEffect, useState} from 'react';

const FOCUSABLE =
  'a[href], button:not(:disabled), input:not(:disabled), select, textarea, [tabindex="0"]';

/**
 * Moves the focus into the dialog in `dialogRef` and returns it on unmount.
 * Returns a keydown handler that keeps Tab inside the dialog.
 */
export default function useDialogFocus(dialogRef) {
  const [opener] = useState(() => document.activeElement);

  useEffect(() => {
    if (!dialogRef.current.contains(document.activeElement)) {
      dialogRef.current.focus();
    }
    return () => opener?.focus();
  }, [dialogRef, opener]);

  return event => {
    if (event.key !== 'Tab') {
      return;
    }
    const elements = [...dialogRef.current.querySelectorAll(FOCUSABLE)];
    const index = elements.indexOf(document.activeElement);
    if (event.shiftKey ? index <= 0 : index === elements.length - 1) {
      event.preventDefault();
      elements[event.shiftKey ? elements.length - 1 : 0].focus();
    }
  };
}
