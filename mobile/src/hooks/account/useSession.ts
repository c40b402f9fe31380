import { useStore } from 'zustand';

import { useServices } from '../useServices';

export function useSession() {
  const { client, user, endReason } = useStore(useServices().sessionStore);
  return { isSignedIn: client !== null, user, endReason };
}
