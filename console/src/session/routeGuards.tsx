import { Navigate, Outlet } from 'react-router';
import { getPracticeRoute } from '@/routePaths';
import { useMembership, useUser } from './contexts';

export const LAST_PRACTICE_KEY = 'kiem.lastPracticeId';

/** Sends staff to the practice that they used last, and clients to their account. */
export function StartRedirect() {
  const { memberships } = useUser();
  const lastPracticeId = localStorage.getItem(LAST_PRACTICE_KEY);
  const membership =
    memberships.find(({ practiceId }) => practiceId === lastPracticeId) ?? memberships[0];
  return (
    <Navigate to={membership ? getPracticeRoute(membership.practiceId) : '/account'} replace />
  );
}

export function RequireAdmin() {
  const { role, practiceId } = useMembership();
  return role === 'admin' ? <Outlet /> : <Navigate to={getPracticeRoute(practiceId)} replace />;
}
