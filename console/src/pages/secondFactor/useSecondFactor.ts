import { useState } from 'react';
import type { Challenge, LoginResponse } from '@/api/account';
import { requestAccessToken } from '@/api/client';

export type SecondFactorStep =
  { type: 'challenge'; challenge: Challenge } | { type: 'recovery_codes'; recoveryCodes: string[] };

export type SecondFactorFlow = ReturnType<typeof useSecondFactor>;

/** Leads from a login response through its remaining steps to `onSignedIn`. */
export function useSecondFactor(onSignedIn: (accessToken: string) => Promise<void>) {
  const [step, setStep] = useState<SecondFactorStep>();

  async function finishSignIn(accessToken: string): Promise<void> {
    await onSignedIn(accessToken);
    setStep(undefined);
  }

  async function handleResponse({
    secondFactor,
    recoveryCodes,
    accessToken,
  }: LoginResponse): Promise<void> {
    if (secondFactor) setStep({ type: 'challenge', challenge: secondFactor });
    else if (recoveryCodes) setStep({ type: 'recovery_codes', recoveryCodes });
    else if (accessToken) await finishSignIn(accessToken);
  }

  return {
    step,
    handleResponse,
    replaceChallenge: (challenge: Challenge) => setStep({ type: 'challenge', challenge }),
    // The first access token may have expired while the user was storing the codes.
    acknowledgeRecoveryCodes: async () => finishSignIn(await requestAccessToken()),
    cancel: () => setStep(undefined),
  };
}
