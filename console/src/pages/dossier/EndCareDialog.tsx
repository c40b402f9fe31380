import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { endCare } from '@/api/dossiers';
import { LabeledCheckbox } from '@/components/ui/Checkbox';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { showUndoToast } from '@/components/ui/toastManager';
import { formatClientName } from '@/formatting/care';
import type { DossierContext } from './dossierContext';

interface EndCareDialogProps extends DossierContext {
  onUndo: () => void;
  onClose: () => void;
}

export function EndCareDialog({ dossier, dossierKey, onUndo, onClose }: EndCareDialogProps) {
  const { t } = useTranslation('dossier');
  const [cancelAppointments, setCancelAppointments] = useState(true);

  async function confirmEndOfCare(): Promise<void> {
    await endCare(dossierKey, cancelAppointments);
    showUndoToast(t('care.endedToast'), onUndo);
  }

  return (
    <ConfirmDialog
      variant="primary"
      title={t('care.endTitle', { name: formatClientName(dossier) })}
      description={t('care.endText')}
      confirmLabel={t('care.end')}
      onConfirm={confirmEndOfCare}
      onClose={onClose}
    >
      <LabeledCheckbox
        label={t('care.cancelAppointments')}
        checked={cancelAppointments}
        onCheckedChange={setCancelAppointments}
      />
    </ConfirmDialog>
  );
}
