import { Ban, Mail, Send } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { inviteStaffMember, revokeStaffInvitation, type StaffInvitation } from '@/api/practice';
import { useAction } from '@/api/useAction';
import { InviteBadge } from '@/components/care/badges';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { IconTile } from '@/components/ui/IconTile';
import { Menu, MenuItem, MenuSeparator } from '@/components/ui/Menu';
import { ActionsHeaderCell, Cell, HeaderCell, Row, Table } from '@/components/ui/Table';
import { showToast } from '@/components/ui/toastManager';
import { formatPracticeDate } from '@/formatting/dates';
import { useMembership } from '@/session/contexts';

function InvitationRow({ invitation }: { invitation: StaffInvitation }) {
  const { t } = useTranslation(['practice', 'common']);
  const { practiceId } = useMembership();
  const [isConfirmingRevoke, setIsConfirmingRevoke] = useState(false);
  const { email, role, status } = invitation;
  const resend = useAction(
    () => inviteStaffMember(practiceId, email, role),
    () => showToast(t('invitations.sent', { email })),
  );

  return (
    <Row>
      <Cell>
        <div className="flex items-center gap-3">
          <IconTile icon={Mail} tone="neutral" />
          <div className="min-w-0">
            <p className="font-semibold wrap-anywhere">{email}</p>
            <p className="text-xs text-muted">{t(`common:roles.${role}`)}</p>
          </div>
        </div>
      </Cell>
      <Cell>
        <div className="flex flex-wrap items-center gap-x-2 gap-y-1">
          <InviteBadge state={status} />
          <span className="text-xs text-muted">
            {t(`invitations.hints.${status}`, {
              date: formatPracticeDate(invitation.expiresAt, 'dayMonth'),
            })}
          </span>
        </div>
      </Cell>
      <Cell>
        <Menu label={t('common:actions.for', { name: email })}>
          <MenuItem icon={Send} onClick={() => resend.mutate()}>
            {t('invitations.resend')}
          </MenuItem>
          <MenuSeparator />
          <MenuItem icon={Ban} isDestructive onClick={() => setIsConfirmingRevoke(true)}>
            {t('invitations.revoke')}
          </MenuItem>
        </Menu>
        {isConfirmingRevoke && (
          <ConfirmDialog
            title={t('invitations.revokeTitle')}
            description={t('invitations.revokeText', { email })}
            confirmLabel={t('invitations.revoke')}
            onConfirm={() => revokeStaffInvitation(practiceId, invitation.id)}
            onClose={() => setIsConfirmingRevoke(false)}
          />
        )}
      </Cell>
    </Row>
  );
}

export function InvitationTable({ invitations }: { invitations: StaffInvitation[] }) {
  const { t } = useTranslation(['practice', 'common']);
  return (
    <Table
      label={t('invitations.title')}
      header={
        <>
          <HeaderCell>{t('email')}</HeaderCell>
          <HeaderCell className="w-1/3">{t('invitations.status')}</HeaderCell>
          <ActionsHeaderCell />
        </>
      }
    >
      {invitations.map((invitation) => (
        <InvitationRow key={invitation.email} invitation={invitation} />
      ))}
    </Table>
  );
}
