import type { Unsubscribe } from '../gateways/network';
import { parseInviteCode } from './account/invites';
import { runInBackground } from './backgroundTasks';
import type { Services } from './createServices';

function openInviteUrl({ invites }: Services, url: string | null): void {
  const code = url && parseInviteCode(url);
  if (code) invites.setPendingInviteCode(code);
}

/** Loads what the first screen needs, from the phone alone: it awaits no request. */
export async function restoreServices(services: Services): Promise<void> {
  const { gateways, preferences, session } = services;
  const [initialUrl] = await Promise.all([
    gateways.linking.getInitialUrl(),
    preferences.restorePreferences(),
    session.restoreSession(),
  ]);
  openInviteUrl(services, initialUrl);
}

/** Connects the services to the events of the phone and the stores. Returns what stops them. */
export function startServices(services: Services): Unsubscribe {
  const { gateways, sessionStore, careStore, preferences, persistence } = services;
  const { session, account, push, lock, sync, liveUpdates } = services;
  const requestSync = () => runInBackground(sync.requestSync());
  const saveChanges = () => runInBackground(persistence.saveChanges());
  let isForeground = true;

  function connectToServer(): void {
    if (!isForeground) return;
    requestSync();
    liveUpdates.connect();
    runInBackground(push.syncRegistration());
    runInBackground(session.sendPendingSignOuts());
  }

  function handleSessionStart(): void {
    runInBackground(lock.recordActivity());
    connectToServer();
  }

  function handleSessionEnd(): void {
    liveUpdates.disconnect();
    runInBackground(gateways.push.unregister());
    runInBackground(
      preferences.updatePreferences({ lastExtrasWeek: null, isPushExplanationDismissed: false }),
    );
  }

  const subscriptions = [
    gateways.lifecycle.onForeground(() => {
      isForeground = true;
      lock.handleForeground();
      connectToServer();
    }),
    gateways.lifecycle.onBackground(() => {
      isForeground = false;
      lock.handleBackground();
      liveUpdates.disconnect();
    }),
    // After a loss the sync fails at once, which is what shows the offline state.
    gateways.network.onConnectionChange(connectToServer),
    gateways.push.onReceive(requestSync),
    gateways.linking.onUrl((url) => openInviteUrl(services, url)),
    careStore.subscribe(saveChanges),
    sessionStore.subscribe(({ client, user, isLocked }, previous) => {
      // The lock cannot cover a share sheet that is still open, so that sheet loses its file.
      if (isLocked && !previous.isLocked) gateways.files.exports.erase();
      if (user !== previous.user) saveChanges();
      if (client === previous.client) return;
      if (client) handleSessionStart();
      else handleSessionEnd();
    }),
    preferences.store.subscribe(({ language }, previous) => {
      if (language !== previous.language) runInBackground(account.syncUser());
    }),
  ];
  runInBackground(gateways.display.protectAppSwitcher());
  connectToServer();

  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    liveUpdates.disconnect();
    sessionStore.getState().client?.close();
  };
}
