import { createEventSocket } from '../eventSocket';

const EVENT = { type: 'sync.changed', version: 1, recordId: null, clientId: null };

function openEventSocket() {
  const sockets = [];
  const options = {
    apiUrl: 'https://server.test',
    token: 'test-token',
    createSocket: (url) => sockets[sockets.push({ url, send: jest.fn(), close: jest.fn() }) - 1],
    onConnect: jest.fn(),
    onEvent: jest.fn(),
    onDisconnect: jest.fn(),
    onUnauthorized: jest.fn(),
  };
  const eventSocket = createEventSocket(options);
  eventSocket.open();
  return { ...options, sockets, eventSocket };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

test('sends the token as its first message and not in the URL', () => {
  const { sockets } = openEventSocket();

  sockets[0].onopen();

  expect(sockets[0].url).toBe('wss://server.test/ws');
  expect(sockets[0].send).toHaveBeenCalledWith('{"token":"test-token"}');
});

test('doubles the reconnection delay up to 30 seconds', () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);
  const { sockets } = openEventSocket();

  const delays = Array.from({ length: 8 }, () => {
    const closeTime = Date.now();
    sockets.at(-1).onclose({ code: 1006 });
    jest.advanceTimersToNextTimer();
    return Date.now() - closeTime;
  });

  expect(delays).toEqual([500, 1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

test('treats an unanswered heartbeat as a disconnection', () => {
  const { sockets, onDisconnect } = openEventSocket();
  sockets[0].onmessage({ data: JSON.stringify(EVENT) });

  jest.advanceTimersByTime(35_000);

  expect(sockets[0].send).toHaveBeenCalledWith('{"type":"ping"}');
  expect(onDisconnect).toHaveBeenCalledTimes(1);
});

test('reports a refused token', () => {
  const { sockets, onUnauthorized } = openEventSocket();

  sockets[0].onclose({ code: 4401 });

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});

test('does not reconnect after it is closed', () => {
  const { sockets, eventSocket } = openEventSocket();
  sockets[0].onclose({ code: 1006 });

  eventSocket.close();
  jest.advanceTimersByTime(60_000);

  expect(sockets).toHaveLength(1);
});
