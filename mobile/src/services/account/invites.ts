import type { AxiosInstance } from 'axios';

import type { Schema } from '@kiem/common/api';

import { extractTokens } from '../../api/auth';
import * as invitesApi from '../../api/invites';
import type { PreferencesStore } from '../../store/preferencesStore';
import type { SessionStore } from '../../store/sessionStore';
import type { SyncService } from '../care/sync';
import type { SessionService } from './session';

const INVITE_URL_PATTERN = /[/:]invite\/?(?:\?[^#]*)?#([\w-]+)$/;

/** Returns the code of `kiem://invite#CODE` or `https://host/invite?lang=nl#CODE`. */
export function parseInviteCode(url: string): string | null {
  return INVITE_URL_PATTERN.exec(url)?.[1] ?? null;
}

interface Dependencies {
  httpClient: AxiosInstance;
  sessionStore: SessionStore;
  preferencesStore: PreferencesStore;
  session: SessionService;
  sync: SyncService;
}

export function createInviteActions(dependencies: Dependencies) {
  const { httpClient, sessionStore, preferencesStore, session, sync } = dependencies;
  const getLanguage = () => preferencesStore.getState().language;

  function setPendingInviteCode(pendingInviteCode: string | null): void {
    sessionStore.setState({ pendingInviteCode });
  }

  async function acceptInvite(answers: Omit<Schema<'AcceptInviteRequest'>, 'language'>) {
    const client = sessionStore.getState().client?.httpClient ?? httpClient;
    const response = await invitesApi.acceptInvite(client, { ...answers, language: getLanguage() });
    setPendingInviteCode(null);
    const tokens = extractTokens(response);
    if (tokens) await session.startSession(tokens);
    await sync.openNewDossier(response.dossierId);
  }

  return {
    acceptInvite,
    setPendingInviteCode,
    previewInvite: (code: string) => invitesApi.previewInvite(httpClient, code),
    verifyInviteEmail: (code: string, email: string) =>
      invitesApi.verifyInviteEmail(httpClient, { code, email, language: getLanguage() }),
  };
}

export type InviteActions = ReturnType<typeof createInviteActions>;
