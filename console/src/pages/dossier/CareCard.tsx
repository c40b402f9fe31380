import { Archive, Download, Plus, Undo2 } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { undoEndOfCare } from '@/api/dossiers';
import { useAction } from '@/api/useAction';
import { Card } from '@/components/layout/Card';
import { Button } from '@/components/ui/Button';
import { showToast } from '@/components/ui/toastManager';
import { formatPracticeDate } from '@/formatting/dates';
import { ExportDossierDialog } from '@/pages/accessLog/ExportDossierDialog';
import type { DossierContext } from './dossierContext';
import { EndCareDialog } from './EndCareDialog';
import { NewDossierDialog } from './form/NewDossierDialog';

export function CareCard(context: DossierContext) {
  const { t } = useTranslation(['dossier', 'accessLog']);
  const { dossier, dossierKey } = context;
  const [openDialog, setOpenDialog] = useState<'end_care' | 'new_pregnancy' | 'export'>();
  const closeDialog = () => setOpenDialog(undefined);
  const resumption = useAction(
    () => undoEndOfCare(dossierKey),
    () => showToast(t('care.resumedToast')),
  );

  return (
    <Card title={t('care.title')}>
      <p className="text-muted">
        {dossier.archivedAt
          ? t('care.endedOn', { date: formatPracticeDate(dossier.archivedAt, 'long') })
          : t('care.inCare')}
      </p>
      <div className="mt-3 flex flex-wrap gap-2">
        {dossier.archivedAt ? (
          <>
            <Button
              size="small"
              icon={Undo2}
              isBusy={resumption.isPending}
              onClick={() => resumption.mutate()}
            >
              {t('care.resume')}
            </Button>
            <Button size="small" icon={Plus} onClick={() => setOpenDialog('new_pregnancy')}>
              {t('care.newPregnancy')}
            </Button>
          </>
        ) : (
          <Button size="small" icon={Archive} onClick={() => setOpenDialog('end_care')}>
            {t('care.end')}
          </Button>
        )}
        <Button size="small" icon={Download} onClick={() => setOpenDialog('export')}>
          {t('accessLog:export.action')}
        </Button>
      </div>
      {openDialog === 'export' && <ExportDossierDialog {...context} onClose={closeDialog} />}
      {openDialog === 'end_care' && (
        <EndCareDialog {...context} onUndo={() => resumption.mutate()} onClose={closeDialog} />
      )}
      {openDialog === 'new_pregnancy' && (
        <NewDossierDialog previousDossier={dossier} onClose={closeDialog} />
      )}
    </Card>
  );
}
