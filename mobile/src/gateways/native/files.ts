import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import {
  DownloadError,
  type DownloadRequest,
  type FileDirectory,
  type FilesGateway,
} from '../storage';

export const DOWNLOAD_IDLE_TIMEOUT_MS = 15_000;

/** expo-file-system gives the status only in its message, with a colon on Android. */
function toDownloadError(error: unknown): DownloadError {
  const status = /response has status:? (\d{3})/.exec(String(error))?.[1];
  return new DownloadError(status ? Number(status) : null);
}

/** Downloads to `file`, and aborts when no data arrives for DOWNLOAD_IDLE_TIMEOUT_MS. */
async function downloadTo(file: File, { url, headers, signal }: DownloadRequest): Promise<void> {
  const idleController = new AbortController();
  let idleTimer: ReturnType<typeof setTimeout> | undefined;

  function restartIdleTimer(): void {
    clearTimeout(idleTimer);
    idleTimer = setTimeout(() => idleController.abort(), DOWNLOAD_IDLE_TIMEOUT_MS);
  }

  restartIdleTimer();
  try {
    await File.downloadFileAsync(url, file, {
      headers,
      signal: AbortSignal.any([signal, idleController.signal]),
      onProgress: restartIdleTimer,
    });
  } catch (error) {
    throw toDownloadError(error);
  } finally {
    clearTimeout(idleTimer);
  }
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

function createFileDirectory(name: string): FileDirectory {
  const directory = new Directory(Paths.cache, name);
  // Android writes a download in place, so only a complete one is moved out of this directory.
  const partialDirectory = new Directory(directory, 'partial');
  const createDirectories = () =>
    partialDirectory.create({ intermediates: true, idempotent: true });
  deleteIfPresent(partialDirectory);

  return {
    listFiles: () =>
      (directory.exists ? directory.list() : [])
        .filter((entry) => entry instanceof File)
        .map((file) => ({ fileName: file.name, uri: file.uri })),

    async downloadFile(request) {
      createDirectories();
      const partialFile = new File(partialDirectory, randomUUID());
      const file = new File(directory, request.fileName);
      try {
        await downloadTo(partialFile, request);
      } catch (error) {
        deleteIfPresent(partialFile);
        throw error;
      }
      await partialFile.move(file, { overwrite: true });
      return file.uri;
    },

    async copyFile(sourceUri, fileName) {
      createDirectories();
      const file = new File(directory, fileName);
      await new File(sourceUri).copy(file, { overwrite: true });
      return file.uri;
    },

    deleteFile: (fileName) => deleteIfPresent(new File(directory, fileName)),
    erase: () => deleteIfPresent(directory),
  };
}

export function createFilesGateway(): FilesGateway {
  return { media: createFileDirectory('media'), exports: createFileDirectory('exports') };
}
