import { useTranslation } from 'react-i18next';

/** Returns what to say about a file that did not open. */
export function useMediaFailureText(isOffline: boolean): { title: string; message: string } {
  const { t } = useTranslation();
  return isOffline
    ? { title: t('care.notAvailableOffline'), message: t('care.media.offlineMessage') }
    : { title: t('care.media.failedTitle'), message: t('care.media.failedMessage') };
}
