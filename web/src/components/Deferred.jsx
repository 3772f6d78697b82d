import {startTransition, useEffect, useState} from 'react';

/** Renders `children` after the first paint, so that displays never delay the controls. */
export default function Deferred({children}) {
  const [isPainted, setIsPainted] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() =>
      startTransition(() => setIsPainted(true)),
    );
    return () => cancelAnimationFrame(frame);
  }, []);
  return isPainted ? children : null;
}
