import { createContext, use, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** True under the lock: `aria-hidden` hides elements, but does not stop an announcement. */
export const AnnouncementsMutedContext = createContext(false);

/** Has the screen reader speak `message` when it appears or changes. */
export function useAnnouncement(message: string | undefined): void {
  const isMuted = use(AnnouncementsMutedContext);
  useEffect(() => {
    if (message && !isMuted) AccessibilityInfo.announceForAccessibility(message);
  }, [isMuted, message]);
}
