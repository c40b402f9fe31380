import { useWatch, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import { inviteStaffMember, setStaffRole, type StaffMember, type StaffRole } from '@/api/practice';
import { ChoiceField, TextField, type FormFieldProps } from '@/components/form/fields';
import { requiredEmail } from '@/components/form/fieldSchemas';
import { FormDialog } from '@/components/form/FormDialog';
import { useApiForm } from '@/components/form/useApiForm';
import { showToast } from '@/components/ui/toastManager';
import { useMembership } from '@/session/contexts';
import { reloadUser } from '@/session/sessionLifecycle';

const STAFF_ROLES = ['midwife', 'assistant', 'admin'] as const;

const roleSchema = z.object({ role: z.enum(STAFF_ROLES) });
const invitationSchema = z.extend(roleSchema, { email: requiredEmail });

function RoleField<Input extends FieldValues, Output>({
  control,
  name,
}: Omit<FormFieldProps<Input, Output>, 'label'>) {
  const { t } = useTranslation(['practice', 'common']);
  const selectedRole: StaffRole = useWatch({ control, name });
  return (
    <ChoiceField
      control={control}
      name={name}
      label={t('staff.role')}
      hint={t(selectedRole === 'admin' ? 'staff.adminHint' : 'staff.careHint')}
      options={STAFF_ROLES.map((role) => ({ value: role, label: t(`common:roles.${role}`) }))}
    />
  );
}

export function InviteStaffDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('practice');
  const { practiceId } = useMembership();
  const form = useApiForm({
    schema: invitationSchema,
    defaultValues: { email: '', role: 'midwife' },
    onSubmit: async ({ email, role }) => {
      await inviteStaffMember(practiceId, email, role);
      showToast(t('invitations.sent', { email }));
      onClose();
    },
  });
  return (
    <FormDialog
      form={form}
      title={t('invitations.create')}
      description={t('invitations.intro')}
      submitLabel={t('invitations.send')}
      onClose={onClose}
    >
      <TextField control={form.control} name="email" type="email" label={t('email')} />
      <RoleField control={form.control} name="role" />
    </FormDialog>
  );
}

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
