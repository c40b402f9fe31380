import type { Schema } from '@kiem/common/api';

import {
  createAccount,
  createSession,
  createTokens,
  ErrorReply,
  findAccount,
  requireSession,
  VERIFICATION_CODE,
  type Account,
  type ApiRequest,
  type ApiState,
  type Routes,
} from './state';

const EMPTY_LOGIN = {
  accessToken: null,
  refreshToken: null,
  secondFactor: null,
  recoveryCodes: null,
};

function checkCode(field: string, code: string | undefined): void {
  if (code !== VERIFICATION_CODE) {
    throw new ErrorReply(422, 'validation_failed', { [field]: 'wrong_code' });
  }
}

function checkPassword(request: ApiRequest, password: string | undefined): Account {
  const { account } = requireSession(request);
  if (password !== account.password) throw new ErrorReply(403, 'wrong_password');
  return account;
}

function createChallenge(email: string, method: 'sms' | 'email'): Schema<'SecondFactorChallenge'> {
  const maskedTarget = method === 'sms' ? '•••• 78' : 's•••@example.org';
  return { challengeToken: email, method, maskedTarget, totpUri: null };
}

export function createAuthRoutes(state: ApiState): Routes {
  const findSession = ({ input }: ApiRequest) =>
    [...state.sessions].find(({ refreshToken }) => refreshToken === input.refreshToken);

  return {
    'POST /auth/login': ({ input }): Schema<'LoginResponse'> => {
      const account = findAccount(state, input.email);
      if (!account || account.password !== input.password) {
        throw new ErrorReply(401, 'invalid_credentials');
      }
      const { email, phone } = account.user;
      return account.hasSecondFactor
        ? { ...EMPTY_LOGIN, secondFactor: createChallenge(email, phone ? 'sms' : 'email') }
        : { ...EMPTY_LOGIN, ...createSession(state, account) };
    },
    'POST /auth/second-factor': ({ input }): Schema<'LoginResponse'> => {
      const account = findAccount(state, input.challengeToken);
      if (!account) throw new ErrorReply(410, 'challenge_expired');
      checkCode('code', input.code);
      return { ...EMPTY_LOGIN, ...createSession(state, account) };
    },
    'POST /auth/second-factor/resend': ({ input }) =>
      createChallenge(input.challengeToken ?? '', input.channel === 'sms' ? 'sms' : 'email'),
    'POST /auth/refresh': (request): Schema<'TokenResponse'> => {
      const tokens = createTokens();
      Object.assign(requireSession({ ...request, session: findSession(request) }), tokens);
      return tokens;
    },
    'POST /auth/logout': (request) => {
      const session = findSession(request);
      if (session) state.sessions.delete(session);
    },
    'POST /auth/forgot': () => undefined,
  };
}

export function createInviteRoutes(state: ApiState): Routes {
  function findInvite({ input }: ApiRequest) {
    const code = (input.code ?? '').replace(/[\s-]/g, '').toUpperCase();
    const invite = state.invites.get(code);
    const record = invite && state.dossiers.get(invite.dossierId);
    if (!invite || !record) throw new ErrorReply(410, 'invite_invalid');
    return { code, invite, record };
  }

  return {
    'POST /invites/preview': (request): Schema<'InvitePreview'> => {
      const { invite, record } = findInvite(request);
      return {
        practiceName: record.dossier.practice.name,
        practiceCity: record.dossier.practice.city,
        channel: invite.email ? 'email' : 'sms',
        email: invite.email,
        language: 'en',
        accountExists: findAccount(state, invite.email) !== undefined,
        requiresDateOfBirth: invite.dateOfBirth !== null,
      };
    },
    'POST /invites/verify-email': (request) => void findInvite(request),
    'POST /invites/accept': (request): Schema<'AcceptInviteResponse'> => {
      const { input, session } = request;
      const { code, invite, record } = findInvite(request);
      if (invite.dateOfBirth && input.dateOfBirth !== invite.dateOfBirth) {
        const dateOfBirth = input.dateOfBirth ? 'date_of_birth_mismatch' : 'required';
        throw new ErrorReply(422, 'validation_failed', { dateOfBirth });
      }
      const invitedAccount = findAccount(state, invite.email);
      if (session && invitedAccount && invitedAccount !== session.account) {
        throw new ErrorReply(403, 'invite_for_other_account');
      }
      const email = invite.email ?? input.email ?? '';
      if (!session && !invite.email) checkCode('emailCode', input.emailCode);
      if (!session && findAccount(state, email)) throw new ErrorReply(409, 'account_exists');
      const account = session?.account ?? createAccount(state, email, input.password ?? '');
      record.userId = account.user.id;
      state.invites.delete(code);
      const tokens = session ? null : createSession(state, account);
      return { dossierId: invite.dossierId, accessToken: null, refreshToken: null, ...tokens };
    },
  };
}

export function createAccountRoutes(state: ApiState): Routes {
  return {
    'GET /me': (request) => requireSession(request).account.user,
    'PUT /me': (request) => Object.assign(requireSession(request).account.user, request.input),
    'DELETE /me': (request) => {
      const { account } = requireSession(request);
      state.accounts.delete(account);
      state.sessions = new Set([...state.sessions].filter((other) => other.account !== account));
    },
    'POST /me/password': (request) => {
      const { currentPassword, newPassword = '' } = request.input;
      checkPassword(request, currentPassword).password = newPassword;
    },
    'POST /me/verify-password': (request) => void checkPassword(request, request.input.password),
    'POST /me/contact': (request) => {
      const { password, channel = '', target = '' } = request.input;
      checkPassword(request, password).contactChange = { channel, target };
    },
    'POST /me/contact/confirm': (request) => {
      const { user, contactChange } = requireSession(request).account;
      if (!contactChange) throw new ErrorReply(410, 'challenge_expired');
      checkCode('code', request.input.code);
      const { channel, target } = contactChange;
      const changes =
        channel === 'sms' ? { phone: target, phoneDisplay: target } : { email: target };
      return Object.assign(user, changes);
    },
    'POST /devices': (request) => void requireSession(request),
    'POST /feedback': (request) => void requireSession(request),
  };
}
