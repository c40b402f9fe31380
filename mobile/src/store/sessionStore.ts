import { createStore, type StoreApi } from 'zustand';

import type { User } from '../api/account';
import type { SessionClient } from '../api/sessionClient';
import type { PushPermission } from '../gateways/network';

export type SessionEndReason = 'expired' | 'account_deleted';

export interface SessionState {
  /** Null while signed out. */
  client: SessionClient | null;
  user: User | null;
  endReason: SessionEndReason | null;
  isLocked: boolean;
  pendingInviteCode: string | null;
  /** Null until the OS has answered. */
  pushPermission: PushPermission | null;
}

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(): SessionStore {
  return createStore<SessionState>(() => ({
    client: null,
    user: null,
    endReason: null,
    isLocked: false,
    pendingInviteCode: null,
    pushPermission: null,
  }));
}
