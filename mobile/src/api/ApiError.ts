import type { Schema } from '@kiem/common/api';

export type ApiErrorCode = Schema<'ErrorCode'> | 'offline' | 'timeout';

interface ApiErrorDetails {
  status?: number | null;
  fields?: Partial<Record<string, Schema<'FieldErrorCode'>>>;
  retryAfterSeconds?: number | null;
}

/** A request that the server refused, or that got no response (`status` is then null). */
export class ApiError extends Error {
  readonly status: number | null;
  readonly fields: Partial<Record<string, Schema<'FieldErrorCode'>>>;
  readonly retryAfterSeconds: number | null;

  constructor(
    readonly code: ApiErrorCode,
    { status = null, fields = {}, retryAfterSeconds = null }: ApiErrorDetails = {},
  ) {
    super(`Request failed with code ${code} and HTTP status ${status}`);
    this.name = 'ApiError';
    this.status = status;
    this.fields = fields;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

export function getErrorCode(error: unknown): ApiErrorCode {
  return error instanceof ApiError ? error.code : 'internal_error';
}

export function isConnectionError(error: unknown): boolean {
  return ['offline', 'timeout'].includes(getErrorCode(error));
}
