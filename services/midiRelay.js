const SEND_COMPLETE = 'send_complete';

/**
 * @typedef {object} ConsolePort A MIDI connection to the console.
 * @property {() => Promise<void>} open
 * @property {(bytes: Uint8Array) => Promise<void>} send Resolves when the interface has accepted the bytes.
 * @property {(listener: (bytes: Uint8Array) => void) => () => void} onMessage Returns the unsubscribe function.
 * @property {(listener: () => void) => () => void} onDetach Returns the unsubscribe function.
 * @property {() => void} close
 */

/**
 * Opens `consolePort`, then the server's MIDI WebSocket at `url`, and copies
 * bytes between them. It uses no timer, because React Native suspends timers
 * in the background.
 *
 * When either side fails, the relay closes both and calls `onClose` once with
 * `{reason: 'detached' | 'portError' | 'socketClosed', error?}`. `stop` closes
 * both without calling `onClose`.
 *
 * @param {{consolePort: ConsolePort, url: string, ownerToken: string, WebSocket: Function, onClose?: Function}} options
 * @returns {{stop: () => void}}
 */
function startMidiRelay({consolePort, url, ownerToken, WebSocket, onClose}) {
  let socket = null;
  let isSocketOpen = false;
  let isStopped = false;

  const subscriptions = [
    consolePort.onDetach(() => fail({reason: 'detached'})),
    consolePort.onMessage(sendToServer),
  ];

  function stop() {
    if (isStopped) {
      return;
    }
    isStopped = true;
    isSocketOpen = false;
    subscriptions.forEach(unsubscribe => unsubscribe());
    socket?.close();
    consolePort.close();
  }

  function fail(cause) {
    if (!isStopped) {
      stop();
      onClose?.(cause);
    }
  }

  function sendToServer(data) {
    if (isSocketOpen) {
      socket.send(data);
    }
  }

  async function sendToConsole({data}) {
    if (isStopped) {
      return;
    }
    try {
      await consolePort.send(new Uint8Array(data));
      sendToServer(SEND_COMPLETE);
    } catch (error) {
      fail({reason: 'portError', error});
    }
  }

  function openSocket() {
    if (isStopped) {
      return;
    }
    socket = new WebSocket(url, undefined, {
      headers: {Authorization: `Bearer ${ownerToken}`},
    });
    socket.binaryType = 'arraybuffer';
    socket.onopen = () => {
      isSocketOpen = !isStopped;
      // React Native on Android ignores close() on a socket that is connecting.
      if (isStopped) {
        socket.close();
      }
    };
    socket.onmessage = sendToConsole;
    socket.onerror = ({error}) => fail({reason: 'socketClosed', error});
    socket.onclose = () => fail({reason: 'socketClosed'});
  }

  consolePort
    .open()
    .then(openSocket, error => fail({reason: 'portError', error}));

  return {stop};
}

module.exports = {startMidiRelay};
