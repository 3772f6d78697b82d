/** Bounds the immediate reconnects of a relay that never carries a message. */
const MAX_CONSECUTIVE_FAILURES = 5;

/**
 * Runs the MIDI relay whenever the server listens and the interface can be
 * opened. Only store changes and the relay's own end drive it, because Android
 * suspends JavaScript timers while the activity is paused or destroyed.
 *
 * @param {object} options
 * @param {ReturnType<import('../store/createBridgeStore').createBridgeStore>} options.store
 * @param {object} options.consolePort
 * @param {Function} options.startRelay `startMidiRelay`, less its `WebSocket`.
 * @param {() => {origin: string, ownerToken: string}} options.getConnection
 * @returns {{retry: () => void}} `retry` resumes after repeated failures.
 */
export function superviseRelay({
  store,
  consolePort,
  startRelay,
  getConnection,
}) {
  let session = null;
  let failureCount = 0;

  const observedPort = {
    open: () => consolePort.open(),
    close: () => consolePort.close(),
    onMessage: listener => consolePort.onMessage(listener),
    onDetach: listener => consolePort.onDetach(listener),
    async send(bytes) {
      await consolePort.send(bytes);
      failureCount = 0;
    },
  };

  function startSession() {
    const {origin, ownerToken} = getConnection();
    const newSession = {};
    session = newSession;
    newSession.relay = startRelay({
      consolePort: observedPort,
      url: `${origin.replace('http', 'ws')}/api/v1/console/midi`,
      ownerToken,
      onClose() {
        if (session === newSession) {
          session = null;
          failureCount += 1;
          store.setState({
            hasRelayFailed: failureCount >= MAX_CONSECUTIVE_FAILURES,
          });
        }
      },
    });
  }

  function stopSession() {
    const relay = session?.relay;
    session = null;
    relay?.stop();
  }

  function retry() {
    failureCount = 0;
    store.setState({hasRelayFailed: false});
  }

  store.subscribe((state, previous) => {
    if (hasNewConditions(state, previous)) {
      retry();
      return;
    }
    const {server, usb, hasRelayFailed} = store.getState();
    const canOpen = usb.status === 'found' && !usb.errorMessage;
    if (server.status !== 'listening') {
      stopSession();
    } else if (!session && canOpen && !hasRelayFailed) {
      startSession();
    }
  });

  return {retry};
}

/** Battery events recur with the screen off, so they serve as a slow retry. */
function hasNewConditions(state, previous) {
  return (
    state.server !== previous.server ||
    state.settings.port !== previous.settings.port ||
    state.battery !== previous.battery ||
    (state.usb.status === 'none' && previous.usb.status !== 'none')
  );
}
