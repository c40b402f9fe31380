import { Activity, lazy, Suspense } from 'react';
import { Outlet } from 'react-router';
import { UserContext } from './contexts';
import { useSession } from './sessionStore';
import { useIdleSignOut } from './useIdleSignOut';

const SignInPage = lazy(async () => ({
  default: (await import('@/pages/auth/SignInPage')).SignInPage,
}));
const Toaster = lazy(async () => ({ default: (await import('@/components/ui/Toaster')).Toaster }));

function SignedInOutlet() {
  useIdleSignOut();
  return (
    <>
      <Outlet />
      <Suspense>
        <Toaster />
      </Suspense>
    </>
  );
}

/** Shows the sign-in page at the requested URL. A locked page stays mounted, hidden, behind it. */
export function RequireSession() {
  const session = useSession();
  return (
    <>
      {session.status !== 'signed_out' && (
        <Activity key={session.user.id} mode={session.status === 'active' ? 'visible' : 'hidden'}>
          <UserContext value={session.user}>
            <SignedInOutlet />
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
