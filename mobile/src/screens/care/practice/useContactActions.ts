import type { Schema } from '@kiem/common/api';
import { useTranslation } from 'react-i18next';

import { useOverlays } from '../../../components/overlays/OverlayProvider';
import { useExternalApps } from '../../../hooks/device/useExternalApps';

export function formatAddress({ street, postcode, city }: Schema<'PracticeDetails'>): string {
  return `${street}, ${postcode} ${city}`;
}

/** Opens the maps app, dialer or mail composer, and says so when the text was copied instead. */
export function useContactActions() {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const { openMaps, openDialer, openMailComposer } = useExternalApps();

  async function reportCopy(outcome: Promise<'opened' | 'copied'>, message: string) {
    if ((await outcome) === 'copied') showToast(message, 'info');
  }

  return {
    openDirections: (address: string) =>
      reportCopy(openMaps(address), t('care.practice.addressCopied')),
    callNumber: (phone: string) => reportCopy(openDialer(phone), t('care.practice.phoneCopied')),
    composeMail: (email: string) =>
      reportCopy(openMailComposer(email), t('care.practice.emailCopied')),
  };
}
