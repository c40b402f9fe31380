import axios from 'axios';
import { addNetworkStateListener } from 'expo-network';

import type { NetworkGateway } from '../network';
import { openWebSocket } from './webSocket';

export function createNetworkGateway(apiUrl: string): NetworkGateway {
  return {
    apiUrl,
    httpAdapter: axios.getAdapter('xhr'),
    openSocket: openWebSocket,
    onConnectionChange(handler) {
      // Android repeats the event whenever a capability of the same network changes.
      let wasConnected: boolean | undefined;
      const subscription = addNetworkStateListener(({ isConnected }) => {
        if (isConnected !== wasConnected) handler();
        wasConnected = isConnected;
      });
      return () => subscription.remove();
    },
  };
}
