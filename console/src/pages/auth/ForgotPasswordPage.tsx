import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import * as z from 'zod/mini';
import { requestPasswordReset } from '@/api/auth';
import { TextField } from '@/components/form/fields';
import { requiredEmail } from '@/components/form/fieldSchemas';
import { Form } from '@/components/form/Form';
import { useApiForm } from '@/components/form/useApiForm';
import { AuthLayout } from '@/components/layout/AuthLayout';
import { Alert } from '@/components/ui/Alert';

const forgotPasswordSchema = z.object({ email: requiredEmail });

export function ForgotPasswordPage() {
  const { t } = useTranslation('auth');
  const [requestedEmail, setRequestedEmail] = useState<string>();
  const form = useApiForm({
    schema: forgotPasswordSchema,
    defaultValues: { email: '' },
    onSubmit: async ({ email }) => {
      await requestPasswordReset(email);
      setRequestedEmail(email);
    },
  });

  return (
    <AuthLayout title={t('forgot.title')} description={t('forgot.intro')}>
      <Form form={form} submitLabel={t('forgot.submit')} submitSize="fullWidth">
        <TextField
          control={form.control}
          name="email"
          type="email"
          autoComplete="username"
          label={t('email')}
        />
      </Form>
      {requestedEmail && (
        <Alert tone="success">{t('forgot.sent', { email: requestedEmail })}</Alert>
      )}
      <p className="text-center">
        <Link to="/" className="link">
          {t('forgot.back')}
        </Link>
      </p>
    </AuthLayout>
  );
}
