import {useLayoutEffect, useState} from 'react';

/** Returns the content size of the element in `ref`; both sides are 0 until it is measured. */
export default function useElementSize(ref) {
  const [size, setSize] = useState({width: 0, height: 0});
  useLayoutEffect(() => {
    const observer = new ResizeObserver(([{contentRect}]) =>
      setSize({width: contentRect.width, height: contentRect.height}),
    );
    observer.observe(ref.current);
    return () => observer.disconnect();
  }, [ref]);
  return size;
}
