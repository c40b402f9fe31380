import { createStore, type StoreApi } from 'zustand';

import type { Dossier, ItemsByList, ListName } from '../api/dossiers';

export interface CachedList<Item> {
  items: Item[];
  cursor: string;
}

export type DossierLists = { [Name in ListName]: CachedList<ItemsByList[Name]> };

export interface DossierContent extends DossierLists {
  /** The dossier's cursor at the time that all three lists were fetched. */
  cursor: string;
  unseenIds: string[];
  dismissedNoticeIds: string[];
}

export type SyncError = 'offline' | 'timeout' | 'server';

export interface CareState {
  dossiers: Dossier[];
  contents: Record<string, DossierContent>;
  /** May name a dossier that is no longer shared; the app then shows the picker. */
  selectedDossierId: string | null;
  lastUpdatedAt: number | null;
  syncError: SyncError | null;
  isRefreshing: boolean;
  /** The local URI of each downloaded file, by storage key. */
  mediaUris: Record<string, string>;
}

export type CareStore = StoreApi<CareState>;

export function createCareStore(): CareStore {
  return createStore<CareState>(() => ({
    dossiers: [],
    contents: {},
    selectedDossierId: null,
    lastUpdatedAt: null,
    syncError: null,
    isRefreshing: false,
    mediaUris: {},
  }));
}

export function getActiveDossier(state: CareState): Dossier | null {
  return state.dossiers.find(({ id }) => id === state.selectedDossierId) ?? null;
}

export function getActiveContent(state: CareState): DossierContent | null {
  const dossier = getActiveDossier(state);
  return (dossier && state.contents[dossier.id]) ?? null;
}

/** Replaces the dossiers and drops the content of those that are no longer among them. */
export function setDossiers(store: CareStore, dossiers: Dossier[]): void {
  store.setState(({ contents, selectedDossierId }) => {
    const ids = dossiers.map(({ id }) => id);
    const onlyId = ids.length === 1 ? ids[0] : null;
    return {
      dossiers,
      contents: Object.fromEntries(Object.entries(contents).filter(([id]) => ids.includes(id))),
      selectedDossierId: ids.length === 0 ? null : (selectedDossierId ?? onlyId ?? null),
    };
  });
}

export function setContent(store: CareStore, dossierId: string, content: DossierContent): void {
  store.setState(({ contents }) => ({ contents: { ...contents, [dossierId]: content } }));
}

export function updateActiveContent(
  store: CareStore,
  getChanges: (content: DossierContent) => Partial<DossierContent>,
): void {
  const state = store.getState();
  const content = getActiveContent(state);
  if (content && state.selectedDossierId) {
    setContent(store, state.selectedDossierId, { ...content, ...getChanges(content) });
  }
}
