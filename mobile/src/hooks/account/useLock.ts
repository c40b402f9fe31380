import { useEffect, useState } from 'react';

import type { UnlockMethods } from '../../gateways/device';
import type { LockActions } from '../../services/account/lock';
import { runInBackground } from '../../services/backgroundTasks';
import { useServices } from '../useServices';

/** The unlock methods are undefined until the phone has reported them. */
export function useLock(): Partial<UnlockMethods> & LockActions {
  const { gateways, lock } = useServices();
  const [methods, setMethods] = useState<UnlockMethods>();

  useEffect(() => {
    runInBackground(gateways.biometrics.getUnlockMethods().then(setMethods));
  }, [gateways]);

  return { ...methods, ...lock.actions };
}
