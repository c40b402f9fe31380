import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField } from '@/components/form/dateFields';
import { FieldRow } from '@/components/form/Field';
import { TextField } from '@/components/form/fields';
import { formatGestationalAge } from '@/formatting/care';
import { isCalendarDate } from '@/formatting/dateInput';
import { useToday } from '@/hooks/useToday';
import type { DossierInput, DossierOutput } from './dossierSchema';

export type DateFieldName = 'startDate' | 'dueDate';

interface PregnancyFieldsProps {
  control: Control<DossierInput, unknown, DossierOutput>;
  dueDateHint: string;
  onDateChange?: (name: DateFieldName, date: string) => void;
}

export function PregnancyFields({ control, dueDateHint, onDateChange }: PregnancyFieldsProps) {
  const { t } = useTranslation('dossier');
  const today = useToday();
  const dueDate = useWatch({ control, name: 'dueDate' });
  const termHint =
    isCalendarDate(dueDate) && t('form.termToday', { term: formatGestationalAge(dueDate, today) });

  return (
    <>
      <FieldRow>
        <DateField
          control={control}
          name="startDate"
          label={t('fields.startDate')}
          hint={t('form.startDateHint')}
          onValueChange={(date) => onDateChange?.('startDate', date)}
        />
        <DateField
          control={control}
          name="dueDate"
          label={t('fields.dueDate')}
          hint={
            <>
              <span className="font-medium text-accent">{termHint}</span> {dueDateHint}
            </>
          }
          onValueChange={(date) => onDateChange?.('dueDate', date)}
        />
      </FieldRow>
      <TextField
        control={control}
        name="label"
        label={t('fields.label')}
        placeholder={t('form.labelPlaceholder')}
        isOptional
      />
    </>
  );
}
