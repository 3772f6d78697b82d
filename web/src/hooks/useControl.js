import {useEffect, useRef} from 'react';
import {beginGesture, setValues} from '../store/gesture';
import {getValue} from '../store/pathStore';
import useCanWrite from './useCanWrite';
import useProfile, {findParameter} from './useProfile';
import useValue from './useValue';

/**
 * Binds a control to a state path. `set(value)` is one undo step, and so are
 * all the sets between `begin()` and `end()`.
 *
 * `isAbsent`: the console lacks the parameter. `isLoading`: it has not been
 * read yet. `isUnknown`: it cannot be read, but may be set.
 *
 * @param [options.toRequest] Replaces the `set` event; see `beginGesture`.
 * @param [options.parameterPath] The path of the descriptor, if not `path`.
 * @param [options.isSampled] See `useValue`.
 */
export default function useControl(
  path,
  {toRequest, parameterPath = path, isSampled} = {},
) {
  const value = useValue(path, {isSampled});
  const profile = useProfile();
  const canWrite = useCanWrite();
  const gestureRef = useRef(null);

  // A drag never carries over to another path when the page changes under it.
  useEffect(() => () => gestureRef.current?.end(), [path]);

  const parameter = findParameter(profile, parameterPath);
  const hasValue = value !== undefined;
  const isAbsent = !hasValue && !parameter;
  const isLoading =
    !hasValue && !isAbsent && Boolean(profile.capabilities.readBack);

  return {
    path,
    value,
    parameter,
    isAbsent,
    isLoading,
    isUnknown: !hasValue && !isAbsent && !isLoading,
    isDisabled:
      !canWrite || isAbsent || isLoading || Boolean(parameter?.isReadOnly),
    /** The value at this moment; a sampled `value` may lag behind it. */
    getLatestValue: () => getValue(path),
    begin() {
      gestureRef.current?.end();
      gestureRef.current = beginGesture(toRequest);
    },
    set(newValue) {
      if (gestureRef.current) {
        gestureRef.current.set(path, newValue);
      } else {
        setValues({[path]: newValue}, toRequest);
      }
    },
    end() {
      gestureRef.current?.end();
      gestureRef.current = null;
    },
  };
}
