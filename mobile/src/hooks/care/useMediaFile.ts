import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { isConnectionError } from '../../api/ApiError';
import { reportUnexpectedError } from '../../services/backgroundTasks';
import type { MediaKind } from '../../services/care/fileNames';
import { useServices } from '../useServices';

export interface MediaFile {
  status: 'loading' | 'ready' | 'offline' | 'error';
  uri: string | null;
  retry: () => void;
}

interface Failure {
  attemptId: string;
  status: 'offline' | 'error';
}

/** Returns the local file under `key`. A failed download repeats after each successful sync. */
export function useMediaFile(key: string, kind: MediaKind): MediaFile {
  const { careStore, media } = useServices();
  const uri = useStore(careStore, (state) => state.mediaUris[key] ?? null);
  const lastUpdatedAt = useStore(careStore, (state) => (uri ? null : state.lastUpdatedAt));
  const [retryCount, setRetryCount] = useState(0);
  const [failure, setFailure] = useState<Failure | null>(null);
  const attemptId = `${key}:${lastUpdatedAt}:${retryCount}`;

  useEffect(() => {
    if (uri) return;
    media.loadMedia(key, kind).catch((error: unknown) => {
      reportUnexpectedError(error);
      setFailure({ attemptId, status: isConnectionError(error) ? 'offline' : 'error' });
    });
  }, [media, key, kind, uri, attemptId]);

  const pendingStatus = failure?.attemptId === attemptId ? failure.status : 'loading';
  return {
    status: uri ? 'ready' : pendingStatus,
    uri,
    retry: () => setRetryCount((count) => count + 1),
  };
}
