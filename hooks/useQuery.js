import {useCallback, useEffect, useRef, useState} from 'react';

/**
 * Calls `load`, a stable function, on mount and on `reload`. `data` is the
 * result of the latest call that succeeded, and undefined before the first.
 */
export function useQuery(load) {
  const [result, setResult] = useState({data: undefined, error: null});
  const latestRequestId = useRef(0);

  const reload = useCallback(async () => {
    const requestId = ++latestRequestId.current;
    const update = await load().then(
      data => ({data, error: null}),
      error => ({error}),
    );
    if (requestId === latestRequestId.current) {
      setResult(previous => ({...previous, ...update}));
    }
  }, [load]);

  useEffect(() => {
    reload();
  }, [reload]);

  return {...result, reload};
}
