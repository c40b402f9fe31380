import { createContext, use } from 'react';

import type { Gateways } from '../../gateways/Gateways';
import type { PreferencesService } from '../../services/device/preferences';

/** The part of the services that reaches no dossier data, and so the part that Extras may use. */
export interface Device {
  gateways: Pick<
    Gateways,
    'appVersion' | 'calendar' | 'display' | 'haptics' | 'lifecycle' | 'linking'
  >;
  preferences: PreferencesService;
}

export const DeviceContext = createContext<Device | null>(null);

export function useDevice(): Device {
  const device = use(DeviceContext);
  if (!device) throw new Error('useDevice needs a DeviceContext provider');
  return device;
}
