import { UPLOAD_MAX_BYTES } from '@kiem/common/limits';
import { getErrorCode, type ErrorCode } from '@/api/errors';
import type { UploadRequest } from '@/api/uploads';

export const MAX_CONCURRENT_UPLOADS = 3;

type UploadState =
  | { status: 'queued' | 'done' }
  | { status: 'uploading'; progress: number; controller: AbortController }
  | { status: 'failed'; errorCode: ErrorCode };

export interface Upload {
  id: string;
  file: File;
  state: UploadState;
}

export type UploadQueue = ReturnType<typeof createUploadQueue>;

export function isInProgress({ state }: Upload): boolean {
  return state.status === 'queued' || state.status === 'uploading';
}

function getInitialState(file: File): UploadState {
  return file.size > UPLOAD_MAX_BYTES
    ? { status: 'failed', errorCode: 'file_too_large' }
    : { status: 'queued' };
}

/** Returns a store that sends each added file with `sendFile`. A failure affects only its own file. */
export function createUploadQueue(sendFile: (request: UploadRequest) => Promise<void>) {
  let uploads: Upload[] = [];
  const listeners = new Set<() => void>();

  function setUploads(nextUploads: Upload[]): void {
    uploads = nextUploads;
    listeners.forEach((listener) => listener());

    const activeCount = uploads.filter(({ state }) => state.status === 'uploading').length;
    const nextUpload = uploads.find(({ state }) => state.status === 'queued');
    if (nextUpload && activeCount < MAX_CONCURRENT_UPLOADS) void sendUpload(nextUpload);
  }

  function setState(id: string, state: UploadState): void {
    setUploads(uploads.map((upload) => (upload.id === id ? { ...upload, state } : upload)));
  }

  async function sendUpload({ id, file }: Upload): Promise<void> {
    const controller = new AbortController();
    let isSettled = false;
    // A server can refuse a file before its body is sent, so progress can follow the response.
    function onProgress(progress: number): void {
      if (!isSettled) setState(id, { status: 'uploading', progress, controller });
    }

    const response = sendFile({ id, file, signal: controller.signal, onProgress });
    onProgress(0);
    const finalState = await response.then<UploadState, UploadState>(
      () => ({ status: 'done' }),
      (error: unknown) => ({ status: 'failed', errorCode: getErrorCode(error) }),
    );
    isSettled = true;
    setState(id, finalState);
  }

  return {
    getUploads: () => uploads,
    subscribe: (listener: () => void) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    addFiles: (files: File[]) =>
      setUploads([
        ...uploads,
        ...files.map((file) => ({ id: crypto.randomUUID(), file, state: getInitialState(file) })),
      ]),
    retryUpload: ({ id, file }: Upload) => setState(id, getInitialState(file)),
    /** Also aborts their requests. */
    removeUploads: (removedUploads: Upload[]) => {
      for (const { state } of removedUploads) {
        if (state.status === 'uploading') state.controller.abort();
      }
      setUploads(uploads.filter((upload) => !removedUploads.some(({ id }) => id === upload.id)));
    },
  };
}
