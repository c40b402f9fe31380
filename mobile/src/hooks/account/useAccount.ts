import type { AccountActions } from '../../services/account/account';
import { useServices } from '../useServices';

export function useAccount(): AccountActions {
  return useServices().account.actions;
}
