import { createContext, use } from 'react';

export const BehindLockContext = createContext(false);

/** Returns true under the lock screen. A native modal must hide then: it draws above the lock. */
export function useIsBehindLock(): boolean {
  return use(BehindLockContext);
}
