import io from 'socket.io-client/dist/socket.io.slim';
import {createConnection, OFFLINE} from './connection';

jest.mock('socket.io-client/dist/socket.io.slim', () => jest.fn());
jest.useFakeTimers();

let sockets;
let connection;
let onLost;

function createSocket() {
  const listeners = new Map();
  const socket = {
    connected: false,
    emit: jest.fn(),
    close: jest.fn(),
    on: (event, listener) => listeners.set(event, listener),
    off() {
      listeners.clear();
      return socket;
    },
    receive(event) {
      socket.connected = true;
      listeners.get(event)();
    },
  };
  sockets.push(socket);
  return socket;
}

beforeEach(() => {
  jest.clearAllTimers();
  sockets = [];
  onLost = jest.fn();
  io.mockImplementation(createSocket);
  connection = createConnection({
    onReady: jest.fn(),
    onLost,
    onEvent: jest.fn(),
  });
});

test('a handshake is abandoned after 2 s', () => {
  jest.advanceTimersByTime(2000);
  expect(sockets[0].close).toHaveBeenCalled();
});

test('a silent socket is replaced within 3 s, without its close event', () => {
  sockets[0].receive('connect');
  jest.advanceTimersByTime(3000);

  expect(onLost).toHaveBeenCalledTimes(1);
  expect(sockets).toHaveLength(2);
});

test('a socket that answers pings stays open', () => {
  sockets[0].receive('connect');
  for (let second = 0; second < 10; second++) {
    jest.advanceTimersByTime(1000);
    sockets[0].receive('pong');
  }
  expect(onLost).not.toHaveBeenCalled();
});

test('the delay between attempts doubles up to 3 s', () => {
  const delays = Array.from({length: 6}, () => {
    sockets[sockets.length - 1].receive('connect_error');
    const failedAt = Date.now();
    jest.advanceTimersToNextTimer();
    return Date.now() - failedAt;
  });
  expect(delays).toEqual([200, 400, 800, 1600, 3000, 3000]);
});

test('an event is refused, not buffered, while offline', async () => {
  expect(await connection.emit('transport', {action: 'record'})).toBe(OFFLINE);
  expect(sockets[0].emit).not.toHaveBeenCalled();
});

test('an unacknowledged event fails when its socket is lost', async () => {
  sockets[0].receive('connect');
  const result = connection.emit('set', {});
  sockets[0].receive('disconnect');

  expect(await result).toBe(OFFLINE);
});
