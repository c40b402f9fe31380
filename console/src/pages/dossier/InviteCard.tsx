import type { Schema } from '@kiem/common/api';
import { Mail, MessageSquare, Unlink } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { revokeInvitation, sendInvitation, unlinkAccount } from '@/api/dossiers';
import { useAction } from '@/api/useAction';
import { InviteBadge } from '@/components/care/badges';
import { Card } from '@/components/layout/Card';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { showToast } from '@/components/ui/toastManager';
import { formatPracticeDate } from '@/formatting/dates';
import type { DossierContext } from './dossierContext';
import { isInviteOpen } from './inviteState';

const CHANNEL_ICONS = { email: Mail, sms: MessageSquare };

function formatDay(instant: string): string {
  return formatPracticeDate(instant, 'dayMonth');
}

function InviteStateText({
  dossier: { invitation, inviteState },
}: Pick<DossierContext, 'dossier'>) {
  const { t } = useTranslation('dossier');
  if (!invitation || inviteState === 'none') return t('invite.states.none');
  return t(`invite.states.${inviteState}`, {
    channel: t(`invite.channels.${invitation.channel}`),
    target: invitation.target,
    sentOn: formatDay(invitation.createdAt),
    expiresOn: formatDay(invitation.expiresAt),
    acceptedOn: formatDay(invitation.acceptedAt ?? invitation.createdAt),
  });
}

function InviteActions({ dossier, dossierKey }: DossierContext) {
  const { t } = useTranslation('dossier');
  const [isRevoking, setIsRevoking] = useState(false);
  const sending = useAction(
    (channel: Schema<'InvitationChannel'>) => sendInvitation(dossierKey, channel),
    () => showToast(t('invite.sentToast')),
  );
  const targets = { email: dossier.email, sms: dossier.phone };
  const channels = (['email', 'sms'] as const).filter((channel) => targets[channel]);
  const verb = dossier.inviteState === 'none' ? 'send' : 'resend';

  return (
    <div className="mt-3 flex flex-wrap gap-2">
      {channels.map((channel) => (
        <Button
          key={channel}
          size="small"
          icon={CHANNEL_ICONS[channel]}
          isBusy={sending.isPending}
          onClick={() => sending.mutate(channel)}
        >
          {t(`invite.${verb}.${channel}`)}
        </Button>
      ))}
      {isInviteOpen(dossier) && (
        <Button size="small" className="text-danger" onClick={() => setIsRevoking(true)}>
          {t('invite.revoke.action')}
        </Button>
      )}
      {isRevoking && (
        <ConfirmDialog
          title={t('invite.revoke.title')}
          description={t('invite.revoke.text')}
          confirmLabel={t('invite.revoke.action')}
          onConfirm={() => revokeInvitation(dossierKey)}
          onClose={() => setIsRevoking(false)}
        />
      )}
    </div>
  );
}

function LinkedAccount({
  dossierKey,
  email,
}: Pick<DossierContext, 'dossierKey'> & { email: string }) {
  const { t } = useTranslation('dossier');
  const [isUnlinking, setIsUnlinking] = useState(false);
  return (
    <div className="mt-3 border-t pt-3">
      <p className="text-xs text-muted">{t('invite.linkedAccount')}</p>
      <p className="mb-3 wrap-anywhere">{email}</p>
      <Button size="small" icon={Unlink} onClick={() => setIsUnlinking(true)}>
        {t('invite.unlink.action')}
      </Button>
      {isUnlinking && (
        <ConfirmDialog
          title={t('invite.unlink.title')}
          description={t('invite.unlink.text', { email })}
          confirmLabel={t('invite.unlink.action')}
          onConfirm={() => unlinkAccount(dossierKey)}
          onClose={() => setIsUnlinking(false)}
        />
      )}
    </div>
  );
}

export function InviteCard({ dossier, dossierKey }: DossierContext) {
  const { t } = useTranslation('dossier');
  return (
    <Card title={t('invite.title')} action={<InviteBadge state={dossier.inviteState} />}>
      <p aria-live="polite" className="wrap-anywhere text-muted">
        <InviteStateText dossier={dossier} />
      </p>
      {dossier.linkedAccount ? (
        <LinkedAccount dossierKey={dossierKey} email={dossier.linkedAccount.email} />
      ) : (
        <InviteActions dossier={dossier} dossierKey={dossierKey} />
      )}
    </Card>
  );
}
