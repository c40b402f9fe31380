import { useWindowDimensions } from 'react-native';

import { useFontScale } from '../hooks/device/useFontScale';

const MIN_ROW_LAYOUT_WIDTH = 290;

/** True when text is so large for the screen's width that side-by-side content must stack. */
export function useIsCompactLayout(): boolean {
  const { width } = useWindowDimensions();
  return width / useFontScale() < MIN_ROW_LAYOUT_WIDTH;
}
