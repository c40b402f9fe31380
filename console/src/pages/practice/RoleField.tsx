import { useWatch, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import { type StaffRole } from '@/api/practice';
import { ChoiceField, type FormFieldProps } from '@/components/form/fields';

const STAFF_ROLES = ['midwife', 'assistant', 'admin'] as const;

export const roleSchema = z.object({ role: z.enum(STAFF_ROLES) });

export function RoleField<Input extends FieldValues, Output>({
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
