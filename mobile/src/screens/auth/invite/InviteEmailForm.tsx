import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EmailField } from '../../../components/fields/EmailField';
import { DiscardGuard } from '../../../components/forms/DiscardGuard';
import { SubmitButton } from '../../../components/forms/SubmitButton';
import { useSubmit } from '../../../components/forms/useSubmit';
import { createEmailRules } from '../fields/rules';

interface InviteEmailFormProps {
  defaultEmail: string;
  onSendCode: (email: string) => Promise<void>;
}

export function InviteEmailForm({ defaultEmail, onSendCode }: InviteEmailFormProps) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { email: defaultEmail } });
  const submission = useSubmit(form, ({ email }) => onSendCode(email.trim()));

  return (
    <>
      <EmailField
        control={form.control}
        name="email"
        label={t('auth.fields.email')}
        hint={t('auth.invite.emailHint')}
        rules={createEmailRules(t)}
        returnKeyType="send"
        onSubmitEditing={submission.submit}
      />
      <SubmitButton label={t('auth.code.send')} submission={submission} />
      <DiscardGuard control={form.control} />
    </>
  );
}
