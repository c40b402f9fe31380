import {
  PASSWORD_MAX_LENGTH,
  PASSWORD_MIN_LENGTH,
  VERIFICATION_CODE_LENGTH,
} from '@kiem/common/limits';
import type { TFunction } from 'i18next';

// Catches typing errors only; the server decides what a valid address is.
const EMAIL_PATTERN = /^\s*[^\s@]+@[^\s@]+\.[^\s@]+\s*$/;

/** Counts code points, as the server does; `length` counts an emoji twice. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

export function createEmailRules(t: TFunction) {
  return {
    required: t('auth.fields.emailRequired'),
    pattern: { value: EMAIL_PATTERN, message: t('errors.fields.invalidEmail') },
  };
}

export function createNewPasswordRules(t: TFunction) {
  return {
    validate: {
      minLength: (password: string) =>
        countCharacters(password) >= PASSWORD_MIN_LENGTH ||
        t('auth.fields.newPasswordTooShort', { minLength: PASSWORD_MIN_LENGTH }),
      maxLength: (password: string) =>
        countCharacters(password) <= PASSWORD_MAX_LENGTH ||
        t('auth.fields.newPasswordTooLong', { maxLength: PASSWORD_MAX_LENGTH }),
    },
  };
}

export function createVerificationCodeRules(t: TFunction) {
  return {
    validate: (code: string) =>
      code.length === VERIFICATION_CODE_LENGTH || t('auth.fields.codeIncomplete'),
  };
}
