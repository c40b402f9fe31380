import { useSyncExternalStore } from 'react';

import { useDevice } from './useDevice';

export function useFontScale(): number {
  const { display } = useDevice().gateways;
  return useSyncExternalStore(display.onFontScaleChange, display.getFontScale);
}
