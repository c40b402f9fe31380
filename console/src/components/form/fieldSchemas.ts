// Each message is a key of `fields` in errors.json.
import { PASSWORD_MAX_LENGTH, PASSWORD_MIN_LENGTH } from '@kiem/common/limits';
import * as z from 'zod/mini';
import { isCalendarDate, isClockTime } from '@/formatting/dateInput';

// The server decides which addresses are valid; this only catches obvious typing errors.
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

export function isEmail(text: string): boolean {
  return EMAIL_PATTERN.test(text);
}

function convertEmptyToNull(text: string): string | null {
  return text === '' ? null : text;
}

export const requiredText = z.string().check(z.trim(), z.minLength(1, 'required'));

/** Parses an empty input to null. */
export const optionalText = z.pipe(z.string().check(z.trim()), z.transform(convertEmptyToNull));

export const requiredEmail = requiredText.check(z.refine(isEmail, 'invalid_email'));

export const optionalEmail = optionalText.check(
  z.refine((email) => email === null || isEmail(email), 'invalid_email'),
);

export const requiredDate = requiredText.check(z.refine(isCalendarDate, 'invalid_date'));

export const requiredTime = requiredText.check(z.refine(isClockTime, 'invalid_time'));

export const optionalDate = optionalText.check(
  z.refine((date) => date === null || isCalendarDate(date), 'invalid_date'),
);

export const currentPassword = z.string().check(z.minLength(1, 'required'));

export const newPassword = z
  .string()
  .check(
    z.minLength(PASSWORD_MIN_LENGTH, 'password_too_short'),
    z.maxLength(PASSWORD_MAX_LENGTH, 'too_long'),
  );
