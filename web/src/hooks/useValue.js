import {useCallback, useSyncExternalStore} from 'react';
import {getValue, subscribeToPath} from '../store/pathStore';
import callOnNextSample from '../utils/callOnNextSample';

/**
 * Returns the value at a state path, or undefined while it is unknown. With
 * `isSampled` it follows changes only as fast as text can be read.
 */
export default function useValue(path, {isSampled = false} = {}) {
  const subscribe = useCallback(
    listener =>
      subscribeToPath(
        path,
        isSampled ? () => callOnNextSample(listener) : listener,
      ),
    [path, isSampled],
  );
  return useSyncExternalStore(subscribe, () => getValue(path));
}
