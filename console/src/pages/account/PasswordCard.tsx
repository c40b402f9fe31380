import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import { changePassword } from '@/api/account';
import { PasswordField } from '@/components/form/fields';
import { currentPassword, newPassword } from '@/components/form/fieldSchemas';
import { Form } from '@/components/form/Form';
import { useApiForm } from '@/components/form/useApiForm';
import { Card } from '@/components/layout/Card';
import { showToast } from '@/components/ui/toastManager';
import { useUser } from '@/session/contexts';

const passwordSchema = z.object({ currentPassword, newPassword });

export function PasswordCard() {
  const { t } = useTranslation('account');
  const { email } = useUser();
  const form = useApiForm({
    schema: passwordSchema,
    defaultValues: { currentPassword: '', newPassword: '' },
    onSubmit: async (passwords): Promise<void> => {
      await changePassword(passwords);
      form.reset();
      showToast(t('password.changed'));
    },
  });

  return (
    <Card title={t('password.title')}>
      <p className="mb-4 text-muted">{t('password.intro')}</p>
      <Form form={form} submitLabel={t('password.submit')}>
        {/* Tells a password manager which saved login to update. */}
        <input hidden readOnly autoComplete="username" value={email} />
        <PasswordField
          control={form.control}
          name="currentPassword"
          autoComplete="current-password"
          label={t('password.current')}
        />
        <PasswordField
          control={form.control}
          name="newPassword"
          autoComplete="new-password"
          label={t('password.new')}
          hint={t('password.hint')}
        />
      </Form>
    </Card>
  );
}
