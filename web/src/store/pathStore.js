// The bridge's state: thousands of flat paths, each with its own listeners, so
// that a patch costs only as much as the paths that it holds.

let remoteValues = {};
/** path -> `{value, owner}`: what a control shows while a gesture holds it. */
const localValues = new Map();
const listenersByPath = new Map();

function notifyPath(path) {
  listenersByPath.get(path)?.forEach(listener => listener());
}

/** Returns the value to show for `path`, or undefined while it is unknown. */
export function getValue(path) {
  return localValues.has(path)
    ? localValues.get(path).value
    : remoteValues[path];
}

/** Calls `listener` whenever `path` may have changed. Returns the unsubscribe function. */
export function subscribeToPath(path, listener) {
  const listeners = listenersByPath.get(path) ?? new Set();
  listenersByPath.set(path, listeners.add(listener));
  return () => {
    if (listeners.delete(listener) && listeners.size === 0) {
      listenersByPath.delete(path);
    }
  };
}

/** Applies a `state` event: a snapshot replaces every value, a patch only its own. */
export function applyState({isSnapshot, values = {}, removed = []}) {
  if (isSnapshot) {
    remoteValues = values;
    [...listenersByPath.keys()].forEach(notifyPath);
    return;
  }
  removed.forEach(path => delete remoteValues[path]);
  Object.assign(remoteValues, values);
  [...Object.keys(values), ...removed].forEach(notifyPath);
}

/** Shows `value` for `path` in place of the bridge's, until `owner` releases it. */
export function holdLocalValue(path, value, owner) {
  localValues.set(path, {value, owner});
  notifyPath(path);
}

/** Shows the bridge's value again, unless another owner has since taken `path`. */
export function releaseLocalValue(path, owner) {
  if (localValues.get(path)?.owner === owner) {
    localValues.delete(path);
    notifyPath(path);
  }
}
