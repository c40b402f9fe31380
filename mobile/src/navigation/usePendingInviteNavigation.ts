import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { usePendingInviteCode } from '../hooks/account/usePendingInviteCode';
import { useSession } from '../hooks/account/useSession';
import type { RootStackParams } from './routes';

/** Opens AcceptInvite for an invite link, and again after the sign-in that the invite asked for. */
export function usePendingInviteNavigation(
  navigationRef: NavigationContainerRefWithCurrent<RootStackParams>,
  isNavigationReady: boolean,
): void {
  const code = usePendingInviteCode();
  const { isSignedIn } = useSession();
  const wasSignedInRef = useRef(isSignedIn);

  useEffect(() => {
    const hasJustSignedIn = isSignedIn && !wasSignedInRef.current;
    wasSignedInRef.current = isSignedIn;
    if (!isNavigationReady || code === null) return;
    if (navigationRef.getRootState()?.routes.some(({ name }) => name === 'AcceptInvite')) return;
    navigationRef.navigate('AcceptInvite', hasJustSignedIn ? { confirmedCode: code } : undefined);
  }, [code, isNavigationReady, isSignedIn, navigationRef]);
}
