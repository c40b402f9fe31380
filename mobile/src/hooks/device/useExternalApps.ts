import { useMemo } from 'react';

import { createExternalApps, type ExternalApps } from '../../services/device/externalApps';
import { useDevice } from './useDevice';

export function useExternalApps(): ExternalApps {
  const { gateways } = useDevice();
  return useMemo(() => createExternalApps(gateways), [gateways]);
}
