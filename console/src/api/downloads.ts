import { isAxiosError } from 'axios';
import { api } from './client';

/** Hands `url` to the browser's downloads. A cross-origin response sets its own file name. */
export function saveUrl(url: string, fileName: string): void {
  Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
}

export function saveBlob(blob: Blob, fileName: string): void {
  const url = URL.createObjectURL(blob);
  saveUrl(url, fileName);
  URL.revokeObjectURL(url);
}

/** Saves the body of `GET path`. A plain link cannot do that, because it sends no access token. */
export async function downloadFile(path: string, fileName: string, params?: object): Promise<void> {
  try {
    const response = await api.get<Blob>(path, { params, responseType: 'blob', timeout: 0 });
    saveBlob(response.data, fileName);
  } catch (error) {
    // responseType also applies to an error's body, which getErrorCode expects as parsed JSON.
    if (isAxiosError<Blob>(error) && error.response?.data.type === 'application/json') {
      Object.assign(error.response, {
        data: JSON.parse(await error.response.data.text()) as unknown,
      });
    }
    throw error;
  }
}
