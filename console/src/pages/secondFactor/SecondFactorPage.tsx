import { SentCodeStep, TotpEnrollmentStep, TotpStep } from './challengeSteps';
import { RecoveryCodesStep } from './RecoveryCodesStep';
import type { SecondFactorFlow, SecondFactorStep } from './useSecondFactor';

export function SecondFactorPage({
  step,
  flow,
}: {
  step: SecondFactorStep;
  flow: SecondFactorFlow;
}) {
  if (step.type === 'recovery_codes') {
    return (
      <RecoveryCodesStep
        recoveryCodes={step.recoveryCodes}
        onContinue={flow.acknowledgeRecoveryCodes}
      />
    );
  }
  const { challenge } = step;
  if (challenge.method === 'sms' || challenge.method === 'email') {
    return <SentCodeStep challenge={challenge} flow={flow} channel={challenge.method} />;
  }
  if (challenge.totpUri) {
    return <TotpEnrollmentStep challenge={challenge} flow={flow} totpUri={challenge.totpUri} />;
  }
  return <TotpStep challenge={challenge} flow={flow} />;
}
