import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useIsBehindLock } from '../../hooks/device/useIsBehindLock';

/** Has the screen reader speak `message` when it appears or changes. */
export function useAnnouncement(message: string | undefined): void {
  const isMuted = useIsBehindLock();
  useEffect(() => {
    if (message && !isMuted) AccessibilityInfo.announceForAccessibility(message);
  }, [isMuted, message]);
}
