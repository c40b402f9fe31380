import * as accountApi from '../../api/account';
import type { SessionClient } from '../../api/sessionClient';
import type { PreferencesStore } from '../../store/preferencesStore';
import type { SessionStore } from '../../store/sessionStore';
import { coalesceRuns } from '../backgroundTasks';
import { getSessionClient, type SessionService } from './session';

export function createAccountService(
  store: SessionStore,
  preferencesStore: PreferencesStore,
  session: SessionService,
) {
  const getClient = () => getSessionClient(store);
  let clientWithFetchedUser: SessionClient | null = null;

  async function updateUser(changes: accountApi.UserChanges): Promise<void> {
    store.setState({ user: await accountApi.updateUser(getClient(), changes) });
  }

  /** Fetches the user once per launch and session, and sends a language that the server lacks. */
  const syncUser = coalesceRuns(async () => {
    const client = getClient();
    if (client !== clientWithFetchedUser) {
      store.setState({ user: await accountApi.fetchUser(client) });
      clientWithFetchedUser = client;
    }
    const { language } = preferencesStore.getState();
    if (store.getState().user?.language !== language) await updateUser({ language });
  });

  const actions = {
    changePassword: (currentPassword: string, newPassword: string) =>
      accountApi.changePassword(getClient(), currentPassword, newPassword),
    requestContactChange: (change: accountApi.ContactChange) =>
      accountApi.requestContactChange(getClient(), change),
    confirmContactChange: async (code: string) => {
      store.setState({ user: await accountApi.confirmContactChange(getClient(), code) });
    },
    sendFeedback: (kind: accountApi.FeedbackKind, body: string) =>
      accountApi.sendFeedback(getClient(), kind, body),
    deleteAccount: async () => {
      await accountApi.deleteUser(getClient());
      await session.endSession('account_deleted');
    },
    signOut: () => session.signOut(),
  };

  return { actions, updateUser, syncUser };
}

export type AccountService = ReturnType<typeof createAccountService>;
export type AccountActions = AccountService['actions'];
