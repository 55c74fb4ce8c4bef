import { RealtimeClient } from './realtimeClient';
import type { SocketHandlers } from './socketTransport';

function setUp() {
  const sockets: (SocketHandlers & { send: jest.Mock; close: jest.Mock })[] = [];
  const onUnauthorized = jest.fn();
  const client = new RealtimeClient({
    onUnauthorized,
    openConnection(handlers) {
      const socket = { ...handlers, send: jest.fn(), close: jest.fn() };
      sockets.push(socket);
      return socket;
    },
  });
  client.connect();
  return { client, sockets, onUnauthorized, getSocket: () => sockets.at(-1)! };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
});

test('sends nothing before the server has accepted the token', () => {
  const { client, getSocket } = setUp();

  expect(client.send({ type: 'ping' })).toBe(false);
  expect(getSocket().send).not.toHaveBeenCalled();
});

test('doubles the reconnect delay up to 30 seconds', () => {
  const { getSocket } = setUp();

  const delays = Array.from({ length: 7 }, () => {
    const closedAt = Date.now();
    getSocket().onClose('lost');
    jest.advanceTimersToNextTimer();
    return (Date.now() - closedAt) / 1000;
  });

  expect(delays).toEqual([1, 2, 4, 8, 16, 30, 30]);
});

test('resets the delay after a successful connection', () => {
  const { sockets, getSocket } = setUp();
  getSocket().onClose('lost');
  jest.advanceTimersToNextTimer();

  getSocket().onEvent({ type: 'ready' });
  getSocket().onClose('lost');
  jest.advanceTimersByTime(1_000);

  expect(sockets).toHaveLength(3);
});

test('replaces a socket that does not answer a ping', () => {
  const { sockets, getSocket } = setUp();
  getSocket().onEvent({ type: 'ready' });

  jest.advanceTimersByTime(25_000 + 10_000 + 1_000);

  expect(sockets[0]?.close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

test('keeps a socket that answers a ping', () => {
  const { sockets, getSocket } = setUp();
  getSocket().onEvent({ type: 'ready' });
  jest.advanceTimersByTime(25_000);

  getSocket().onEvent({ type: 'pong' });
  jest.advanceTimersByTime(20_000);

  expect(sockets).toHaveLength(1);
});

test('reports a revoked token and does not reconnect', () => {
  const { sockets, getSocket, onUnauthorized } = setUp();

  getSocket().onClose('unauthorized');
  jest.runAllTimers();

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
  expect(sockets).toHaveLength(1);
});

test('cancels a pending reconnect on disconnect', () => {
  const { client, sockets, getSocket } = setUp();
  getSocket().onClose('lost');

  client.disconnect();
  jest.runAllTimers();

  expect(sockets).toHaveLength(1);
});
