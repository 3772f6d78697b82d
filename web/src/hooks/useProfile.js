import useValue from './useValue';

/** Returns the console's profile, or null until a console is known. */
export default function useProfile() {
  return useValue('profile') ?? null;
}

/** Returns whether the console has the named capability. */
export function useCapability(name) {
  return Boolean(useProfile()?.capabilities?.[name]);
}

/** Returns the descriptor of the parameter at `path`, or undefined if the console lacks it. */
export function findParameter(profile, path) {
  return profile?.parameters?.[path.replace(/\.\d+(?=\.|$)/, '.*')];
}

/** The hook form of `findParameter`. */
export function useParameter(path) {
  return findParameter(useProfile(), path);
}
