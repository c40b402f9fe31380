import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Navigate, Outlet, ScrollRestoration, useParams } from 'react-router';
import { MembershipContext, useUser } from '@/session/contexts';
import { LAST_PRACTICE_KEY } from '@/session/routeGuards';
import { Sidebar } from './Sidebar';

export function Shell() {
  const { t } = useTranslation();
  const { practiceId } = useParams();
  const membership = useUser().memberships.find((other) => other.practiceId === practiceId);

  useEffect(() => {
    if (membership) localStorage.setItem(LAST_PRACTICE_KEY, membership.practiceId);
  }, [membership]);

  if (!membership) return <Navigate to="/" replace />;
  return (
    <MembershipContext value={membership}>
      <a
        href="#main"
        className="card fixed top-2 left-2 z-20 px-4 py-3 font-medium not-focus:sr-only"
      >
        {t('navigation.skip')}
      </a>
      <div className="flex">
        <Sidebar />
        <main
          id="main"
          tabIndex={-1}
          className="min-w-0 flex-1 px-5 pt-8 pb-24 outline-none lg:px-9"
        >
          {/* The key drops one practice's page state before the next practice renders. */}
          <div key={membership.practiceId} className="mx-auto max-w-7xl">
            <Outlet />
          </div>
        </main>
      </div>
      <ScrollRestoration />
    </MembershipContext>
  );
}
