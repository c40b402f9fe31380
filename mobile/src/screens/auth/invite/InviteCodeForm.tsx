import { INVITE_CODE_LENGTH } from '@kiem/common/limits';
import { useEffect, useEffectEvent } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { CodeField } from '../../../components/fields/CodeField';
import { SubmitButton } from '../../../components/forms/SubmitButton';
import { useSubmit } from '../../../components/forms/useSubmit';
import { Footnote } from '../../../components/text/Footnote';
import { useInvites } from '../../../hooks/account/useInvites';
import { formatInviteCode, normalizeInviteCode, type Invite } from './inviteCode';

interface InviteCodeFormProps {
  /** A code from an invite link, which is looked up at once. */
  linkedCode: string | null;
  onFound: (invite: Invite) => void;
}

export function InviteCodeForm({ linkedCode, onFound }: InviteCodeFormProps) {
  const { t } = useTranslation();
  const { previewInvite } = useInvites();
  const form = useForm({
    defaultValues: { code: formatInviteCode(normalizeInviteCode(linkedCode ?? '')) },
  });
  const submission = useSubmit(
    form,
    async (values) => {
      const code = normalizeInviteCode(values.code);
      onFound({ ...(await previewInvite(code)), code });
    },
    { invite_invalid: 'code' },
  );

  const submitLinkedCode = useEffectEvent(submission.submit);
  useEffect(() => {
    if (linkedCode !== null) submitLinkedCode();
  }, [linkedCode]);

  return (
    <>
      <CodeField
        kind="invite"
        control={form.control}
        name="code"
        label={t('auth.invite.codeLabel')}
        hint={t('auth.invite.codeHint')}
        rules={{
          validate: (code) =>
            normalizeInviteCode(code).length === INVITE_CODE_LENGTH ||
            t('auth.invite.codeIncomplete'),
        }}
        // Arabic, Chinese and Ukrainian keyboards switch to Latin letters for these types.
        keyboardType={Platform.select({ ios: 'ascii-capable', default: 'visible-password' })}
        autoFocus={linkedCode === null}
        returnKeyType="go"
        onSubmitEditing={submission.submit}
      />
      <SubmitButton label={t('auth.invite.continue')} submission={submission} />
      <Footnote icon="help-circle-outline">{t('auth.invite.noCode')}</Footnote>
    </>
  );
}
