import { getErrorCode } from '../../api/ApiError';
import {
  fetchDossiers,
  fetchListChanges,
  type Dossier,
  type ItemsByList,
  type ListName,
} from '../../api/dossiers';
import type { SessionClient } from '../../api/sessionClient';
import {
  setContent,
  setDossiers,
  type CachedList,
  type CareStore,
  type SyncError,
} from '../../store/careStore';
import type { SessionStore } from '../../store/sessionStore';
import { coalesceRuns, reportUnexpectedError } from '../backgroundTasks';
import { findUnseenIds, mergeList } from './listMerge';

interface SyncHandlers {
  /** Called after each sync; a failed one may also have removed items. */
  onFinish(isSuccess: boolean): Promise<void>;
}

async function fetchList<Name extends ListName>(
  client: SessionClient,
  dossierId: string,
  listName: Name,
  cachedList?: CachedList<ItemsByList[Name]>,
): Promise<CachedList<ItemsByList[Name]>> {
  const changes = await fetchListChanges(client, dossierId, listName, cachedList?.cursor);
  if (!cachedList) return { items: changes.items, cursor: changes.cursor };
  return mergeList(cachedList.items, changes) ?? fetchList(client, dossierId, listName);
}

function toSyncError(error: unknown): SyncError {
  const code = getErrorCode(error);
  return code === 'offline' || code === 'timeout' ? code : 'server';
}

export function createSyncService(
  sessionStore: SessionStore,
  store: CareStore,
  handlers: SyncHandlers,
) {
  async function syncContent(client: SessionClient, { id, cursor }: Dossier): Promise<void> {
    const cached = store.getState().contents[id];
    if (cached?.cursor === cursor) return;
    const [appointments, scans, documents] = await Promise.all([
      fetchList(client, id, 'appointments', cached?.appointments),
      fetchList(client, id, 'scans', cached?.scans),
      fetchList(client, id, 'documents', cached?.documents),
    ]);
    if (client.signal.aborted) return;
    const lists = { appointments, scans, documents };
    // Read again: the user may have seen or dismissed items during the requests.
    const previous = store.getState().contents[id];
    setContent(store, id, {
      ...lists,
      cursor,
      unseenIds: findUnseenIds(previous, lists),
      dismissedNoticeIds: previous?.dismissedNoticeIds ?? [],
    });
  }

  async function syncDossier(client: SessionClient, dossier: Dossier): Promise<void> {
    try {
      await syncContent(client, dossier);
    } catch (error) {
      if (getErrorCode(error) !== 'not_found') throw error;
      const remainingDossiers = store.getState().dossiers.filter(({ id }) => id !== dossier.id);
      setDossiers(store, remainingDossiers);
    }
  }

  async function syncDossiers(client: SessionClient): Promise<void> {
    const dossiers = await fetchDossiers(client);
    setDossiers(store, dossiers);
    // Every dossier settles first, so that no request of this run overlaps the next run.
    const results = await Promise.allSettled(
      dossiers.map((dossier) => syncDossier(client, dossier)),
    );
    const failure = results.find((result) => result.status === 'rejected');
    if (failure) throw failure.reason;
  }

  /** Brings the cache up to date. A failed request sets `syncError` and does not reject. */
  const requestSync = coalesceRuns(async () => {
    const { client } = sessionStore.getState();
    if (!client) return;
    const syncError = await syncDossiers(client).then(
      () => null,
      (error: unknown) => {
        reportUnexpectedError(error);
        return toSyncError(error);
      },
    );
    if (client.signal.aborted) return;
    store.setState(syncError ? { syncError } : { syncError, lastUpdatedAt: Date.now() });
    await handlers.onFinish(syncError === null).catch(reportUnexpectedError);
  });

  function selectDossier(selectedDossierId: string): void {
    store.setState({ selectedDossierId });
  }

  return {
    requestSync,
    selectDossier,

    refresh: async (): Promise<void> => {
      store.setState({ isRefreshing: true });
      await requestSync();
      store.setState({ isRefreshing: false });
    },

    async openNewDossier(dossierId: string): Promise<void> {
      await requestSync();
      if (sessionStore.getState().client) selectDossier(dossierId);
    },
  };
}

export type SyncService = ReturnType<typeof createSyncService>;
