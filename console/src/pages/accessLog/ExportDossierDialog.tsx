import { useTranslation } from 'react-i18next';
import { exportDossier } from '@/api/accessLog';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { formatClientName } from '@/formatting/care';
import { useToday } from '@/hooks/useToday';
import type { DossierContext } from '@/pages/dossier/dossierContext';

export function ExportDossierDialog({
  dossier,
  dossierKey,
  onClose,
}: DossierContext & { onClose: () => void }) {
  const { t } = useTranslation('accessLog');
  const date = useToday();
  const client = formatClientName(dossier);
  return (
    <ConfirmDialog
      variant="primary"
      title={t('export.title', { client })}
      description={t('export.text')}
      confirmLabel={t('export.confirm')}
      onConfirm={() => exportDossier(dossierKey, t('export.fileName', { client, date }))}
      onClose={onClose}
    />
  );
}
