import type { CalendarDate } from '@kiem/common/dates';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScanKindField } from '@/components/care/ScanKindField';
import { TermHint } from '@/components/care/TermHint';
import { CheckboxField } from '@/components/form/CheckboxField';
import { DateField, TimeField } from '@/components/form/dateFields';
import { ChoiceField, TextAreaField, TextField } from '@/components/form/fields';
import {
  APPOINTMENT_TYPES,
  MAX_DURATION_MINUTES,
  MIN_DURATION_MINUTES,
  type AppointmentInput,
  type AppointmentOutput,
} from './appointmentSchema';

interface AppointmentFieldsProps {
  control: Control<AppointmentInput, unknown, AppointmentOutput>;
  dueDate: CalendarDate;
}

export function AppointmentFields({ control, dueDate }: AppointmentFieldsProps) {
  const { t } = useTranslation(['appointments', 'common']);
  const [type, date] = useWatch({ control, name: ['type', 'date'] });

  return (
    <div className="space-y-4">
      <div className="grid grid-cols-[4fr_3fr_2fr] gap-3">
        <DateField
          control={control}
          name="date"
          label={t('form.date')}
          hint={<TermHint dueDate={dueDate} date={date} />}
        />
        <TimeField control={control} name="time" label={t('form.time')} hint={t('form.timeHint')} />
        <TextField
          control={control}
          name="durationMin"
          type="number"
          min={MIN_DURATION_MINUTES}
          max={MAX_DURATION_MINUTES}
          step={5}
          label={t('form.duration')}
        />
      </div>
      <ChoiceField
        control={control}
        name="type"
        label={t('columns.type')}
        options={APPOINTMENT_TYPES.map((value) => ({
          value,
          label: t(`common:appointmentTypes.${value}`),
        }))}
      />
      {type === 'scan' && (
        <ScanKindField control={control} name="scanKind" label={t('form.scanKind')} isOptional />
      )}
      <TextField control={control} name="location" label={t('form.location')} isOptional />
      <TextAreaField control={control} name="note" label={t('common:sharing.note')} isOptional />
      <CheckboxField control={control} name="shared" label={t('form.shared')} />
    </div>
  );
}
