import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/feedback/Banner';
import { ConfirmationSheet } from '../../../components/overlays/ConfirmationSheet';
import { translateError } from '../../../i18n/errorMessages';

interface ExportSheetProps {
  title: string;
  message?: string;
  confirmLabel: string;
  onExport: () => Promise<void>;
  onClose: () => void;
}

/** Asks before medical data leaves the app, then runs `onExport`. Open for as long as it is mounted. */
export function ExportSheet({ title, message, confirmLabel, onExport, onClose }: ExportSheetProps) {
  const { t } = useTranslation();
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function runExport() {
    setIsBusy(true);
    setErrorMessage(null);
    try {
      await onExport();
      onClose();
    } catch (error) {
      setErrorMessage(translateError(t, error));
      setIsBusy(false);
    }
  }

  return (
    <ConfirmationSheet
      isOpen
      icon="shield-outline"
      tone="warning"
      title={title}
      message={message ?? t('care.media.exportWarning')}
      confirmLabel={confirmLabel}
      isBusy={isBusy}
      onConfirm={runExport}
      onClose={onClose}
    >
      {errorMessage !== null && <Banner tone="danger" message={errorMessage} />}
    </ConfirmationSheet>
  );
}
