import { useStore } from 'zustand';

import { useDevice } from './useDevice';

export function usePreferences() {
  const { gateways, preferences } = useDevice();
  const { store, setLanguage, setAppearance, setLastExtrasWeek } = preferences;
  const { language, appearance, lastExtrasWeek } = useStore(store);
  return {
    language,
    isRightToLeft: gateways.display.isRightToLeft(),
    setLanguage,
    appearance,
    setAppearance,
    lastExtrasWeek,
    setLastExtrasWeek,
  };
}
