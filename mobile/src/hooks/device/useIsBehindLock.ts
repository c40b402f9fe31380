import { createContext, use } from 'react';

export const BehindLockContext = createContext(false);

/** Returns true under the lock, whose `aria-hidden` stops neither announcements nor a keyboard. */
export function useIsBehindLock(): boolean {
  return use(BehindLockContext);
}
