import { LANGUAGE_NAMES } from '@kiem/common/languages';
import { calculateStartDate, getDueDateAdjustment } from '@kiem/common/pregnancy';
import { Pencil } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { updateDossier } from '@/api/dossiers';
import { useAction } from '@/api/useAction';
import { Card } from '@/components/layout/Card';
import { Alert } from '@/components/ui/Alert';
import { Button, IconButton } from '@/components/ui/Button';
import { showToast } from '@/components/ui/toastManager';
import { formatDate } from '@/formatting/dates';
import { useToday } from '@/hooks/useToday';
import type { DossierContext } from './dossierContext';
import { getDossierFields } from './form/dossierSchema';
import { EditDossierDialog } from './form/EditDossierDialog';

function AlignStartDateOffer({ dossier, dossierKey }: DossierContext) {
  const { t } = useTranslation('dossier');
  const today = useToday();
  const adjustmentDays = getDueDateAdjustment(dossier.startDate, dossier.dueDate);
  const startDate = calculateStartDate(dossier.dueDate);
  const alignment = useAction(
    () =>
      updateDossier(dossierKey, {
        ...getDossierFields(dossier),
        startDate,
        version: dossier.version,
      }),
    () => showToast(t('details.aligned')),
  );

  if (adjustmentDays === 0 || startDate > today) return null;
  return (
    <div className="mt-3 text-xs">
      <Alert
        tone="primary"
        actions={
          <Button size="small" isBusy={alignment.isPending} onClick={() => alignment.mutate()}>
            {t('details.align')}
          </Button>
        }
      >
        {t('details.adjusted', {
          count: Math.abs(adjustmentDays),
          date: formatDate(startDate, 'long'),
        })}
      </Alert>
    </div>
  );
}

export function DetailsCard(context: DossierContext) {
  const { t } = useTranslation('dossier');
  const [isEditing, setIsEditing] = useState(false);
  const { dossier } = context;
  const details = [
    ['email', dossier.email],
    ['phone', dossier.phoneDisplay],
    ['dateOfBirth', dossier.dateOfBirth && formatDate(dossier.dateOfBirth, 'long')],
    ['language', LANGUAGE_NAMES[dossier.language]],
    ['label', dossier.label],
    ['startDate', formatDate(dossier.startDate, 'long')],
    ['dueDate', formatDate(dossier.dueDate, 'long')],
  ] as const;

  return (
    <Card
      title={t('details.title')}
      action={
        <IconButton
          icon={Pencil}
          label={t('details.edit')}
          onClick={() => setIsEditing(true)}
          className="-mr-3"
        />
      }
    >
      <dl className="space-y-2.5">
        {details
          .filter(([, value]) => value)
          .map(([name, value]) => (
            <div key={name}>
              <dt className="text-xs text-muted">{t(`fields.${name}`)}</dt>
              <dd className="wrap-anywhere">{value}</dd>
            </div>
          ))}
      </dl>
      <AlignStartDateOffer {...context} />
      {isEditing && <EditDossierDialog {...context} onClose={() => setIsEditing(false)} />}
    </Card>
  );
}
