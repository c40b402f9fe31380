import { Outlet } from 'react-router';
import { Toaster } from '@/components/ui/Toaster';
import { useIdleSignOut } from '@/session/useIdleSignOut';

export function SignedInLayout() {
  useIdleSignOut();
  return (
    <>
      <Outlet />
      <Toaster />
    </>
  );
}
