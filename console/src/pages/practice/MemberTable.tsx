import { UserRoundCog, UserRoundMinus } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { removeStaffMember, type StaffMember } from '@/api/practice';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Menu, MenuItem, MenuSeparator } from '@/components/ui/Menu';
import { ActionsHeaderCell, Cell, HeaderCell, Row, Table } from '@/components/ui/Table';
import { useMembership } from '@/session/contexts';
import { reloadUser } from '@/session/sessionLifecycle';
import { ChangeRoleDialog } from './ChangeRoleDialog';

const ROLE_TONES = { admin: 'accent', midwife: 'primary', assistant: 'success' } as const;

function MemberRow({ member }: { member: StaffMember }) {
  const { t } = useTranslation(['practice', 'common']);
  const { practiceId } = useMembership();
  const [openDialog, setOpenDialog] = useState<'role' | 'remove'>();
  const closeDialog = () => setOpenDialog(undefined);
  const { name } = member;

  async function removeMember(): Promise<void> {
    await removeStaffMember(practiceId, member.id);
    if (member.isSelf) await reloadUser();
  }

  return (
    <Row>
      <Cell>
        <div className="flex items-center gap-3">
          <Avatar name={name} />
          <div className="min-w-0 wrap-anywhere">
            <p className="font-semibold">
              {name}{' '}
              {member.isSelf && <span className="font-normal text-muted">{t('staff.self')}</span>}
            </p>
            <p className="text-xs text-muted">{member.email}</p>
          </div>
        </div>
      </Cell>
      <Cell>
        <Badge tone={ROLE_TONES[member.role]}>{t(`common:roles.${member.role}`)}</Badge>
      </Cell>
      <Cell>
        <Menu label={t('common:actions.for', { name })}>
          <MenuItem icon={UserRoundCog} onClick={() => setOpenDialog('role')}>
            {t('staff.changeRole')}
          </MenuItem>
          <MenuSeparator />
          <MenuItem icon={UserRoundMinus} isDestructive onClick={() => setOpenDialog('remove')}>
            {t('staff.remove')}
          </MenuItem>
        </Menu>
        {openDialog === 'role' && <ChangeRoleDialog member={member} onClose={closeDialog} />}
        {openDialog === 'remove' && (
          <ConfirmDialog
            title={t('staff.removeTitle', { name })}
            description={t(member.isSelf ? 'staff.removeSelfText' : 'staff.removeText')}
            confirmLabel={t('staff.remove')}
            onConfirm={removeMember}
            onClose={closeDialog}
          />
        )}
      </Cell>
    </Row>
  );
}

export function MemberTable({ members }: { members: StaffMember[] }) {
  const { t } = useTranslation(['practice', 'common']);
  return (
    <Table
      label={t('common:navigation.staff')}
      header={
        <>
          <HeaderCell>{t('staff.name')}</HeaderCell>
          <HeaderCell className="w-1/3">{t('staff.role')}</HeaderCell>
          <ActionsHeaderCell />
        </>
      }
    >
      {members.map((member) => (
        <MemberRow key={member.id} member={member} />
      ))}
    </Table>
  );
}
