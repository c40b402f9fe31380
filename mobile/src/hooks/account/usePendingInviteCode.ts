import { useStore } from 'zustand';

import { useServices } from '../useServices';

/** Returns the code of an opened invite that is not yet accepted. It outlives a sign-in. */
export function usePendingInviteCode(): string | null {
  return useStore(useServices().sessionStore, (state) => state.pendingInviteCode);
}
