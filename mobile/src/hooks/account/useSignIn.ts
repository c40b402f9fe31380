import type { SignInActions } from '../../services/account/signIn';
import { useServices } from '../useServices';

export function useSignIn(): SignInActions {
  return useServices().signIn;
}
