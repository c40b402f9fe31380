import type { User } from '../../api/account';
import type { CacheGateway } from '../../gateways/storage';
import type { CareState, CareStore, DossierContent } from '../../store/careStore';
import type { SessionStore } from '../../store/sessionStore';
import { coalesceRuns } from '../backgroundTasks';

const OVERVIEW_KEY = 'overview';

/** The record under OVERVIEW_KEY. Every other record is a DossierContent, under its dossier id. */
interface Overview extends Pick<CareState, 'dossiers' | 'selectedDossierId' | 'lastUpdatedAt'> {
  user: User | null;
}

/** Copies the stores to the encrypted cache and back. */
export function createCachePersistence(
  cache: CacheGateway,
  sessionStore: SessionStore,
  careStore: CareStore,
) {
  let savedOverview: string | undefined;
  let savedContents: CareState['contents'] = {};

  /** Writes the records that changed since the last successful write. */
  const saveChanges = coalesceRuns(async () => {
    const { client, user } = sessionStore.getState();
    if (!client) return;
    const { dossiers, selectedDossierId, lastUpdatedAt, contents } = careStore.getState();
    const overview: Overview = { user, dossiers, selectedDossierId, lastUpdatedAt };
    const overviewJson = JSON.stringify(overview);
    const changes: Record<string, string | null> = {};
    if (overviewJson !== savedOverview) changes[OVERVIEW_KEY] = overviewJson;
    for (const id of Object.keys({ ...savedContents, ...contents })) {
      const content = contents[id];
      if (content !== savedContents[id]) changes[id] = content ? JSON.stringify(content) : null;
    }
    if (Object.keys(changes).length === 0) return;
    await cache.updateRecords(changes);
    if (client.signal.aborted) return;
    savedOverview = overviewJson;
    savedContents = contents;
  });

  return {
    saveChanges,

    // The casts hold because the cache is authenticated and has this build's schema version.
    async restoreStores(): Promise<void> {
      const { [OVERVIEW_KEY]: overviewJson, ...contentRecords } = await cache.loadRecords();
      if (!overviewJson) return;
      const { user, ...careState } = JSON.parse(overviewJson) as Overview;
      savedOverview = overviewJson;
      savedContents = Object.fromEntries(
        Object.entries(contentRecords).map(([id, json]) => [
          id,
          JSON.parse(json) as DossierContent,
        ]),
      );
      careStore.setState({ ...careState, contents: savedContents });
      sessionStore.setState({ user });
    },

    erase(): Promise<void> {
      savedOverview = undefined;
      savedContents = {};
      careStore.setState(careStore.getInitialState());
      return cache.erase();
    },
  };
}
