import type { Schema } from '@kiem/common/api';
import type { CalendarDate } from '@kiem/common/dates';
import { infiniteQueryOptions } from '@tanstack/react-query';
import { api } from './client';
import { downloadFile } from './downloads';
import { getDossierPath, getPracticePath, type DossierKey } from './paths';
import { createApiQuery } from './queryClient';

export type AccessLogQuery = ReturnType<typeof createAccessLogQuery>;

export interface AccessLogFilters {
  actorId?: string;
  dossierId?: string;
  from?: CalendarDate;
  to?: CalendarDate;
}

function createAccessLogQuery(path: string, filters?: AccessLogFilters) {
  return infiniteQueryOptions({
    queryKey: [path, filters],
    queryFn: async ({ pageParam, signal }) => {
      const params = { ...filters, cursor: pageParam || undefined };
      return (await api.get<Schema<'AuditPage'>>(path, { params, signal })).data;
    },
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    // Reading the log adds an entry to it, so it reloads only for a new visit or after a write.
    staleTime: Infinity,
    gcTime: 0,
  });
}

export function getPracticeAccessLogQuery(practiceId: string, filters: AccessLogFilters) {
  return createAccessLogQuery(`${getPracticePath(practiceId)}/access-log`, filters);
}

export function getDossierAccessLogQuery(key: DossierKey) {
  return createAccessLogQuery(`${getDossierPath(key)}/access-log`);
}

export function getAccessLogActorsQuery(practiceId: string) {
  return createApiQuery<Schema<'AuditActor'>[]>(`${getPracticePath(practiceId)}/access-log/actors`);
}

export function exportAccessLog(practiceId: string, filters: AccessLogFilters, fileName: string) {
  return downloadFile(`${getPracticePath(practiceId)}/access-log/export`, fileName, filters);
}

export function exportDossier(key: DossierKey, fileName: string) {
  return downloadFile(`${getDossierPath(key)}/export`, fileName);
}
