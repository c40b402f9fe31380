import type { AxiosInstance } from 'axios';

import type { Schema } from '@kiem/common/api';

import * as authApi from '../../api/auth';
import type { SessionService } from './session';

type Challenge = Schema<'SecondFactorChallenge'>;

export function createSignInActions(httpClient: AxiosInstance, session: SessionService) {
  /** Returns the next challenge, or null when `response` started the session. */
  async function continueSignIn(response: Schema<'LoginResponse'>): Promise<Challenge | null> {
    const tokens = authApi.extractTokens(response);
    if (tokens) await session.startSession(tokens);
    return response.secondFactor;
  }

  return {
    signIn: async (email: string, password: string) =>
      continueSignIn(await authApi.logIn(httpClient, email, password)),
    verifySecondFactor: async (challengeToken: string, code: string) =>
      continueSignIn(await authApi.verifySecondFactor(httpClient, challengeToken, code)),
    resendSecondFactor: (challengeToken: string, channel: Schema<'InvitationChannel'>) =>
      authApi.resendSecondFactor(httpClient, challengeToken, channel),
    requestPasswordReset: (email: string) => authApi.requestPasswordReset(httpClient, email),
  };
}

export type SignInActions = ReturnType<typeof createSignInActions>;
