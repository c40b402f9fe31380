import type { paths } from '@kiem/common/api';
import { defaultPathSerializer } from 'openapi-fetch';
import { sendAuthenticated } from './client';
import { ApiError, readApiError } from './errors';

const UPLOAD_TIMEOUT_MS = 10 * 60_000;

export interface UploadRequest {
  /** The same for every attempt, so that a retry cannot store the file twice. */
  id: string;
  file: File;
  signal: AbortSignal;
  /** Receives the fraction that is sent, from 0 to 1. */
  onProgress: (progress: number) => void;
}

/** Uses XMLHttpRequest, because fetch reports no upload progress. */
function postForm(
  url: string,
  authorization: string,
  form: FormData,
  { signal, onProgress }: UploadRequest,
): Promise<Response> {
  return new Promise((resolve, reject) => {
    signal.throwIfAborted();
    const xhr = new XMLHttpRequest();
    xhr.open('POST', url);
    xhr.setRequestHeader('Authorization', authorization);
    xhr.timeout = UPLOAD_TIMEOUT_MS;
    xhr.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
    xhr.onload = () => {
      const headers = { 'Content-Type': xhr.getResponseHeader('Content-Type') ?? '' };
      resolve(new Response(xhr.responseText, { status: xhr.status, headers }));
    };
    xhr.onerror = xhr.ontimeout = xhr.onabort = () => reject(new ApiError('network_error'));
    signal.addEventListener('abort', () => xhr.abort());
    xhr.send(form);
  });
}

export function uploadFile(
  path: keyof paths,
  pathIds: Record<string, string>,
  request: UploadRequest,
  fields?: Record<string, string>,
): Promise<void> {
  const url = defaultPathSerializer(path, pathIds);
  const form = new FormData();
  for (const [name, value] of Object.entries({ id: request.id, ...fields, file: request.file })) {
    form.append(name, value);
  }
  return sendAuthenticated(async (authorization) => {
    const response = await postForm(url, authorization, form, request);
    if (!response.ok) throw await readApiError(response);
  });
}
