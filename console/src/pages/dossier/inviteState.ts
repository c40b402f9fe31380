import type { Dossier } from '@/api/dossiers';

/** True while the dossier's invitation code can still be accepted. */
export function isInviteOpen({ inviteState }: Dossier): boolean {
  return inviteState === 'sending' || inviteState === 'sent' || inviteState === 'undelivered';
}
