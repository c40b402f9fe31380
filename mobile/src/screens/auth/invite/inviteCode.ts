import type { Schema } from '@kiem/common/api';
import { INVITE_CODE_LENGTH } from '@kiem/common/limits';

import { normalizeDigits } from '../fields/digits';

export interface Invite extends Schema<'InvitePreview'> {
  code: string;
}

const GROUP_LENGTH = INVITE_CODE_LENGTH / 2;

/** Returns the code's uppercase letters and digits; `text` may also be a pasted invite link. */
export function normalizeInviteCode(text: string): string {
  const fragment = text.slice(text.lastIndexOf('#') + 1);
  // NFKD reduces the Turkish İ and full-width letters to their base letters.
  return normalizeDigits(fragment)
    .normalize('NFKD')
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '');
}

/** Groups a normalized code as the invite shows it: 7K4M-Q2XD. */
export function formatInviteCode(code: string): string {
  return [code.slice(0, GROUP_LENGTH), code.slice(GROUP_LENGTH)].filter(Boolean).join('-');
}
