import type { Schema } from '@kiem/common/api';
import { queryOptions } from '@tanstack/react-query';
import { api } from './client';
import { saveUrl } from './downloads';
import { getDossierPath, getPracticePath, type DossierKey } from './paths';
import { createApiQuery } from './queryClient';

const UPLOAD_TIMEOUT_MS = 10 * 60_000;

export interface UploadRequest {
  /** The same for every attempt, so that a retry cannot store the file twice. */
  id: string;
  file: File;
  signal: AbortSignal;
  /** Receives the fraction that is sent, from 0 to 1. */
  onProgress: (progress: number) => void;
}

export async function uploadFile(
  path: string,
  { id, file, signal, onProgress }: UploadRequest,
  fields?: Record<string, string>,
): Promise<void> {
  await api.postForm(
    path,
    { id, ...fields, file },
    {
      signal,
      timeout: UPLOAD_TIMEOUT_MS,
      onUploadProgress: (event) => onProgress(event.progress ?? 0),
    },
  );
}

function getMediaLinkPath(practiceId: string, mediaKey: string): string {
  return `${getPracticePath(practiceId)}/media/${mediaKey}/url`;
}

/** Links expire, so each mount asks for its own; a new link while mounted would reload the file. */
export function getMediaLinkQuery(practiceId: string, mediaKey: string) {
  return queryOptions({
    ...createApiQuery<Schema<'MediaLink'>>(getMediaLinkPath(practiceId, mediaKey)),
    staleTime: 'static',
    gcTime: 0,
  });
}

export async function downloadMedia(practiceId: string, mediaKey: string): Promise<void> {
  const response = await api.get<Schema<'MediaLink'>>(getMediaLinkPath(practiceId, mediaKey), {
    params: { download: true },
  });
  saveUrl(response.data.url, '');
}

export function getDeletedItemsQuery(key: DossierKey) {
  return createApiQuery<Schema<'DeletedItem'>[]>(`${getDossierPath(key)}/deleted-items`);
}

export async function purgeDeletedItem(key: DossierKey, itemId: string): Promise<void> {
  await api.delete(`${getDossierPath(key)}/deleted-items/${itemId}`);
}
