import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { getActiveContent, getActiveDossier, type CareState } from '../../store/careStore';
import { useServices } from '../useServices';

function getSyncStatus(state: CareState) {
  const isContentMissing = getActiveDossier(state) !== null && getActiveContent(state) === null;
  const lastUpdatedAt = isContentMissing ? null : state.lastUpdatedAt;
  return {
    isLoading: lastUpdatedAt === null && state.syncError === null,
    isRefreshing: state.isRefreshing,
    error: state.syncError,
    lastUpdatedAt,
  };
}

export function useSyncStatus() {
  const { careStore, sync } = useServices();
  return { ...useStore(careStore, useShallow(getSyncStatus)), refresh: sync.refresh };
}
