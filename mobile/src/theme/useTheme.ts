import { createContext, use } from 'react';

import { useColorScheme } from '../hooks/device/useColorScheme';
import { PALETTES, type Colors } from './colors';

type ThemeVariant = keyof typeof PALETTES;

/** Selects the palette of a subtree: `<ThemeVariantContext value="extras">`. */
export const ThemeVariantContext = createContext<ThemeVariant>('care');

export function useTheme(): { colors: Colors; isDark: boolean } {
  const colorScheme = useColorScheme();
  const variant = use(ThemeVariantContext);
  return { colors: PALETTES[variant][colorScheme], isDark: colorScheme === 'dark' };
}
