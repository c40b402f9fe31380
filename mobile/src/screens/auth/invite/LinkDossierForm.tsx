import { useEffect, useEffectEvent } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DiscardGuard } from '../../../components/forms/DiscardGuard';
import { SubmitButton } from '../../../components/forms/SubmitButton';
import { useSubmit } from '../../../components/forms/useSubmit';
import { AppText } from '../../../components/text/AppText';
import { useInvites } from '../../../hooks/account/useInvites';
import { useSession } from '../../../hooks/account/useSession';
import { isolateLeftToRight } from '../../../i18n/textTransforms';
import { DateOfBirthField } from './DateOfBirthField';
import type { Invite } from './inviteCode';
import { useDateOfBirthParser } from './useDateOfBirthParser';

interface LinkDossierFormProps {
  invite: Invite;
  /** True when the user signed in to accept this invite, so that no second press is needed. */
  isConfirmed: boolean;
  onLinked: () => void;
}

/** Adds the invite's dossier to the account that is signed in. */
export function LinkDossierForm({ invite, isConfirmed, onLinked }: LinkDossierFormProps) {
  const { t } = useTranslation();
  const { user } = useSession();
  const { acceptInvite } = useInvites();
  const parseDate = useDateOfBirthParser();
  const form = useForm({ defaultValues: { dateOfBirth: '' } });
  const submission = useSubmit(form, async ({ dateOfBirth }) => {
    await acceptInvite({ code: invite.code, dateOfBirth: parseDate(dateOfBirth) });
    onLinked();
  });

  const isComplete = isConfirmed && !invite.requiresDateOfBirth;
  const submitCompleteForm = useEffectEvent(submission.submit);
  useEffect(() => {
    if (isComplete) submitCompleteForm();
  }, [isComplete]);

  return (
    <>
      {user && (
        <AppText color="textSecondary">
          {t('auth.invite.linkIntro', { email: isolateLeftToRight(user.email) })}
        </AppText>
      )}
      {invite.requiresDateOfBirth && (
        <DateOfBirthField
          control={form.control}
          name="dateOfBirth"
          returnKeyType="go"
          onSubmitEditing={submission.submit}
        />
      )}
      <SubmitButton label={t('auth.invite.link')} submission={submission} />
      <DiscardGuard control={form.control} />
    </>
  );
}
