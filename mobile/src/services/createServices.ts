import type { Language } from '@kiem/common/languages';

import { createHttpClient } from '../api/httpClient';
import type { Gateways } from '../gateways/Gateways';
import { createCareStore } from '../store/careStore';
import { createSessionStore } from '../store/sessionStore';
import { createAccountService } from './account/account';
import { createInviteActions } from './account/invites';
import { createLockService } from './account/lock';
import { createPushService } from './account/push';
import { createSessionService } from './account/session';
import { createSignInActions } from './account/signIn';
import { runInBackground } from './backgroundTasks';
import { createCachePersistence } from './care/cachePersistence';
import { createFileExportService } from './care/fileExport';
import { createLiveUpdates } from './care/liveUpdates';
import { createMediaService } from './care/media';
import { createSyncService } from './care/sync';
import { createPreferencesService } from './device/preferences';

/** Builds the stores and services of one app instance. `startServices` sets them running. */
export function createServices(
  gateways: Gateways,
  loadLanguage: (language: Language) => Promise<void>,
) {
  const { files, network } = gateways;
  const sessionStore = createSessionStore();
  const careStore = createCareStore();
  const httpClient = createHttpClient(network);

  const lock = createLockService(gateways, sessionStore);
  const preferences = createPreferencesService(gateways, {
    loadLanguage,
    onBeforeReload: lock.recordActivity,
  });
  const persistence = createCachePersistence(gateways.cache, sessionStore, careStore);
  const media = createMediaService(files, sessionStore, careStore);

  const session = createSessionService(gateways, sessionStore, {
    async restoreUserData() {
      await lock.restoreLock();
      await persistence.restoreStores();
      media.evictUnsharedFiles();
      files.exports.erase();
    },
    async eraseUserData() {
      const cacheErasure = persistence.erase();
      files.media.erase();
      files.exports.erase();
      await cacheErasure;
    },
  });
  const account = createAccountService(sessionStore, preferences.store, session);
  const push = createPushService(gateways.push, sessionStore, account, preferences);

  const sync = createSyncService(sessionStore, careStore, {
    async onFinish(isSuccess) {
      media.evictUnsharedFiles();
      if (isSuccess) {
        runInBackground(media.prefetchPregnancyCards());
        runInBackground(account.syncUser());
      }
      await persistence.saveChanges();
    },
  });

  return {
    gateways,
    sessionStore,
    careStore,
    preferences,
    persistence,
    session,
    account,
    push,
    lock,
    sync,
    media,
    fileExport: createFileExportService(gateways, sessionStore, media),
    liveUpdates: createLiveUpdates(network, sessionStore, () =>
      runInBackground(sync.requestSync()),
    ),
    signIn: createSignInActions(httpClient, session),
    invites: createInviteActions({
      httpClient,
      sessionStore,
      preferencesStore: preferences.store,
      session,
      sync,
    }),
  };
}

export type Services = ReturnType<typeof createServices>;
