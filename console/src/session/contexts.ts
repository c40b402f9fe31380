import type { Schema } from '@kiem/common/api';
import { createContext, use } from 'react';
import type { User } from './sessionStore';

export const UserContext = createContext<User | null>(null);
export const MembershipContext = createContext<Schema<'StaffMembership'> | null>(null);

export function useUser(): User {
  const user = use(UserContext);
  if (!user) throw new Error('useUser was called outside RequireSession');
  return user;
}

/** Returns the user's membership of the practice in the URL. */
export function useMembership(): Schema<'StaffMembership'> {
  const membership = use(MembershipContext);
  if (!membership) throw new Error('useMembership was called outside Shell');
  return membership;
}
