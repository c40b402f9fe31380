import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { Schema } from '@kiem/common/api';

import { getErrorCode, type ApiErrorCode } from '../../api/ApiError';
import { fetchAccessPage } from '../../api/dossiers';
import { useServices } from '../useServices';
import { useActiveDossier } from './useActiveDossier';

interface AccessLogState {
  entries: Schema<'ClientAccessEntry'>[];
  nextCursor: string | null;
  error: ApiErrorCode | null;
  /** The page that is being fetched; the first page has no cursor. */
  request: { cursor: string | null } | null;
}

function createInitialState(): AccessLogState {
  return { entries: [], nextCursor: null, error: null, request: { cursor: null } };
}

/** Pages through who viewed the active dossier. The log is never cached. */
export function useAccessLog() {
  const client = useStore(useServices().sessionStore, (state) => state.client);
  const dossierId = useActiveDossier()?.id;
  const [{ entries, nextCursor, error, request }, setState] = useState(createInitialState);

  useEffect(() => {
    if (!client || !dossierId || !request) return;
    const finishRequest = (getChanges: (state: AccessLogState) => Partial<AccessLogState>) =>
      setState((state) =>
        state.request === request ? { ...state, ...getChanges(state), request: null } : state,
      );
    fetchAccessPage(client, dossierId, request.cursor).then(
      (page) =>
        finishRequest((state) => ({
          entries: [...state.entries, ...page.items],
          nextCursor: page.nextCursor,
        })),
      (cause: unknown) => finishRequest(() => ({ error: getErrorCode(cause) })),
    );
  }, [client, dossierId, request]);

  function loadMore(): void {
    setState((state) =>
      state.request || !state.nextCursor
        ? state
        : { ...state, error: null, request: { cursor: state.nextCursor } },
    );
  }

  return {
    entries,
    error,
    isLoading: request?.cursor === null,
    hasMore: nextCursor !== null,
    loadMore,
    reload: () => setState(createInitialState),
  };
}
