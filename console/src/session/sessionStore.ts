import type { Schema } from '@kiem/common/api';
import { useSyncExternalStore } from 'react';
import { hasUnsavedChanges } from './unsavedChanges';

export type User = Schema<'Me'>;
export type SessionEndReason = 'expired' | 'idle' | 'account_deleted';

/** `locked`: the session ended while a form had unsaved input, which waits for the same user. */
export type Session =
  | { status: 'signed_out'; reason?: SessionEndReason }
  | { status: 'active'; user: User }
  | { status: 'locked'; user: User; reason: SessionEndReason };

let session: Session = { status: 'signed_out' };
let accessToken: string | null = null;
let waitingRequests: (() => void)[] = [];
const listeners = new Set<() => void>();

export function subscribeToSession(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function getSession(): Session {
  return session;
}

export function setSession(nextSession: Session): void {
  session = nextSession;
  if (session.status !== 'active') accessToken = null;
  if (session.status === 'active') waitingRequests.forEach((resume) => resume());
  if (session.status !== 'locked') waitingRequests = [];
  listeners.forEach((listener) => listener());
}

export function getAccessToken(): string | null {
  return accessToken;
}

export function setAccessToken(token: string): void {
  accessToken = token;
}

export function endSession(reason: SessionEndReason): void {
  if (session.status !== 'active') return;
  setSession(
    hasUnsavedChanges()
      ? { status: 'locked', user: session.user, reason }
      : { status: 'signed_out', reason },
  );
}

/**
 * Resolves at once, or when a locked session is unlocked. After a sign-out it never resolves, so
 * that one user's request cannot run with the next user's token.
 */
export function waitForActiveSession(): Promise<void> {
  return new Promise((resolve) => {
    if (session.status === 'active') resolve();
    if (session.status === 'locked') waitingRequests.push(resolve);
  });
}

export function useSession(): Session {
  return useSyncExternalStore(subscribeToSession, getSession);
}
