import { Activity, Suspense } from 'react';
import { createLazyComponent } from '@/createLazyComponent';
import { UserContext } from './contexts';
import { useSession } from './sessionStore';

const SignInPage = createLazyComponent(
  async () => (await import('@/pages/auth/SignInPage')).SignInPage,
);
const SignedInLayout = createLazyComponent(
  async () => (await import('@/components/layout/SignedInLayout')).SignedInLayout,
);

/** Shows the sign-in page at the requested URL. A locked page stays mounted, hidden, behind it. */
export function RequireSession() {
  const session = useSession();
  return (
    <>
      {session.status !== 'signed_out' && (
        <Activity key={session.user.id} mode={session.status === 'active' ? 'visible' : 'hidden'}>
          <UserContext value={session.user}>
            <Suspense>
              <SignedInLayout />
            </Suspense>
          </UserContext>
        </Activity>
      )}
      {session.status !== 'active' && (
        <Suspense>
          <SignInPage session={session} />
        </Suspense>
      )}
    </>
  );
}
