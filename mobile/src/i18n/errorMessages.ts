import type { Schema } from '@kiem/common/api';
import type { ParseKeys, TFunction } from 'i18next';

import { getErrorCode, type ApiErrorCode } from '../api/ApiError';

// Codes that only the practice console can cause get the general message.
const ERROR_KEYS: Partial<Record<ApiErrorCode, ParseKeys>> = {
  offline: 'errors.offline',
  timeout: 'errors.timeout',
  validation_failed: 'errors.validationFailed',
  unauthenticated: 'errors.unauthenticated',
  invalid_credentials: 'errors.invalidCredentials',
  challenge_expired: 'errors.challengeExpired',
  wrong_password: 'errors.wrongPassword',
  invite_for_other_account: 'errors.inviteForOtherAccount',
  invite_invalid: 'errors.inviteInvalid',
  account_exists: 'errors.accountExists',
  already_linked: 'errors.alreadyLinked',
  not_found: 'errors.notFound',
  rate_limited: 'errors.rateLimited',
  service_unavailable: 'errors.serviceUnavailable',
};

const FIELD_ERROR_KEYS: Partial<Record<Schema<'FieldErrorCode'>, ParseKeys>> = {
  required: 'errors.fields.required',
  too_short: 'errors.fields.tooShort',
  too_long: 'errors.fields.tooLong',
  invalid_email: 'errors.fields.invalidEmail',
  invalid_phone: 'errors.fields.invalidPhone',
  invalid_characters: 'errors.fields.invalidCharacters',
  date_of_birth_mismatch: 'errors.fields.dateOfBirthMismatch',
  wrong_code: 'errors.fields.wrongCode',
};

export function translateErrorCode(t: TFunction, code: ApiErrorCode): string {
  return t(ERROR_KEYS[code] ?? 'errors.unexpected');
}

export function translateError(t: TFunction, error: unknown): string {
  return translateErrorCode(t, getErrorCode(error));
}

export function translateFieldError(t: TFunction, code: Schema<'FieldErrorCode'>): string {
  return t(FIELD_ERROR_KEYS[code] ?? 'errors.fields.invalid');
}
