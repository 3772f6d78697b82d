import {useEffect, useState} from 'react';

/** Returns `{top, height}` of the area above the on-screen keyboard, once that has changed. */
export default function useVisibleArea() {
  const [area, setArea] = useState();
  useEffect(() => {
    const viewport = window.visualViewport;
    const updateArea = () =>
      setArea({top: viewport.offsetTop, height: viewport.height});
    viewport?.addEventListener('resize', updateArea);
    viewport?.addEventListener('scroll', updateArea);
    return () => {
      viewport?.removeEventListener('resize', updateArea);
      viewport?.removeEventListener('scroll', updateArea);
    };
  }, []);
  return area;
}
