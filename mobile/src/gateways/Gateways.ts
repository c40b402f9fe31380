import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { BiometricsGateway, DisplayGateway, HapticsGateway, LifecycleGateway } from './device';
import type { CalendarGateway, LinkingGateway, SharingGateway } from './externalApps';
import type { NetworkGateway, PushGateway } from './network';
import type { CacheGateway, FilesGateway, SecureStoreGateway } from './storage';

export interface PdfViewProps {
  uri: string;
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
  /** Called after loading and on each page change. `page` starts at 1. */
  onPageChange: (page: number, pageCount: number) => void;
  onError: () => void;
}

/** Everything that the app needs from the phone and the network. */
export interface Gateways {
  appVersion: string;
  network: NetworkGateway;
  push: PushGateway;
  secureStore: SecureStoreGateway;
  cache: CacheGateway;
  files: FilesGateway;
  lifecycle: LifecycleGateway;
  display: DisplayGateway;
  biometrics: BiometricsGateway;
  haptics: HapticsGateway;
  linking: LinkingGateway;
  calendar: CalendarGateway;
  sharing: SharingGateway;
  PdfView: ComponentType<PdfViewProps>;
}
