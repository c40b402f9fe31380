import { useTranslation } from 'react-i18next';

/** Returns the texts of the system's biometric and passcode dialogs. */
export function useUnlockPrompt(): { promptMessage: string; cancelLabel: string } {
  const { t } = useTranslation();
  return { promptMessage: t('auth.lock.prompt'), cancelLabel: t('common.cancel') };
}
