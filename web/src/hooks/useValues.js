import {useMemo, useSyncExternalStore} from 'react';
import {getValue, subscribeToPath} from '../store/pathStore';

function createPathListStore(paths) {
  let values = paths.map(getValue);
  return {
    subscribe(listener) {
      const unsubscribers = paths.map(path => subscribeToPath(path, listener));
      return () => unsubscribers.forEach(unsubscribe => unsubscribe());
    },
    getSnapshot() {
      if (paths.some((path, index) => getValue(path) !== values[index])) {
        values = paths.map(getValue);
      }
      return values;
    },
  };
}

/** Returns the values at `paths`, as an array whose identity changes only with them. */
export default function useValues(paths) {
  const pathList = paths.join(' ');
  const store = useMemo(
    () => createPathListStore(pathList ? pathList.split(' ') : []),
    [pathList],
  );
  return useSyncExternalStore(store.subscribe, store.getSnapshot);
}
