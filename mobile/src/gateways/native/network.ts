import axios from 'axios';
import { addNetworkStateListener, type NetworkState } from 'expo-network';

import type { NetworkGateway } from '../network';
import { openWebSocket } from './webSocket';

export function createNetworkGateway(apiUrl: string): NetworkGateway {
  return {
    apiUrl,
    httpAdapter: axios.getAdapter('xhr'),
    openSocket: openWebSocket,
    onConnectionChange(handler) {
      // Android repeats the event whenever a capability of the same network changes.
      let previous: NetworkState = {};
      const subscription = addNetworkStateListener((state) => {
        // A socket that was opened on Wi-Fi can stay silent, without closing, after a handover.
        if (state.isConnected !== previous.isConnected || state.type !== previous.type) handler();
        previous = state;
      });
      return () => subscription.remove();
    },
  };
}
