export const SECURE_STORE_KEYS = [
  'tokens',
  'pendingSignOuts',
  'cacheKey',
  'lastActivity',
  'preferences',
] as const;

export type SecureStoreKey = (typeof SECURE_STORE_KEYS)[number];

export interface SecureStoreGateway {
  /** Returns null for a value that is missing or can no longer be decrypted. */
  getItem(key: SecureStoreKey): Promise<string | null>;
  setItem(key: SecureStoreKey, value: string): Promise<void>;
  deleteItem(key: SecureStoreKey): Promise<void>;
}

/** Encrypted storage for the synced lists. Operations take effect in the order of the calls. */
export interface CacheGateway {
  /** Returns every record; none when the cache was unreadable or has another schema version. */
  loadRecords(): Promise<Record<string, string>>;
  /** Applies all `changes` in one transaction. A null value deletes its record. */
  updateRecords(changes: Record<string, string | null>): Promise<void>;
  erase(): Promise<void>;
}

export class DownloadError extends Error {
  /** `status` is the HTTP status, or null when no complete response arrived. */
  constructor(readonly status: number | null) {
    super(`Download failed with HTTP status ${status}`);
    this.name = 'DownloadError';
  }
}

export interface DownloadRequest {
  url: string;
  fileName: string;
  headers?: Record<string, string>;
  signal: AbortSignal;
}

export interface StoredFile {
  fileName: string;
  uri: string;
}

/** One directory of the app's private files. */
export interface FileDirectory {
  listFiles(): StoredFile[];
  /** Returns the file's URI. Rejects with DownloadError, and then leaves no file. */
  downloadFile(request: DownloadRequest): Promise<string>;
  /** Returns the URI of the copy. */
  copyFile(sourceUri: string, fileName: string): Promise<string>;
  deleteFile(fileName: string): void;
  erase(): void;
}

export interface FilesGateway {
  /** Downloaded images and PDFs. */
  media: FileDirectory;
  /** Files with readable names, for the share sheet. */
  exports: FileDirectory;
}
