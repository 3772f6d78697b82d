import {joinAs} from '../../store/session';
import createLazyScreen from '../../utils/createLazyScreen';

/** Each role's screens are a chunk of their own, so a musician loads no engineer code. */
export const ROLE_SCREENS = {
  engineer: createLazyScreen(() => import('../engineer/Engineer')),
  musician: createLazyScreen(() => import('../musician/Musician')),
};

/** Returns the role whose screen is at `pathname`, or null for Join. */
export function getRoleAt(pathname) {
  const screenName = pathname.split('/')[1];
  if (!screenName) {
    return null;
  }
  return screenName === 'monitor' ? 'musician' : 'engineer';
}

/** Authenticates as `role` while its chunk loads. */
export function enterRole(role) {
  // A failed load is reported when the screen renders.
  ROLE_SCREENS[role].preload().catch(() => {});
  joinAs(role);
}
