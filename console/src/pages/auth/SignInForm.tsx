import type { Schema } from '@kiem/common/api';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import { logIn } from '@/api/auth';
import { PasswordField, TextField } from '@/components/form/fields';
import { currentPassword, requiredEmail } from '@/components/form/fieldSchemas';
import { Form } from '@/components/form/Form';
import { useApiForm } from '@/components/form/useApiForm';

const signInSchema = z.object({ email: requiredEmail, password: currentPassword });

interface SignInFormProps {
  /** Limits the form to this account. */
  fixedEmail?: string;
  onResponse: (response: Schema<'LoginResponse'>) => Promise<void>;
}

export function SignInForm({ fixedEmail, onResponse }: SignInFormProps) {
  const { t } = useTranslation('auth');
  const form = useApiForm({
    schema: signInSchema,
    defaultValues: { email: fixedEmail ?? '', password: '' },
    onSubmit: async (credentials) => onResponse(await logIn(credentials)),
  });

  return (
    <Form form={form} submitLabel={t('signIn.submit')} submitSize="fullWidth">
      <TextField
        control={form.control}
        name="email"
        type="email"
        autoComplete="username"
        label={t('email')}
        readOnly={fixedEmail !== undefined}
      />
      <PasswordField
        control={form.control}
        name="password"
        autoComplete="current-password"
        label={t('password')}
      />
    </Form>
  );
}
