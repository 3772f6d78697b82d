const {startMidiRelay} = require('../../services/midiRelay');

const URL = 'ws://127.0.0.1:8080/api/v1/console/midi';

function flushPromises() {
  return new Promise(setImmediate);
}

/** Starts a relay between a fake port and a fake WebSocket. */
async function startRelay(portOverrides) {
  const listeners = {};
  const subscribe = name => listener => {
    listeners[name] = listener;
    return () => delete listeners[name];
  };
  const consolePort = {
    open: async () => {},
    send: jest.fn(async () => {}),
    close: jest.fn(),
    onMessage: subscribe('message'),
    onDetach: subscribe('detach'),
    ...portOverrides,
  };
  const socket = {send: jest.fn(), close: jest.fn()};
  const WebSocket = jest.fn(() => socket);
  const onClose = jest.fn();
  const relay = startMidiRelay({
    consolePort,
    url: URL,
    ownerToken: 'secret',
    WebSocket,
    onClose,
  });
  await flushPromises();
  socket.onopen?.();
  return {relay, consolePort, listeners, socket, WebSocket, onClose};
}

test('connects with the owner token', async () => {
  const {WebSocket} = await startRelay();
  expect(WebSocket).toHaveBeenCalledWith(URL, undefined, {
    headers: {Authorization: 'Bearer secret'},
  });
});

test("forwards the console's bytes to the server", async () => {
  const {listeners, socket} = await startRelay();
  listeners.message(Uint8Array.of(0xf1, 0x20));
  expect(socket.send).toHaveBeenCalledWith(Uint8Array.of(0xf1, 0x20));
});

test('acknowledges a frame only after the interface has accepted it', async () => {
  let acceptBytes;
  const send = jest.fn(() => new Promise(resolve => (acceptBytes = resolve)));
  const {socket} = await startRelay({send});
  socket.onmessage({data: Uint8Array.of(0xcf, 5).buffer});
  await flushPromises();
  expect(send).toHaveBeenCalledWith(Uint8Array.of(0xcf, 5));
  expect(socket.send).not.toHaveBeenCalled();
  acceptBytes();
  await flushPromises();
  expect(socket.send).toHaveBeenCalledWith('send_complete');
});

test('a failed send closes the socket without an acknowledgement', async () => {
  const error = new Error('transfer failed');
  const {socket, onClose} = await startRelay({
    send: () => Promise.reject(error),
  });
  await socket.onmessage({data: new ArrayBuffer(1)});
  expect(socket.send).not.toHaveBeenCalled();
  expect(socket.close).toHaveBeenCalled();
  expect(onClose).toHaveBeenCalledWith({reason: 'portError', error});
});

test('opens no socket if the port does not open', async () => {
  const error = new Error('permission denied');
  const {WebSocket, onClose} = await startRelay({
    open: () => Promise.reject(error),
  });
  expect(WebSocket).not.toHaveBeenCalled();
  expect(onClose).toHaveBeenCalledWith({reason: 'portError', error});
});

test('a detach closes the socket and is reported once', async () => {
  const {listeners, socket, onClose} = await startRelay();
  listeners.detach();
  socket.onclose();
  expect(socket.close).toHaveBeenCalled();
  expect(onClose.mock.calls).toEqual([[{reason: 'detached'}]]);
});

test('a closed socket closes the port', async () => {
  const {consolePort, socket, onClose} = await startRelay();
  socket.onclose();
  expect(consolePort.close).toHaveBeenCalled();
  expect(onClose).toHaveBeenCalledWith({reason: 'socketClosed'});
});

test('stop releases the port and reports nothing', async () => {
  const {relay, consolePort, listeners, socket, onClose} = await startRelay();
  relay.stop();
  socket.onclose();
  expect(consolePort.close).toHaveBeenCalledTimes(1);
  expect(listeners).toEqual({});
  expect(onClose).not.toHaveBeenCalled();
});

test('opens no socket if it was stopped while the port was opening', async () => {
  let finishOpening;
  const open = () => new Promise(resolve => (finishOpening = resolve));
  const {relay, WebSocket} = await startRelay({open});
  relay.stop();
  finishOpening();
  await flushPromises();
  expect(WebSocket).not.toHaveBeenCalled();
});

test('closes a socket that opens after stop', async () => {
  const {relay, socket} = await startRelay();
  relay.stop();
  socket.close.mockClear();
  socket.onopen();
  expect(socket.close).toHaveBeenCalledTimes(1);
});
