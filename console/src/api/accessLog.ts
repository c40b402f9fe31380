import type { Schema } from '@kiem/common/api';
import type { CalendarDate } from '@kiem/common/dates';
import { infiniteQueryOptions, type QueryKey } from '@tanstack/react-query';
import { api, getBody } from './client';
import { DOWNLOAD_OPTIONS, saveBlob } from './downloads';
import {
  DOSSIER_PATH,
  getDossierIds,
  getPracticeIds,
  PRACTICE_PATH,
  type DossierKey,
} from './paths';
import { createApiQuery } from './queryClient';

const ACCESS_LOG_PATH = `${PRACTICE_PATH}/access-log` as const;

export type AccessLogQuery = ReturnType<typeof createAccessLogQuery>;

export interface AccessLogFilters {
  actorId?: string;
  dossierId?: string;
  from?: CalendarDate;
  to?: CalendarDate;
}

function createAccessLogQuery(
  queryKey: QueryKey,
  requestPage: (
    cursor: string | undefined,
    signal: AbortSignal,
  ) => Promise<{ data?: Schema<'AuditPage'> }>,
) {
  return infiniteQueryOptions({
    queryKey,
    queryFn: ({ pageParam, signal }) => getBody(requestPage(pageParam || undefined, signal)),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    // Reading the log adds an entry to it, so it reloads only for a new visit or after a write.
    staleTime: Infinity,
    gcTime: 0,
  });
}

export function getPracticeAccessLogQuery(practiceId: string, filters: AccessLogFilters) {
  const path = getPracticeIds(practiceId);
  return createAccessLogQuery(['accessLog', path, filters], (cursor, signal) =>
    api.GET(ACCESS_LOG_PATH, { params: { path, query: { ...filters, cursor } }, signal }),
  );
}

export function getDossierAccessLogQuery(key: DossierKey) {
  const path = getDossierIds(key);
  return createAccessLogQuery(['dossierAccessLog', path], (cursor, signal) =>
    api.GET(`${DOSSIER_PATH}/access-log`, { params: { path, query: { cursor } }, signal }),
  );
}

export function getAccessLogActorsQuery(practiceId: string) {
  const params = { path: getPracticeIds(practiceId) };
  return createApiQuery(['accessLogActors', params], (signal) =>
    api.GET(`${ACCESS_LOG_PATH}/actors`, { params, signal }),
  );
}

export async function exportAccessLog(
  practiceId: string,
  filters: AccessLogFilters,
  fileName: string,
) {
  const params = { path: getPracticeIds(practiceId), query: filters };
  const result = api.GET(`${ACCESS_LOG_PATH}/export`, { params, ...DOWNLOAD_OPTIONS });
  saveBlob(await getBody(result), fileName);
}

export async function exportDossier(key: DossierKey, fileName: string) {
  const params = { path: getDossierIds(key) };
  const result = api.GET(`${DOSSIER_PATH}/export`, { params, ...DOWNLOAD_OPTIONS });
  saveBlob(await getBody(result), fileName);
}
