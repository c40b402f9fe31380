import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import { inviteStaffMember } from '@/api/practice';
import { TextField } from '@/components/form/fields';
import { requiredEmail } from '@/components/form/fieldSchemas';
import { FormDialog } from '@/components/form/FormDialog';
import { useApiForm } from '@/components/form/useApiForm';
import { showToast } from '@/components/ui/toastManager';
import { useMembership } from '@/session/contexts';
import { RoleField, roleSchema } from './RoleField';

const invitationSchema = z.extend(roleSchema, { email: requiredEmail });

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
