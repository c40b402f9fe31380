import type { Schema } from '@kiem/common/api';

import { getInstantFromNow } from './factories';
import { ErrorReply, requireSession, type ApiRequest, type ApiState, type Routes } from './state';

const ACCESS_PAGE_SIZE = 20;

function encodeText(text: string): Uint8Array {
  return Uint8Array.from(text, (character) => character.charCodeAt(0));
}

export function createCareRoutes(state: ApiState, apiUrl: string): Routes {
  function listRecords(request: ApiRequest) {
    const { user } = requireSession(request).account;
    return [...state.dossiers.values()].filter(
      ({ userId, isVisible }) => userId === user.id && isVisible,
    );
  }

  function findRecord(request: ApiRequest, dossierId: string) {
    const record = listRecords(request).find(({ dossier }) => dossier.id === dossierId);
    if (!record) throw new ErrorReply(404, 'not_found');
    return record;
  }

  return {
    'GET /dossiers': (request) =>
      listRecords(request).map(({ dossier, revision }) => ({ ...dossier, cursor: `${revision}` })),
    'GET /dossiers/([^/]+)/(appointments|scans|documents)': (request, dossierId, listName) => {
      const record = findRecord(request, dossierId);
      const entries = [...record.items.values()].filter((entry) => entry.listName === listName);
      const since = Number(request.input.since ?? 0);
      return {
        items: entries.filter(({ revision }) => revision > since).map(({ item }) => item),
        ids: entries.map(({ item }) => item.id),
        cursor: `${record.revision}`,
      };
    },
    'GET /dossiers/([^/]+)/access-log': (request, dossierId): Schema<'ClientAccessPage'> => {
      const { accessEntries } = findRecord(request, dossierId);
      const start = Number(request.input.cursor ?? 0);
      const end = start + ACCESS_PAGE_SIZE;
      const nextCursor = end < accessEntries.length ? `${end}` : null;
      return { items: accessEntries.slice(start, end), nextCursor };
    },
    'GET /dossiers/([^/]+)/export': (request, dossierId) =>
      encodeText(findRecord(request, dossierId).dossier.id),
    'GET /media/([^/]+)/url': (request, key): Schema<'MediaLink'> => {
      requireSession(request);
      return { url: `${apiUrl}/files/${key}`, expiresAt: getInstantFromNow(1) };
    },
    // A file's content is its key, so that a test can tell which file was shared.
    'GET /files/([^/]+)': (_request, key) => encodeText(key),
  };
}
