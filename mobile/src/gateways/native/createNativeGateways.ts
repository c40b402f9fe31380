import Constants from 'expo-constants';

import type { Gateways } from '../Gateways';
import { parseApiUrl } from './apiUrl';
import { createCacheGateway } from './cache';
import { biometricsGateway, displayGateway, hapticsGateway, lifecycleGateway } from './device';
import { calendarGateway, linkingGateway } from './externalApps';
import { createFilesGateway } from './files';
import { NativePdfView } from './NativePdfView';
import { createNetworkGateway } from './network';
import { pushGateway } from './push';
import { createSecureStoreGateway } from './secureStore';
import { sharingGateway } from './sharing';

export function createNativeGateways(): Gateways {
  const secureStore = createSecureStoreGateway();
  return {
    appVersion: Constants.expoConfig?.version ?? '',
    network: createNetworkGateway(parseApiUrl(process.env.EXPO_PUBLIC_API_URL, !__DEV__)),
    push: pushGateway,
    secureStore,
    cache: createCacheGateway(secureStore),
    files: createFilesGateway(),
    lifecycle: lifecycleGateway,
    display: displayGateway,
    biometrics: biometricsGateway,
    haptics: hapticsGateway,
    linking: linkingGateway,
    calendar: calendarGateway,
    sharing: sharingGateway,
    PdfView: NativePdfView,
  };
}
