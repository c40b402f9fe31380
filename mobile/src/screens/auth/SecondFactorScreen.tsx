import type { Schema } from '@kiem/common/api';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getErrorCode } from '../../api/ApiError';
import { Button } from '../../components/controls/Button';
import { Banner } from '../../components/feedback/Banner';
import { Screen } from '../../components/layout/Screen';
import { Footnote } from '../../components/text/Footnote';
import { useSignIn } from '../../hooks/account/useSignIn';
import type { RootScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/metrics';
import { CodeSentNotice } from './fields/CodeSentNotice';
import { ResendCodeButton } from './fields/ResendCodeButton';
import { VerificationCodeForm } from './fields/VerificationCodeForm';

export function SecondFactorScreen({ navigation, route }: RootScreenProps<'SecondFactor'>) {
  const { t } = useTranslation();
  const { verifySecondFactor, resendSecondFactor } = useSignIn();
  const [isExpired, setIsExpired] = useState(false);
  // Each new code gets an empty form.
  const [challengeCount, setChallengeCount] = useState(1);
  const { challengeToken, method, maskedTarget } = route.params.challenge;
  const channel = method === 'sms' ? 'sms' : 'email';

  async function advanceChallenge(request: Promise<Schema<'SecondFactorChallenge'> | null>) {
    try {
      const challenge = await request;
      if (!challenge) return;
      navigation.setParams({ challenge });
      setChallengeCount((count) => count + 1);
    } catch (error) {
      setIsExpired(getErrorCode(error) === 'challenge_expired');
      throw error;
    }
  }

  return (
    <Screen
      overline={t('auth.secondFactor.overline')}
      title={t('auth.secondFactor.title')}
      onBack={navigation.goBack}
      gap={spacing.lg}
    >
      {isExpired ? (
        <>
          <Banner tone="warning" message={t('auth.secondFactor.expired')} />
          <Button label={t('auth.secondFactor.restart')} onPress={navigation.goBack} />
        </>
      ) : (
        <>
          <CodeSentNotice channel={channel} target={maskedTarget ?? ''} />
          <VerificationCodeForm
            key={challengeCount}
            onVerify={(code) => advanceChallenge(verifySecondFactor(challengeToken, code))}
          />
          <View>
            <ResendCodeButton
              onResend={() => advanceChallenge(resendSecondFactor(challengeToken, channel))}
            />
            {channel === 'sms' && (
              <ResendCodeButton
                label={t('auth.secondFactor.useEmail')}
                onResend={() => advanceChallenge(resendSecondFactor(challengeToken, 'email'))}
              />
            )}
          </View>
        </>
      )}
      <Footnote icon="shield-checkmark-outline">{t('auth.secondFactor.reason')}</Footnote>
    </Screen>
  );
}
