import { useStore } from 'zustand';

import { useServices } from '../useServices';

export function useIsMediaCached(key: string): boolean {
  return useStore(useServices().careStore, (state) => key in state.mediaUris);
}
