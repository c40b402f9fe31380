import { queryOptions } from '@tanstack/react-query';
import { api, getBody } from './client';
import { saveUrl } from './downloads';
import {
  DOSSIER_PATH,
  getDossierIds,
  getPracticeIds,
  PRACTICE_PATH,
  type DossierKey,
} from './paths';
import { createApiQuery } from './queryClient';

const MEDIA_LINK_PATH = `${PRACTICE_PATH}/media/{key}/url` as const;
const DELETED_ITEMS_PATH = `${DOSSIER_PATH}/deleted-items` as const;

/** Links expire, so each mount asks for its own; a new link while mounted would reload the file. */
export function getMediaLinkQuery(practiceId: string, mediaKey: string) {
  const params = { path: { ...getPracticeIds(practiceId), key: mediaKey } };
  return queryOptions({
    ...createApiQuery(['mediaLink', params], (signal) =>
      api.GET(MEDIA_LINK_PATH, { params, signal }),
    ),
    staleTime: 'static',
    gcTime: 0,
  });
}

export async function downloadMedia(practiceId: string, mediaKey: string): Promise<void> {
  const path = { ...getPracticeIds(practiceId), key: mediaKey };
  const link = await getBody(
    api.GET(MEDIA_LINK_PATH, { params: { path, query: { download: true } } }),
  );
  saveUrl(link.url, '');
}

export function getDeletedItemsQuery(key: DossierKey) {
  const params = { path: getDossierIds(key) };
  return createApiQuery(['deletedItems', params], (signal) =>
    api.GET(DELETED_ITEMS_PATH, { params, signal }),
  );
}

export async function purgeDeletedItem(key: DossierKey, itemId: string): Promise<void> {
  const path = { ...getDossierIds(key), item_id: itemId };
  await api.DELETE(`${DELETED_ITEMS_PATH}/{item_id}`, { params: { path } });
}
