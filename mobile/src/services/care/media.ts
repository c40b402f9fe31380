import { ApiError, type ApiErrorCode } from '../../api/ApiError';
import { fetchMediaLink } from '../../api/dossiers';
import type { SessionClient } from '../../api/sessionClient';
import { DownloadError, type FilesGateway } from '../../gateways/storage';
import type { CareState, CareStore } from '../../store/careStore';
import type { SessionStore } from '../../store/sessionStore';
import { getSessionClient } from '../account/session';
import { createMediaFileName, getMediaKey, type MediaKind } from './fileNames';

const DOWNLOAD_ERROR_CODES = new Map<number | null, ApiErrorCode>([
  [null, 'offline'],
  [401, 'unauthenticated'],
  [404, 'not_found'],
  [429, 'rate_limited'],
]);

/** Throws a DownloadError as the ApiError that screens translate, and any other as it is. */
export function rethrowAsApiError(error: unknown): never {
  if (!(error instanceof DownloadError)) throw error;
  const { status } = error;
  throw new ApiError(DOWNLOAD_ERROR_CODES.get(status) ?? 'service_unavailable', { status });
}

function listSharedKeys({ contents }: CareState): string[] {
  return Object.values(contents).flatMap(({ scans, documents }) => [
    ...documents.items.map(({ storageKey }) => storageKey),
    ...scans.items.flatMap(({ images }) =>
      images.flatMap(({ storageKey, thumbnailKey }) => [storageKey, thumbnailKey]),
    ),
  ]);
}

/** Returns an id for each item and file that an export can contain. */
function listSharedIds(state: CareState): string[] {
  const itemIds = Object.values(state.contents).flatMap(({ appointments, scans }) =>
    [...appointments.items, ...scans.items].map(({ id }) => id),
  );
  return [...state.dossiers.map(({ id }) => id), ...itemIds, ...listSharedKeys(state)];
}

export function createMediaService(
  files: FilesGateway,
  sessionStore: SessionStore,
  store: CareStore,
) {
  const pendingDownloads = new Map<string, Promise<string>>();
  let previousSharedIds: string[] = [];

  /** A copy for the share sheet, or a dossier's ZIP, may contain whatever has been unshared. */
  function evictOutdatedExports(): void {
    const sharedIds = new Set(listSharedIds(store.getState()));
    if (previousSharedIds.some((id) => !sharedIds.has(id))) files.exports.erase();
    previousSharedIds = [...sharedIds];
  }

  /** Deletes the files that are no longer shared, and records the ones that remain. */
  function evictUnsharedFiles(): void {
    const sharedKeys = new Set(listSharedKeys(store.getState()));
    const mediaUris: Record<string, string> = {};
    for (const { fileName, uri } of files.media.listFiles()) {
      const key = getMediaKey(fileName);
      if (sharedKeys.has(key)) mediaUris[key] = uri;
      else files.media.deleteFile(fileName);
    }
    evictOutdatedExports();
    store.setState({ mediaUris });
  }

  async function downloadWithNewLink(client: SessionClient, key: string, fileName: string) {
    const { url } = await fetchMediaLink(client, key);
    return files.media.downloadFile({ url, fileName, signal: client.signal });
  }

  async function downloadMedia(key: string, kind: MediaKind): Promise<string> {
    const client = getSessionClient(sessionStore);
    const fileName = createMediaFileName(key, kind);
    const uri = await downloadWithNewLink(client, key, fileName)
      .catch((error: unknown) => {
        const isLinkExpired = error instanceof DownloadError && error.status === 403;
        if (!isLinkExpired) throw error;
        return downloadWithNewLink(client, key, fileName);
      })
      .catch(rethrowAsApiError);
    if (!listSharedKeys(store.getState()).includes(key)) {
      // It was unshared, or the session ended, during the download.
      files.media.deleteFile(fileName);
      throw new ApiError('not_found');
    }
    store.setState(({ mediaUris }) => ({ mediaUris: { ...mediaUris, [key]: uri } }));
    return uri;
  }

  /** Returns the local URI of the file under `key`, and downloads it when the phone lacks it. */
  async function loadMedia(key: string, kind: MediaKind): Promise<string> {
    const cachedUri = store.getState().mediaUris[key];
    if (cachedUri) return cachedUri;
    const download =
      pendingDownloads.get(key) ??
      downloadMedia(key, kind).finally(() => pendingDownloads.delete(key));
    pendingDownloads.set(key, download);
    return download;
  }

  return {
    loadMedia,
    evictUnsharedFiles,

    /** The pregnancy card is needed in a hospital, where there may be no signal. */
    async prefetchPregnancyCards(): Promise<void> {
      const cards = Object.values(store.getState().contents)
        .flatMap(({ documents }) => documents.items)
        .filter(({ kind }) => kind === 'pregnancy_card');
      await Promise.all(cards.map(({ storageKey }) => loadMedia(storageKey, 'pdf')));
    },
  };
}

export type MediaService = ReturnType<typeof createMediaService>;
