import {useCallback, useSyncExternalStore} from 'react';
import {getValue, subscribeToPath} from '../store/pathStore';

/** Returns the value at a state path, or undefined while it is unknown. */
export default function useValue(path) {
  const subscribe = useCallback(
    listener => subscribeToPath(path, listener),
    [path],
  );
  return useSyncExternalStore(subscribe, () => getValue(path));
}
