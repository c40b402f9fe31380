import { useStore } from 'zustand';

import { useServices } from '../useServices';

export function usePushSettings() {
  const { sessionStore, preferences, push } = useServices();
  const { user, pushPermission } = useStore(sessionStore);
  const isDismissed = useStore(preferences.store, (state) => state.isPushExplanationDismissed);
  const isEnabled = user?.pushEnabled ?? false;
  return {
    permission: pushPermission ?? 'undetermined',
    isEnabled,
    shouldExplain: isEnabled && pushPermission === 'undetermined' && !isDismissed,
    ...push.actions,
  };
}
