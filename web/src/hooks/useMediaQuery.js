import {useCallback, useMemo, useSyncExternalStore} from 'react';

/** A portrait phone. The style sheets use the same breakpoints. */
export const NARROW_SCREEN = '(max-width: 599px)';
/** A landscape phone. */
export const SHORT_SCREEN = '(min-width: 600px) and (max-height: 559px)';

/** Returns whether a CSS media query matches. */
export default function useMediaQuery(query) {
  const queryList = useMemo(() => window.matchMedia(query), [query]);
  const subscribe = useCallback(
    listener => {
      // iOS 13 has no addEventListener on a MediaQueryList.
      queryList.addListener(listener);
      return () => queryList.removeListener(listener);
    },
    [queryList],
  );
  return useSyncExternalStore(subscribe, () => queryList.matches);
}
