import {create} from 'zustand';

/** The link to the bridge and this page's role on it. `store/session.js` writes it. */
const useSessionStore = create(() => ({
  /** The last `status` event, or null before the first. */
  status: null,
  /** 'engineer', 'musician', or null on Join. */
  role: null,
  clientId: null,
  /** The failure of the last `auth`, such as `{error: 'pin_required'}`, or null. */
  authFailure: null,
  /** Whether the role's state has arrived; it stays true while reconnecting. */
  hasSnapshot: false,
  /** Grows with each snapshot, after which the bridge needs the view again. */
  snapshotCount: 0,
  /** Whether the state is current and requests are accepted. */
  isOnline: false,
  isReconnecting: false,
  /** Whether the bridge closed the last socket because it has too many clients. */
  isBridgeFull: false,
}));

export default useSessionStore;
