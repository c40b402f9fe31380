import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CodeField } from '../../../components/fields/CodeField';
import { EmailField } from '../../../components/fields/EmailField';
import { DiscardGuard } from '../../../components/forms/DiscardGuard';
import { SubmitButton } from '../../../components/forms/SubmitButton';
import { useSubmit } from '../../../components/forms/useSubmit';
import { useInvites } from '../../../hooks/account/useInvites';
import { useHaptics } from '../../../hooks/device/useHaptics';
import { CodeSentNotice } from '../fields/CodeSentNotice';
import { extractDigits } from '../fields/digits';
import { NewPasswordField } from '../fields/NewPasswordField';
import { createVerificationCodeRules } from '../fields/rules';
import { DateOfBirthField } from './DateOfBirthField';
import type { Invite } from './inviteCode';
import { useDateOfBirthParser } from './useDateOfBirthParser';

interface NewAccountFormProps {
  invite: Invite;
  /** The invited address, or for an SMS invite the address that was sent a code. */
  email: string;
}

export function NewAccountForm({ invite, email }: NewAccountFormProps) {
  const { t } = useTranslation();
  const { acceptInvite } = useInvites();
  const { playSuccess } = useHaptics();
  const parseDate = useDateOfBirthParser();
  const requiresEmailCode = invite.channel === 'sms';
  const form = useForm({ defaultValues: { email, emailCode: '', dateOfBirth: '', password: '' } });
  const submission = useSubmit(form, async ({ emailCode, dateOfBirth, password }) => {
    await acceptInvite({
      code: invite.code,
      password,
      dateOfBirth: parseDate(dateOfBirth),
      ...(requiresEmailCode && { email, emailCode }),
    });
    playSuccess();
  });

  return (
    <>
      {requiresEmailCode && (
        <>
          <CodeSentNotice channel="email" target={email} />
          <CodeField
            kind="verification"
            control={form.control}
            name="emailCode"
            label={t('auth.fields.code')}
            rules={createVerificationCodeRules(t)}
            normalize={extractDigits}
          />
        </>
      )}
      {invite.requiresDateOfBirth && (
        <DateOfBirthField
          control={form.control}
          name="dateOfBirth"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('password')}
        />
      )}
      {/* Password managers save the field before the password as its user name. */}
      <EmailField
        control={form.control}
        name="email"
        label={t('auth.fields.email')}
        autoComplete="username"
        readOnly
      />
      <NewPasswordField
        control={form.control}
        name="password"
        label={t('auth.invite.choosePassword')}
        returnKeyType="go"
        onSubmitEditing={submission.submit}
      />
      <SubmitButton label={t('auth.invite.createAccount')} submission={submission} />
      <DiscardGuard control={form.control} />
    </>
  );
}
