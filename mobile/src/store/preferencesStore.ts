import { createStore, type StoreApi } from 'zustand';

import type { Language } from '@kiem/common/languages';

import type { Appearance } from '../gateways/device';

export interface Preferences {
  language: Language;
  appearance: Appearance;
  lastExtrasWeek: number | null;
  isPushExplanationDismissed: boolean;
  /** The direction for which the app last reloaded; it prevents a reload loop. */
  reloadedDirection: 'ltr' | 'rtl' | null;
}

export type PreferencesStore = StoreApi<Preferences>;

export function createPreferencesStore(language: Language): PreferencesStore {
  return createStore<Preferences>(() => ({
    language,
    appearance: 'system',
    lastExtrasWeek: null,
    isPushExplanationDismissed: false,
    reloadedDirection: null,
  }));
}
