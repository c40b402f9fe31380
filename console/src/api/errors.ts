import type { Schema } from '@kiem/common/api';
import { t } from 'i18next';
import errorTexts from '@/i18n/locales/en/errors.json';

export type ErrorCode = Schema<'ErrorCode'> | 'network_error';
type FieldErrorCode = keyof typeof errorTexts.fields;

type FieldErrors = Schema<'ErrorResponse'>['fields'];

export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly fields: FieldErrors = {},
  ) {
    super(`API request failed with code ${code}`);
  }
}

/** Converts a response whose status is not 2xx. */
export async function readApiError(response: Response): Promise<ApiError> {
  // Any other content type comes from a proxy in front of the API.
  if (response.headers.get('Content-Type') !== 'application/json') {
    return new ApiError('service_unavailable');
  }
  // The OpenAPI file declares this schema for every 4xx and 5xx response.
  const { code, fields } = (await response.json()) as Schema<'ErrorResponse'>;
  return new ApiError(code, fields);
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof ApiError ? error.code : 'internal_error';
}

export function getFieldErrors(error: unknown): FieldErrors {
  return error instanceof ApiError ? error.fields : {};
}

export function translateError(error: unknown): string {
  return t(`errors:codes.${getErrorCode(error)}`);
}

function isFieldErrorCode(code: string): code is FieldErrorCode {
  return Object.hasOwn(errorTexts.fields, code);
}

/** Translates a field error code of the server or of a form schema. */
export function translateFieldError(code: string): string {
  return t(`errors:fields.${isFieldErrorCode(code) ? code : 'invalid'}`);
}
