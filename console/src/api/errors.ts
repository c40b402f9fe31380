import type { Schema } from '@kiem/common/api';
import { isAxiosError } from 'axios';
import { t } from 'i18next';
import errorTexts from '@/i18n/locales/en/errors.json';

export type ErrorCode = Schema<'ErrorCode'> | 'network_error';
export type FieldErrorCode = keyof typeof errorTexts.fields;

export function getErrorCode(error: unknown): ErrorCode {
  if (!isAxiosError<Partial<Schema<'ErrorResponse'>> | undefined>(error)) return 'internal_error';
  if (!error.response) return 'network_error';
  // A response without a code comes from a proxy in front of the API.
  return error.response.data?.code ?? 'service_unavailable';
}

export function getFieldErrors(error: unknown): Schema<'ErrorResponse'>['fields'] {
  if (!isAxiosError<Partial<Schema<'ErrorResponse'>> | undefined>(error)) return {};
  return error.response?.data?.fields ?? {};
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
