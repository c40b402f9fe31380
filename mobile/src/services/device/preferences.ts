import { isLanguage, type Language } from '@kiem/common/languages';

import type { Appearance } from '../../gateways/device';
import type { Gateways } from '../../gateways/Gateways';
import { createPreferencesStore, type Preferences } from '../../store/preferencesStore';
import { runInBackground } from '../backgroundTasks';
import { createSecureJson } from '../secureJson';

const FALLBACK_LANGUAGE: Language = 'en';

export interface PreferencesHandlers {
  /** Loads the texts and fonts of `language` and makes it the one that screens show. */
  loadLanguage(language: Language): Promise<void>;
  onBeforeReload(): Promise<void>;
}

export function createPreferencesService(
  { display, secureStore }: Gateways,
  handlers: PreferencesHandlers,
) {
  const storage = createSecureJson<Preferences>(secureStore, 'preferences');
  const deviceLanguage = display.getLanguageCodes().find(isLanguage) ?? FALLBACK_LANGUAGE;
  const store = createPreferencesStore(deviceLanguage);

  function updatePreferences(changes: Partial<Preferences>): Promise<void> {
    store.setState(changes);
    return storage.save(store.getState());
  }

  async function applyDirection(): Promise<void> {
    const { language, reloadedDirection } = store.getState();
    const isRightToLeft = language === 'ar';
    const direction = isRightToLeft ? 'rtl' : 'ltr';
    if (display.isRightToLeft() === isRightToLeft) {
      if (reloadedDirection) await updatePreferences({ reloadedDirection: null });
    } else if (reloadedDirection !== direction) {
      await updatePreferences({ reloadedDirection: direction });
      await handlers.onBeforeReload();
      await display.reloadWithDirection(isRightToLeft);
    }
  }

  return {
    store,
    updatePreferences,

    async restorePreferences(): Promise<void> {
      store.setState((await storage.load()) ?? {});
      const { appearance, language } = store.getState();
      display.setAppearance(appearance);
      await Promise.all([handlers.loadLanguage(language), applyDirection()]);
    },

    setLanguage: async (language: Language): Promise<void> => {
      await handlers.loadLanguage(language);
      await updatePreferences({ language });
      await applyDirection();
    },

    setAppearance: (appearance: Appearance): void => {
      display.setAppearance(appearance);
      runInBackground(updatePreferences({ appearance }));
    },

    setLastExtrasWeek: (lastExtrasWeek: number): void => {
      runInBackground(updatePreferences({ lastExtrasWeek }));
    },
  };
}

export type PreferencesService = ReturnType<typeof createPreferencesService>;
