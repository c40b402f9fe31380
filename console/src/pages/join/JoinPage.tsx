import type { Schema } from '@kiem/common/api';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, Navigate, useLocation } from 'react-router';
import { getStaffInviteQuery, type LoginResponse } from '@/api/account';
import { getErrorCode } from '@/api/errors';
import { AuthLayout } from '@/components/layout/AuthLayout';
import { QueryContent } from '@/components/layout/QueryContent';
import { ListSkeleton } from '@/components/layout/Skeleton';
import { Alert } from '@/components/ui/Alert';
import { getButtonClasses } from '@/components/ui/Button';
import { SignInForm } from '@/pages/auth/SignInForm';
import { SecondFactorPage } from '@/pages/secondFactor/SecondFactorPage';
import { useSecondFactor } from '@/pages/secondFactor/useSecondFactor';
import { getPracticeRoute } from '@/routePaths';
import { startSession } from '@/session/sessionLifecycle';
import { useSession } from '@/session/sessionStore';
import { CurrentUserForm, NewUserForm } from './joinForms';

function JoinSteps({ token, invite }: { token: string; invite: Schema<'StaffInvitePreview'> }) {
  const { t } = useTranslation(['account', 'auth', 'common']);
  const session = useSession();
  const secondFactor = useSecondFactor(startSession);
  const [isAccepted, setIsAccepted] = useState(false);
  const user =
    session.status === 'active' && session.user.email === invite.email ? session.user : null;

  async function handleAccepted(response: LoginResponse): Promise<void> {
    await secondFactor.handleResponse(response);
    setIsAccepted(true);
  }

  if (secondFactor.step) return <SecondFactorPage step={secondFactor.step} flow={secondFactor} />;
  if (isAccepted) {
    const membership = user?.memberships.find(
      ({ practiceName }) => practiceName === invite.practiceName,
    );
    return <Navigate to={membership ? getPracticeRoute(membership.practiceId) : '/'} replace />;
  }
  return (
    <AuthLayout
      title={t('join.title', { practice: invite.practiceName })}
      description={t('join.intro', { role: t(`common:roles.${invite.role}`).toLowerCase() })}
    >
      {!invite.accountExists && (
        <NewUserForm token={token} email={invite.email} onAccepted={handleAccepted} />
      )}
      {invite.accountExists && user && (
        <CurrentUserForm
          token={token}
          defaultName={user.memberships[0]?.name ?? ''}
          onAccepted={handleAccepted}
        />
      )}
      {invite.accountExists && !user && (
        <>
          <Alert tone="primary">{t('join.signInFirst')}</Alert>
          <SignInForm fixedEmail={invite.email} onResponse={secondFactor.handleResponse} />
          <p className="text-center">
            <Link to="/forgot-password" className="link">
              {t('auth:signIn.forgot')}
            </Link>
          </p>
        </>
      )}
    </AuthLayout>
  );
}

export function JoinPage() {
  const { t } = useTranslation(['account', 'auth']);
  // Browsers send no fragment to the server, which keeps the token out of its logs.
  const token = useLocation().hash.slice(1);
  const inviteQuery = useQuery(getStaffInviteQuery(token));

  if (inviteQuery.data) return <JoinSteps key={token} token={token} invite={inviteQuery.data} />;
  if (['invite_invalid', 'validation_failed'].includes(getErrorCode(inviteQuery.error))) {
    return (
      <AuthLayout title={t('join.invalidTitle')} description={t('join.invalidText')}>
        <Link to="/" className={getButtonClasses({ variant: 'primary', size: 'fullWidth' })}>
          {t('auth:signIn.submit')}
        </Link>
      </AuthLayout>
    );
  }
  return (
    <AuthLayout title={t('join.loadingTitle')}>
      <QueryContent query={inviteQuery} skeleton={<ListSkeleton rowCount={3} />}>
        {() => null}
      </QueryContent>
    </AuthLayout>
  );
}
