import type { NetworkGateway, Socket } from '../../gateways/network';
import type { SessionStore } from '../../store/sessionStore';

const UNAUTHENTICATED_CLOSE_CODE = 4401;
const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Doubles with each failure. The jitter spreads the reconnects after a server restart. */
function getRetryDelay(failureCount: number): number {
  const delay = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  return delay * (0.5 + Math.random() / 2);
}

export function createLiveUpdates(
  network: NetworkGateway,
  sessionStore: SessionStore,
  requestSync: () => void,
) {
  let socket: Socket | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function disconnect(): void {
    clearTimeout(retryTimer);
    const closingSocket = socket;
    socket = null;
    closingSocket?.close();
  }

  /** Opens a socket for the current session, if there is one, and closes the previous socket. */
  function connect(): void {
    disconnect();
    const { client } = sessionStore.getState();
    if (!client) return;
    const newSocket = network.openSocket(`${network.apiUrl.replace(/^http/, 'ws')}/live`, {
      onOpen() {
        newSocket.send(JSON.stringify({ accessToken: client.getTokens().accessToken }));
      },
      // "ready" needs a sync as much as "sync" does: events before it were not delivered.
      onMessage() {
        failureCount = 0;
        requestSync();
      },
      onClose(code) {
        if (socket !== newSocket) return;
        socket = null;
        // The sync's request refreshes an expired token, or finds that the session has ended.
        if (code === UNAUTHENTICATED_CLOSE_CODE) requestSync();
        retryTimer = setTimeout(connect, getRetryDelay(failureCount++));
      },
    });
    socket = newSocket;
  }

  return { connect, disconnect };
}
