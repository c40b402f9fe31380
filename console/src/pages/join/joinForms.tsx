import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import {
  acceptStaffInviteAsCurrentUser,
  acceptStaffInviteAsNewUser,
  type LoginResponse,
} from '@/api/account';
import { PasswordField, TextField, type FormFieldProps } from '@/components/form/fields';
import { newPassword, requiredText } from '@/components/form/fieldSchemas';
import { Form } from '@/components/form/Form';
import { useApiForm } from '@/components/form/useApiForm';
import { getLanguage } from '@/i18n/language';

const currentUserSchema = z.object({ name: requiredText });
const newUserSchema = z.extend(currentUserSchema, { email: z.string(), password: newPassword });

interface JoinFormProps {
  token: string;
  onAccepted: (response: LoginResponse) => Promise<void>;
}

function NameField<Input extends FieldValues, Output>(
  props: Omit<FormFieldProps<Input, Output>, 'label'>,
) {
  const { t } = useTranslation('account');
  return (
    <TextField {...props} autoComplete="name" label={t('join.name')} hint={t('join.nameHint')} />
  );
}

export function NewUserForm({ token, email, onAccepted }: JoinFormProps & { email: string }) {
  const { t } = useTranslation(['account', 'auth']);

  const form = useApiForm({
    schema: newUserSchema,
    defaultValues: { name: '', email, password: '' },
    onSubmit: async ({ name, password }) =>
      onAccepted(
        await acceptStaffInviteAsNewUser({ token, name, password, language: getLanguage() }),
      ),
  });
  return (
    <Form form={form} submitLabel={t('join.createAccount')} submitSize="fullWidth">
      <NameField control={form.control} name="name" />
      <TextField
        control={form.control}
        name="email"
        type="email"
        autoComplete="username"
        label={t('auth:email')}
        readOnly
      />
      <PasswordField
        control={form.control}
        name="password"
        autoComplete="new-password"
        label={t('auth:password')}
        hint={t('password.hint')}
      />
    </Form>
  );
}

export function CurrentUserForm({
  token,
  defaultName,
  onAccepted,
}: JoinFormProps & { defaultName: string }) {
  const { t } = useTranslation('account');
  const form = useApiForm({
    schema: currentUserSchema,
    defaultValues: { name: defaultName },
    onSubmit: async ({ name }) => onAccepted(await acceptStaffInviteAsCurrentUser(token, name)),
  });
  return (
    <Form form={form} submitLabel={t('join.accept')} submitSize="fullWidth">
      <NameField control={form.control} name="name" />
    </Form>
  );
}
