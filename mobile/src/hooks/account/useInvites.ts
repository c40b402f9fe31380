import type { InviteActions } from '../../services/account/invites';
import { useServices } from '../useServices';

export function useInvites(): InviteActions {
  return useServices().invites;
}
