import { useTranslation } from 'react-i18next';
import { setStaffRole, type StaffMember } from '@/api/practice';
import { FormDialog } from '@/components/form/FormDialog';
import { useApiForm } from '@/components/form/useApiForm';
import { useMembership } from '@/session/contexts';
import { reloadUser } from '@/session/sessionLifecycle';
import { RoleField, roleSchema } from './RoleField';

export function ChangeRoleDialog({
  member,
  onClose,
}: {
  member: StaffMember;
  onClose: () => void;
}) {
  const { t } = useTranslation('practice');
  const { practiceId } = useMembership();
  const form = useApiForm({
    schema: roleSchema,
    defaultValues: { role: member.role },
    onSubmit: async ({ role }) => {
      await setStaffRole(practiceId, member.id, role);
      if (member.isSelf) await reloadUser();
      onClose();
    },
  });
  return (
    <FormDialog
      form={form}
      title={t('staff.changeRoleTitle', { name: member.name })}
      description={t(member.isSelf ? 'staff.changeOwnRoleText' : 'staff.changeRoleText')}
      onClose={onClose}
    >
      <RoleField control={form.control} name="role" />
    </FormDialog>
  );
}
