import { useEffect, useState } from 'react';

import type { UnlockMethods } from '../../gateways/device';
import type { LockActions } from '../../services/account/lock';
import { runInBackground } from '../../services/backgroundTasks';
import { useServices } from '../useServices';

export function useLock(): UnlockMethods & LockActions {
  const { gateways, lock } = useServices();
  const [methods, setMethods] = useState<UnlockMethods>({
    biometricKind: null,
    hasDevicePasscode: false,
  });

  useEffect(() => {
    runInBackground(gateways.biometrics.getUnlockMethods().then(setMethods));
  }, [gateways]);

  return { ...methods, ...lock.actions };
}
