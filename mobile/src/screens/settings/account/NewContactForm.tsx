import type { Schema } from '@kiem/common/api';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EmailField } from '../../../components/fields/EmailField';
import { TextField, type TextFieldProps } from '../../../components/fields/TextField';
import { DiscardGuard } from '../../../components/forms/DiscardGuard';
import { SubmitButton } from '../../../components/forms/SubmitButton';
import { useSubmit } from '../../../components/forms/useSubmit';
import { CurrentPasswordField } from '../../auth/fields/CurrentPasswordField';
import { normalizeDigits } from '../../auth/fields/digits';
import { createEmailRules } from '../../auth/fields/rules';

export interface NewContact {
  target: string;
  password: string;
}

interface NewContactFormProps {
  channel: Schema<'InvitationChannel'>;
  defaultValues: NewContact;
  onSendCode: (contact: NewContact) => Promise<void>;
}

export function NewContactForm({ channel, defaultValues, onSendCode }: NewContactFormProps) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues });
  const submission = useSubmit(
    form,
    ({ target, password }) => onSendCode({ target: target.trim(), password }),
    { wrong_password: 'password', account_exists: 'target' },
  );
  const targetProps: TextFieldProps<NewContact> = {
    control: form.control,
    name: 'target',
    label: t(`settings.contact.${channel}.label`),
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus('password'),
  };

  return (
    <>
      {channel === 'email' ? (
        <EmailField {...targetProps} rules={createEmailRules(t)} />
      ) : (
        <TextField
          {...targetProps}
          rules={{ required: t('errors.fields.invalidPhone') }}
          normalize={normalizeDigits}
          autoComplete="tel"
          inputMode="tel"
          isLeftToRight
        />
      )}
      <CurrentPasswordField
        control={form.control}
        name="password"
        label={t('auth.fields.password')}
        hint={t('settings.contact.passwordHint')}
        returnKeyType="send"
        onSubmitEditing={submission.submit}
      />
      <SubmitButton label={t('auth.code.send')} submission={submission} />
      <DiscardGuard control={form.control} />
    </>
  );
}
