import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/controls/Button';
import { AppText } from '../../../components/text/AppText';
import { useInvites } from '../../../hooks/account/useInvites';
import { isolateLeftToRight } from '../../../i18n/textTransforms';
import { ResendCodeButton } from '../fields/ResendCodeButton';
import type { Invite } from './inviteCode';
import { InviteEmailForm } from './InviteEmailForm';
import { NewAccountForm } from './NewAccountForm';

interface SignedOutInviteStepsProps {
  invite: Invite;
  onSignIn: (email?: string) => void;
}

export function SignedOutInviteSteps({ invite, onSignIn }: SignedOutInviteStepsProps) {
  const { t } = useTranslation();
  const { email } = invite;

  if (email === null) return <SmsInviteSteps invite={invite} onSignIn={onSignIn} />;
  if (!invite.accountExists) return <NewAccountForm invite={invite} email={email} />;
  return (
    <>
      <AppText color="textSecondary">
        {t('auth.invite.accountExists', { email: isolateLeftToRight(email) })}
      </AppText>
      <Button label={t('auth.signIn.submit')} onPress={() => onSignIn(email)} />
    </>
  );
}

/** An SMS invite has no e-mail address, so a new account first asks for one and verifies it. */
function SmsInviteSteps({ invite, onSignIn }: SignedOutInviteStepsProps) {
  const { t } = useTranslation();
  const { verifyInviteEmail } = useInvites();
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  async function sendCode(recipient: string) {
    await verifyInviteEmail(invite.code, recipient);
    setEmail(recipient);
    setIsCodeSent(true);
  }

  return (
    <>
      {isCodeSent ? (
        <NewAccountForm invite={invite} email={email} />
      ) : (
        <InviteEmailForm defaultEmail={email} onSendCode={sendCode} />
      )}
      <View>
        {isCodeSent && (
          <>
            <ResendCodeButton onResend={() => sendCode(email)} />
            <Button
              variant="text"
              label={t('auth.fields.useOtherEmail')}
              onPress={() => setIsCodeSent(false)}
            />
          </>
        )}
        <Button
          variant={isCodeSent ? 'text' : 'outlined'}
          label={t('auth.invite.haveAccount')}
          onPress={() => onSignIn(email)}
        />
      </View>
    </>
  );
}
