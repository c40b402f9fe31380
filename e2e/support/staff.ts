import type { Schema } from '@kiem/common/api';
import type { Inbox } from './inbox';
import type { Practice } from './practice';

/** Waits for the `matchCount`th staff invitation to `email`, and returns its console URL. */
export function waitForJoinUrl(inbox: Inbox, email: string, matchCount = 1): Promise<string> {
  return inbox.waitForMatch(email, /(\/console\/join#[\w-]+)/, matchCount);
}

/** Returns the console URL of the invitation. */
export async function inviteStaff(
  practice: Practice,
  inbox: Inbox,
  email: string,
  role: Schema<'StaffRole'> = 'midwife',
): Promise<string> {
  await (await practice.getApi()).post('/member-invitations', { email, role });
  return waitForJoinUrl(inbox, email);
}
