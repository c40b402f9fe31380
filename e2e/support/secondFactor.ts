import type { Schema } from '@kiem/common/api';
import { URI } from 'otpauth';
import type { ApiClient, Login } from './api';
import type { Inbox } from './inbox';

type LoginResponse = Schema<'LoginResponse'>;

const TOTP_PERIOD_MS = 30_000;

export function waitForSignInCode(
  inbox: Inbox,
  recipient: string,
  matchCount = 1,
): Promise<string> {
  return inbox.waitForMatch(recipient, /(?<![\w#-])(\d{6})\b/, matchCount);
}

/** Enrolls an authenticator for a staff member who has none, through the API. */
export async function enrollTotp(publicApi: ApiClient, inbox: Inbox, login: Login) {
  const answerChallenge = ({ secondFactor }: LoginResponse, code: string) =>
    publicApi.post<LoginResponse>('/auth/second-factor', {
      challengeToken: secondFactor?.challengeToken,
      code,
    });

  const emailStep = await publicApi.post<LoginResponse>('/auth/login', {
    ...login,
    audience: 'console',
  });
  const enrollmentStep = await answerChallenge(
    emailStep,
    await waitForSignInCode(inbox, login.email),
  );
  const totp = URI.parse(enrollmentStep.secondFactor?.totpUri ?? '');
  const { accessToken, recoveryCodes } = await answerChallenge(enrollmentStep, totp.generate());
  return {
    api: publicApi.withAccessToken(accessToken),
    recoveryCodes,
    // The server refuses a replay of the current period's code, and accepts the next period's.
    generateNextCode: () => totp.generate({ timestamp: Date.now() + TOTP_PERIOD_MS }),
  };
}
