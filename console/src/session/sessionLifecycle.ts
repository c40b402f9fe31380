import { fetchUser, logOut } from '@/api/auth';
import { api, getBody, isUnauthenticated, requestAccessToken } from '@/api/client';
import { ApiError } from '@/api/errors';
import { queryClient } from '@/api/queryClient';
import { clearActivity, isIdle, recordActivity } from './activity';
import {
  endSession,
  getSession,
  setAccessToken,
  setSession,
  subscribeToSession,
} from './sessionStore';
import { requestUnloadConfirmation } from './unsavedChanges';

// Tabs share the refresh cookie. Each announces the id of the user that it now belongs to, or null.
const cookieOwnerChannel = new BroadcastChannel('kiem-session');

cookieOwnerChannel.onmessage = ({ data: userId }: MessageEvent<string | null>) => {
  const session = getSession();
  if (session.status === 'active' && session.user.id !== userId) endSession('expired');
};

subscribeToSession(() => {
  if (getSession().status === 'signed_out') queryClient.clear();
});

// The effects of a locked page are unmounted, its own beforeunload listener among them.
window.addEventListener('beforeunload', (event) => {
  if (getSession().status === 'locked') requestUnloadConfirmation(event);
});

/** Call with the access token of a completed sign-in. */
export async function startSession(accessToken: string): Promise<void> {
  const user = await fetchUser(accessToken);
  const previousSession = getSession();
  if (previousSession.status !== 'signed_out' && previousSession.user.id !== user.id) {
    setSession({ status: 'signed_out' });
  }
  recordActivity();
  setAccessToken(accessToken);
  setSession({ status: 'active', user });
  cookieOwnerChannel.postMessage(user.id);
}

async function revokeRefreshCookie(): Promise<void> {
  clearActivity();
  cookieOwnerChannel.postMessage(null);
  try {
    await logOut();
  } catch (error) {
    // With no recorded activity, the next page load repeats the revocation instead of a refresh.
    if (!(error instanceof ApiError)) throw error;
  }
}

/** Resumes the session of the refresh cookie on page load. */
export async function restoreSession(): Promise<void> {
  if (isIdle()) return revokeRefreshCookie();
  try {
    await startSession(await requestAccessToken());
  } catch (error) {
    if (!isUnauthenticated(error)) throw error;
  }
}

/** Reloads the user after a change to the account or its memberships. */
export async function reloadUser(): Promise<void> {
  setSession({ status: 'active', user: await getBody(api.GET('/me')) });
}

export async function signOut(): Promise<void> {
  await revokeRefreshCookie();
  location.assign(import.meta.env.BASE_URL);
}

/** Drops the unsaved input that waits behind the sign-in page. */
export async function discardLockedSession(): Promise<void> {
  setSession({ status: 'signed_out' });
  await signOut();
}

export async function signOutIdleUser(): Promise<void> {
  endSession('idle');
  await revokeRefreshCookie();
}
