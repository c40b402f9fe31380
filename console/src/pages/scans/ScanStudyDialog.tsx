import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import { fetchLatestItem } from '@/api/queryClient';
import { createScanStudy, getScanStudiesQuery, updateScanStudy, type ScanStudy } from '@/api/scans';
import { ScanKindField } from '@/components/care/ScanKindField';
import { TermHint } from '@/components/care/TermHint';
import { DateField } from '@/components/form/dateFields';
import { TextAreaField } from '@/components/form/fields';
import { optionalText, requiredDate, requiredText } from '@/components/form/fieldSchemas';
import { FormDialog } from '@/components/form/FormDialog';
import { useApiForm } from '@/components/form/useApiForm';
import { formatClientName } from '@/formatting/care';
import { useToday } from '@/hooks/useToday';
import { useDossier } from '@/pages/dossier/dossierContext';
import { suggestScanKind } from './suggestScanKind';

const studySchema = z.object({
  version: z.number(),
  date: requiredDate,
  kind: requiredText,
  note: optionalText,
});

function toFormValues({ version, date, kind, note }: ScanStudy) {
  return { version, date, kind, note: note ?? '' };
}

interface ScanStudyDialogProps {
  /** The study to edit. Without it the dialog creates one. */
  study?: ScanStudy;
  /** The number of files that are uploaded after saving. */
  fileCount?: number;
  onSaved?: (study: ScanStudy) => void;
  onClose: () => void;
}

export function ScanStudyDialog({ study, fileCount = 0, onSaved, onClose }: ScanStudyDialogProps) {
  const { t } = useTranslation(['media', 'common']);
  const { dossier, dossierKey } = useDossier();
  const today = useToday();
  const form = useApiForm({
    schema: studySchema,
    defaultValues: study
      ? toFormValues(study)
      : { version: 0, date: today, kind: suggestScanKind(dossier.dueDate, today) ?? '', note: '' },
    onSubmit: async ({ version, ...values }, id) => {
      const savedStudy = await (study
        ? updateScanStudy(dossierKey, study.id, { version, ...values })
        : createScanStudy(dossierKey, { id, ...values }));
      onSaved?.(savedStudy);
      onClose();
    },
    loadLatest:
      study &&
      (async () => toFormValues(await fetchLatestItem(getScanStudiesQuery(dossierKey), study.id))),
  });
  const date = useWatch({ control: form.control, name: 'date' });
  const createLabel =
    fileCount > 0 ? t('scans.form.upload', { count: fileCount }) : t('scans.form.continue');

  return (
    <FormDialog
      form={form}
      title={t(study ? 'scans.form.editTitle' : 'scans.form.createTitle', {
        client: formatClientName(dossier),
      })}
      description={study ? undefined : t('upload.unsharedNotice')}
      submitLabel={study ? undefined : createLabel}
      onClose={onClose}
    >
      <ScanKindField control={form.control} name="kind" label={t('scans.form.kind')} />
      <DateField
        control={form.control}
        name="date"
        label={t('scans.form.date')}
        hint={<TermHint dueDate={dossier.dueDate} date={date} />}
      />
      <TextAreaField
        control={form.control}
        name="note"
        label={t('common:sharing.note')}
        isOptional
      />
    </FormDialog>
  );
}
