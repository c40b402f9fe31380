import { createSessionStore } from '../../store/sessionStore';
import { createLiveUpdates } from './liveUpdates';

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

function connect() {
  const sockets = [];
  const network = {
    apiUrl: 'https://api.kiem.example',
    openSocket(url, handlers) {
      sockets.push({ url, ...handlers, send: jest.fn(), close: jest.fn() });
      return sockets.at(-1);
    },
  };
  const sessionStore = createSessionStore();
  sessionStore.setState({ client: { getTokens: () => ({ accessToken: 'secret' }) } });
  const requestSync = jest.fn();
  const liveUpdates = createLiveUpdates(network, sessionStore, requestSync);
  liveUpdates.connect();

  /** Closes the latest socket and returns the milliseconds until the next one opens. */
  function measureRetryDelay() {
    const closeTime = Date.now();
    sockets.at(-1).onClose(1006);
    jest.advanceTimersToNextTimer();
    return Date.now() - closeTime;
  }

  return { sockets, requestSync, liveUpdates, measureRetryDelay };
}

test('the token travels in the first message and not in the URL', () => {
  const [socket] = connect().sockets;

  socket.onOpen();

  expect(socket.url).toBe('wss://api.kiem.example/live');
  expect(socket.send).toHaveBeenCalledWith('{"accessToken":"secret"}');
});

test('the retry delay doubles up to a minute', () => {
  const { measureRetryDelay } = connect();

  const delays = Array.from({ length: 8 }, measureRetryDelay);

  expect(delays).toEqual([1, 2, 4, 8, 16, 32, 60, 60].map((seconds) => seconds * 1000));
});

test('an accepted connection resets the delay', () => {
  const { sockets, measureRetryDelay } = connect();
  measureRetryDelay();

  sockets.at(-1).onMessage('{"type":"ready"}');

  expect(measureRetryDelay()).toBe(1000);
});

test('a rejected token starts a sync, which refreshes it or ends the session', () => {
  const { sockets, requestSync } = connect();

  sockets[0].onClose(4401);

  expect(requestSync).toHaveBeenCalledTimes(1);
});

test('a socket that the app closed is not opened again', () => {
  const { sockets, liveUpdates } = connect();

  liveUpdates.disconnect();
  sockets[0].onClose(1000);
  jest.runAllTimers();

  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(1);
});
