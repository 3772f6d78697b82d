// The client's documented slim build leaves out its debug logging.
import io from 'socket.io-client/dist/socket.io.slim';

const HANDSHAKE_TIMEOUT_MS = 2000;
/** The client pings every second, so a live socket is never this long without a pong. */
const PONG_TIMEOUT_MS = 2500;
const MIN_RETRY_DELAY_MS = 200;
const MAX_RETRY_DELAY_MS = 3000;
const SERVER_EVENTS = ['status', 'state', 'meter', 'error'];

/** The result of a request that was not sent, or whose socket closed first. */
export const OFFLINE = {error: 'offline'};

/**
 * Keeps one live socket to the bridge. Each attempt uses a new socket, because
 * Socket.IO's own reconnection would send what was emitted while offline.
 *
 * `onReady` runs when a socket opens and when the page becomes visible on an
 * open one; `onLost` when an attempt or a socket fails.
 */
export function createConnection({onReady, onLost, onEvent}) {
  const pendingResolvers = new Set();
  let socket = null;
  let retryCount = 0;
  let timer;

  function restartTimer(callback, delayMs) {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function expectPong() {
    // A hidden page pings too rarely to judge; it is checked on becoming visible.
    restartTimer(() => document.hidden || dropSocket(), PONG_TIMEOUT_MS);
  }

  function dropSocket() {
    socket.off().close();
    socket = null;
    pendingResolvers.forEach(resolve => resolve(OFFLINE));
    pendingResolvers.clear();
    restartTimer(
      openSocket,
      Math.min(MIN_RETRY_DELAY_MS * 2 ** retryCount++, MAX_RETRY_DELAY_MS),
    );
    onLost();
  }

  function openSocket() {
    socket = io({
      transports: ['websocket'],
      forceNew: true,
      reconnection: false,
      timeout: false,
    });
    restartTimer(dropSocket, HANDSHAKE_TIMEOUT_MS);
    socket.on('connect', () => {
      expectPong();
      onReady();
    });
    socket.on('pong', () => {
      retryCount = 0;
      expectPong();
    });
    socket.on('connect_error', dropSocket);
    socket.on('disconnect', dropSocket);
    for (const event of SERVER_EVENTS) {
      socket.on(event, payload => onEvent(event, payload));
    }
  }

  document.addEventListener('visibilitychange', () => {
    if (document.hidden) {
      return;
    }
    if (!socket) {
      openSocket();
    } else if (socket.connected) {
      expectPong();
      onReady();
    }
  });
  openSocket();

  return {
    /** Emits an event and resolves with its acknowledgement, or with `OFFLINE`. */
    emit(event, payload) {
      if (!socket?.connected) {
        return Promise.resolve(OFFLINE);
      }
      return new Promise(resolve => {
        pendingResolvers.add(resolve);
        socket.emit(event, payload, result => {
          pendingResolvers.delete(resolve);
          resolve(result ?? {});
        });
      });
    },
  };
}
