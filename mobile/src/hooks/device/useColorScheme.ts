import { useColorScheme as useSystemColorScheme } from 'react-native';
import { useStore } from 'zustand';

import { useDevice } from './useDevice';

export function useColorScheme(): 'light' | 'dark' {
  const appearance = useStore(useDevice().preferences.store, (state) => state.appearance);
  const systemScheme = useSystemColorScheme() === 'dark' ? 'dark' : 'light';
  return appearance === 'system' ? systemScheme : appearance;
}
