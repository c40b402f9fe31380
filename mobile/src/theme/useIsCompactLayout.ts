import { useWindowDimensions } from 'react-native';

import { useFontScale } from '../hooks/device/useFontScale';

const COMPACT_WIDTH = 310;
const NARROW_WIDTH = 360;

/** Returns the width of a screen that fits as much text at the default font size. */
function useEffectiveWidth(): number {
  return useWindowDimensions().width / useFontScale();
}

/** True when text is so large for the screen's width that side-by-side content must stack. */
export function useIsCompactLayout(): boolean {
  return useEffectiveWidth() < COMPACT_WIDTH;
}

/** True on a small phone or with enlarged text, where decoration gives way to long words. */
export function useIsNarrowLayout(): boolean {
  return useEffectiveWidth() < NARROW_WIDTH;
}
