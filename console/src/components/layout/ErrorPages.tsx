import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, useRouteError } from 'react-router';
import { getButtonClasses } from '@/components/ui/Button';
import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';

function CenteredPage({ children }: { children: ReactNode }) {
  return (
    <main className="mx-auto grid min-h-dvh max-w-lg content-center p-6">
      <h1 className="sr-only">Kiem</h1>
      {children}
    </main>
  );
}

export function NotFoundPage() {
  const { t } = useTranslation();
  return (
    <CenteredPage>
      <EmptyState
        title={t('states.notFoundTitle')}
        description={t('states.notFoundText')}
        action={
          <Link to="/" className={getButtonClasses({ variant: 'primary' })}>
            {t('states.toStart')}
          </Link>
        }
      />
    </CenteredPage>
  );
}

export function RouteErrorPage() {
  const error = useRouteError();
  return (
    <CenteredPage>
      <ErrorState error={error} onRetry={() => location.reload()} />
    </CenteredPage>
  );
}
