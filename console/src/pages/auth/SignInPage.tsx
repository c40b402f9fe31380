import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { AuthLayout } from '@/components/layout/AuthLayout';
import { Alert } from '@/components/ui/Alert';
import { createLazyComponent } from '@/createLazyComponent';
import { useSecondFactor } from '@/pages/secondFactor/useSecondFactor';
import { discardLockedSession, startSession } from '@/session/sessionLifecycle';
import type { Session } from '@/session/sessionStore';
import { SignInForm } from './SignInForm';

const SecondFactorPage = createLazyComponent(
  async () => (await import('@/pages/secondFactor/SecondFactorPage')).SecondFactorPage,
);

export function SignInPage({ session }: { session: Exclude<Session, { status: 'active' }> }) {
  const { t } = useTranslation('auth');
  const isLocked = session.status === 'locked';
  const secondFactor = useSecondFactor(startSession);

  if (secondFactor.step) return <SecondFactorPage step={secondFactor.step} flow={secondFactor} />;
  return (
    <AuthLayout title={t('signIn.title')} description={t('signIn.intro')}>
      {session.reason && (
        <Alert tone="primary">
          {t(`signIn.reasons.${session.reason}`)} {isLocked && t('signIn.inputKept')}
        </Alert>
      )}
      <SignInForm
        fixedEmail={isLocked ? session.user.email : undefined}
        onResponse={secondFactor.handleResponse}
      />
      <p className="text-center">
        {isLocked ? (
          <button type="button" className="link" onClick={() => void discardLockedSession()}>
            {t('signIn.otherAccount')}
          </button>
        ) : (
          <Link to="/forgot-password" className="link">
            {t('signIn.forgot')}
          </Link>
        )}
      </p>
    </AuthLayout>
  );
}
