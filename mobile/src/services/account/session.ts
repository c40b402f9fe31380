import { ApiError } from '../../api/ApiError';
import { logOut, type Tokens } from '../../api/auth';
import { createHttpClient } from '../../api/httpClient';
import { createSessionClient, type SessionClient } from '../../api/sessionClient';
import type { Gateways } from '../../gateways/Gateways';
import type { SessionEndReason, SessionStore } from '../../store/sessionStore';
import { coalesceRuns, reportUnexpectedError, runInBackground } from '../backgroundTasks';
import { createSecureJson } from '../secureJson';

interface SessionHandlers {
  /** Removes everything on the phone that belongs to a user. */
  eraseUserData(): Promise<void>;
  /** Loads what the phone kept of the session that is being restored. */
  restoreUserData(): Promise<void>;
}

export function getSessionClient(store: SessionStore): SessionClient {
  const { client } = store.getState();
  if (!client) throw new ApiError('unauthenticated');
  return client;
}

export function createSessionService(
  { network, secureStore }: Gateways,
  store: SessionStore,
  handlers: SessionHandlers,
) {
  const savedTokens = createSecureJson<Tokens>(secureStore, 'tokens');
  const pendingSignOuts = createSecureJson<string[]>(secureStore, 'pendingSignOuts');
  const httpClient = createHttpClient(network);
  const loadPendingSignOuts = async () => (await pendingSignOuts.load()) ?? [];

  function openClient(tokens: Tokens): void {
    const client = createSessionClient(network, tokens, {
      saveTokens: (nextTokens) => savedTokens.save(nextTokens),
      onExpire: () => runInBackground(endSession('expired')),
    });
    store.setState({ client, endReason: null });
  }

  async function endSession(endReason: SessionEndReason | null): Promise<void> {
    store.getState().client?.close();
    store.setState({ client: null, user: null, isLocked: false, endReason });
    await Promise.all([savedTokens.delete(), handlers.eraseUserData()]);
  }

  /** Ends the server's side of each session that was signed out on this phone. */
  const sendPendingSignOuts = coalesceRuns(async () => {
    for (const refreshToken of await loadPendingSignOuts()) {
      await logOut(httpClient, refreshToken);
      const remainingTokens = await loadPendingSignOuts();
      await pendingSignOuts.save(remainingTokens.filter((token) => token !== refreshToken));
    }
  });

  return {
    endSession,
    sendPendingSignOuts,

    async restoreSession(): Promise<void> {
      const tokens = await savedTokens.load();
      if (!tokens) {
        // Also completes an erasure that the end of the process interrupted.
        await handlers.eraseUserData();
        return;
      }
      // The first sync replaces whatever could not be restored.
      await handlers.restoreUserData().catch(reportUnexpectedError);
      openClient(tokens);
    },

    async startSession(tokens: Tokens): Promise<void> {
      // In case the previous user's erasure failed.
      await handlers.eraseUserData();
      await savedTokens.save(tokens);
      openClient(tokens);
    },

    async signOut(): Promise<void> {
      const refreshToken = store.getState().client?.getTokens().refreshToken;
      if (!refreshToken) return;
      store.setState({ pendingInviteCode: null });
      const queueSignOut = async () =>
        pendingSignOuts.save([...(await loadPendingSignOuts()), refreshToken]);
      await Promise.all([endSession(null), queueSignOut()]).catch(reportUnexpectedError);
      runInBackground(sendPendingSignOuts());
    },
  };
}

export type SessionService = ReturnType<typeof createSessionService>;
