import { registerDevice } from '../../api/account';
import type { SessionClient } from '../../api/sessionClient';
import type { PushGateway } from '../../gateways/network';
import type { SessionStore } from '../../store/sessionStore';
import { coalesceRuns, runInBackground } from '../backgroundTasks';
import type { PreferencesService } from '../device/preferences';
import type { AccountService } from './account';

export function createPushService(
  push: PushGateway,
  store: SessionStore,
  account: AccountService,
  preferences: PreferencesService,
) {
  let registeredClient: SessionClient | null = null;

  /** Reads the permission and, when granted, sends the token once per launch and session. */
  const syncRegistration = coalesceRuns(async () => {
    const pushPermission = await push.getPermission();
    store.setState({ pushPermission });
    const { client } = store.getState();
    if (!client || client === registeredClient || pushPermission !== 'granted') return;
    const device = await push.register();
    if (!device) return;
    await registerDevice(client, device);
    registeredClient = client;
  });

  function dismissExplanation(): void {
    runInBackground(preferences.updatePreferences({ isPushExplanationDismissed: true }));
  }

  const actions = {
    dismissExplanation,
    enablePush: async () => {
      store.setState({ pushPermission: await push.requestPermission() });
      // After one refusal Android can still ask, but the app does not suggest it again.
      dismissExplanation();
      runInBackground(syncRegistration());
      if (!store.getState().user?.pushEnabled) await account.updateUser({ pushEnabled: true });
    },
    disablePush: () => account.updateUser({ pushEnabled: false }),
  };

  return { actions, syncRegistration };
}
