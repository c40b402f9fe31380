import { fetchAuthenticated } from './client';

const DOWNLOAD_TIMEOUT_MS = 60 * 60_000;

/** Request options for an export. A plain link cannot fetch one, because it sends no access token. */
export const DOWNLOAD_OPTIONS = {
  parseAs: 'blob',
  fetch: (request: Request) => fetchAuthenticated(request, DOWNLOAD_TIMEOUT_MS),
} as const;

/** Hands `url` to the browser's downloads. A cross-origin response sets its own file name. */
export function saveUrl(url: string, fileName: string): void {
  Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
}

export function saveBlob(blob: Blob, fileName: string): void {
  const url = URL.createObjectURL(blob);
  saveUrl(url, fileName);
  URL.revokeObjectURL(url);
}
