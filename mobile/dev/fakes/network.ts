import { AxiosError } from 'axios';

import type { NetworkGateway, Socket } from '../../src/gateways/network';
import { createEmitter } from './createEmitter';

const ABNORMAL_CLOSE_CODE = 1006;

/** The way to a real server or to the in-memory API. */
export type Backend = Omit<NetworkGateway, 'onConnectionChange'>;

/** Returns the phone's connection to `backend`, with a switch for airplane mode. */
export function createFakeNetwork(backend: Backend) {
  const connections = createEmitter();
  const sockets = new Set<Socket>();
  let isOffline = false;

  const gateway: NetworkGateway = {
    apiUrl: backend.apiUrl,
    onConnectionChange: connections.subscribe,
    httpAdapter: (config) =>
      isOffline
        ? Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config))
        : backend.httpAdapter(config),
    openSocket(url, handlers) {
      if (isOffline) {
        void Promise.resolve().then(() => handlers.onClose(ABNORMAL_CLOSE_CODE));
        return { send: () => undefined, close: () => undefined };
      }
      const socket = backend.openSocket(url, handlers);
      sockets.add(socket);
      return socket;
    },
  };

  function setOffline(nextIsOffline: boolean): void {
    isOffline = nextIsOffline;
    sockets.forEach((socket) => socket.close());
    sockets.clear();
    connections.emit();
  }

  return { gateway, setOffline };
}
