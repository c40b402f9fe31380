import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';

import type { Schema } from '@kiem/common/api';

import type { Dossier, ItemsByList, ListName } from '../../src/api/dossiers';
import type { SocketHandlers } from '../../src/gateways/network';
import type { Backend } from '../fakes/network';
import { createAccountRoutes, createAuthRoutes, createInviteRoutes } from './accountRoutes';
import { createCareRoutes } from './careRoutes';
import { buildAppointment, buildDocument, buildDossier, buildScanStudy } from './factories';
import {
  createAccount,
  createSession,
  createTokens,
  ErrorReply,
  type Account,
  type ApiRequest,
  type ApiState,
  type DossierRecord,
  type Invite,
} from './state';

const API_URL = 'https://api.kiem.example';
export const PASSWORD = 'a long test password';

/** Runs before a request's route. It may wait, or throw an ErrorReply or an AxiosError. */
type Interceptor = (request: ApiRequest) => void | Promise<void>;

/** Returns the client routes of the API, kept in memory, with the controls that staff would have. */
export function createMemoryApi() {
  const state: ApiState = {
    accounts: new Set(),
    sessions: new Set(),
    dossiers: new Map(),
    invites: new Map(),
  };
  const routes = Object.entries({
    ...createAuthRoutes(state),
    ...createInviteRoutes(state),
    ...createAccountRoutes(state),
    ...createCareRoutes(state, API_URL),
  });
  const requests: ApiRequest[] = [];
  const interceptors = new Set<{ prefix: string; intercept: Interceptor }>();
  const sockets = new Set<SocketHandlers>();

  function parseRequest(config: InternalAxiosRequestConfig<string | undefined>): ApiRequest {
    // JSON.parse and axios's `params` are untyped. The routes read only string fields of either.
    const body = JSON.parse(config.data ?? '{}') as ApiRequest['input'];
    const params = config.params as ApiRequest['input'];
    return {
      method: (config.method ?? 'get').toUpperCase(),
      path: (config.url ?? '').replace(API_URL, ''),
      input: { ...body, ...params },
      session: [...state.sessions].find(
        ({ accessToken }) => config.headers.Authorization === `Bearer ${accessToken}`,
      ),
    };
  }

  async function handleRequest(request: ApiRequest): Promise<unknown> {
    const requestLine = `${request.method} ${request.path}`;
    requests.push(request);
    for (const { prefix, intercept } of [...interceptors]) {
      if (requestLine.startsWith(prefix)) await intercept(request);
    }
    for (const [pattern, handleRoute] of routes) {
      const match = new RegExp(`^${pattern}$`).exec(requestLine);
      if (match) return handleRoute(request, ...match.slice(1));
    }
    throw new ErrorReply(404, 'not_found');
  }

  const httpAdapter: AxiosAdapter = async (config) => {
    const response = { config, headers: {}, statusText: '' };
    try {
      const body = await handleRequest(parseRequest(config));
      const data = body instanceof Uint8Array ? body.buffer : JSON.stringify(body);
      return { ...response, status: body === undefined ? 204 : 200, data };
    } catch (error) {
      if (!(error instanceof ErrorReply)) throw error;
      const { status, code, fields } = error;
      const headers = status === 429 ? { 'retry-after': '60' } : {};
      const data: Schema<'ErrorResponse'> = { code, detail: code, fields };
      const errorResponse = { ...response, status, headers, data };
      throw new AxiosError(code, AxiosError.ERR_BAD_RESPONSE, config, null, errorResponse);
    }
  };

  const backend: Backend = {
    apiUrl: API_URL,
    httpAdapter,
    openSocket(_url, handlers) {
      sockets.add(handlers);
      return { send: () => undefined, close: () => void sockets.delete(handlers) };
    },
  };

  function getRecord(dossierId: string): DossierRecord {
    const record = state.dossiers.get(dossierId);
    if (!record) throw new Error(`No dossier has the id ${dossierId}`);
    return record;
  }

  /** Shares `item`, or replaces the shared item that has its id. */
  function shareItem<Name extends ListName>(listName: Name, item: ItemsByList[Name]) {
    const record = getRecord(item.dossierId);
    record.items.set(item.id, { listName, item, revision: ++record.revision });
    return item;
  }

  /** Calls `intercept` for each request whose "METHOD /path" starts with `prefix`. */
  function interceptRequests(prefix: string, intercept: Interceptor): () => void {
    const interceptor = { prefix, intercept };
    interceptors.add(interceptor);
    return () => void interceptors.delete(interceptor);
  }

  return {
    backend,
    state,
    requests,
    getRecord,
    shareItem,
    interceptRequests,
    addAccount: (email = 'sanne@example.org') => createAccount(state, email, PASSWORD),
    createSession: (account: Account) => createSession(state, account),
    addDossier(account: Account | null, fields: Partial<Dossier> = {}): Dossier {
      const dossier = buildDossier(fields);
      state.dossiers.set(dossier.id, {
        dossier,
        userId: account?.user.id ?? null,
        isVisible: true,
        items: new Map(),
        revision: 0,
        accessEntries: [],
      });
      return dossier;
    },
    addInvite: (code: string, { id }: Dossier, fields: Partial<Invite> = {}) =>
      void state.invites.set(code, { dossierId: id, email: null, dateOfBirth: null, ...fields }),
    addAppointment: ({ id }: Dossier, fields: Partial<ItemsByList['appointments']> = {}) =>
      shareItem('appointments', buildAppointment(id, fields)),
    addScanStudy: ({ id }: Dossier, fields: Partial<ItemsByList['scans']> = {}) =>
      shareItem('scans', buildScanStudy(id, fields)),
    addDocument: ({ id }: Dossier, fields: Partial<ItemsByList['documents']> = {}) =>
      shareItem('documents', buildDocument(id, fields)),
    unshareItem({ id, dossierId }: ItemsByList[ListName]): void {
      getRecord(dossierId).items.delete(id);
      getRecord(dossierId).revision++;
    },
    hideDossier: ({ id }: Dossier) => void (getRecord(id).isVisible = false),
    expireAccessTokens: () =>
      state.sessions.forEach((session) => (session.accessToken = createTokens().accessToken)),
    revokeSessions: () => state.sessions.clear(),
    sendSyncEvent: () => sockets.forEach((socket) => socket.onMessage('{"type":"sync"}')),
    /** Refuses the matching requests until the returned function is called. */
    failRequests: (prefix: string, ...reply: ConstructorParameters<typeof ErrorReply>) =>
      interceptRequests(prefix, () => {
        throw new ErrorReply(...reply);
      }),
  };
}

export type MemoryApi = ReturnType<typeof createMemoryApi>;
