import type { Schema } from '@kiem/common/api';
import { useMutation, useQuery } from '@tanstack/react-query';
import { Download } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  exportAccessLog,
  getAccessLogActorsQuery,
  getPracticeAccessLogQuery,
  type AccessLogFilters,
} from '@/api/accessLog';
import { DateInput } from '@/components/form/dateInputs';
import { Field } from '@/components/form/Field';
import { PageHeader } from '@/components/layout/Headers';
import { Button } from '@/components/ui/Button';
import { Select } from '@/components/ui/Select';
import { showErrorToast } from '@/components/ui/toastManager';
import { isCalendarDate } from '@/formatting/dateInput';
import { useToday } from '@/hooks/useToday';
import { useMembership } from '@/session/contexts';
import { AccessLogTable } from './AccessLogTable';
import { ClientFilter } from './ClientFilter';

interface FilterProps {
  label: string;
  /** Receives undefined when the filter is empty or incomplete. */
  onChange: (value: string | undefined) => void;
}

function DateFilter({ label, onChange }: FilterProps) {
  const [value, setValue] = useState('');
  const [isFocused, setIsFocused] = useState(false);
  const isInvalid = !isFocused && value !== '' && !isCalendarDate(value);

  function handleChange(nextValue: string): void {
    setValue(nextValue);
    onChange(isCalendarDate(nextValue) ? nextValue : undefined);
  }

  return (
    <Field label={label} errorCode={isInvalid ? 'invalid_date' : undefined}>
      {(controlProps) => (
        <DateInput
          value={value}
          onChange={handleChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          {...controlProps}
        />
      )}
    </Field>
  );
}

function ActorFilter({ label, onChange }: FilterProps) {
  const { t } = useTranslation('accessLog');
  const { data: actors = [] } = useQuery(getAccessLogActorsQuery(useMembership().practiceId));
  return (
    <Field label={label}>
      {(controlProps) => (
        <Select
          options={[
            { value: '', label: t('filters.allActors') },
            ...actors.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          onChange={({ target }) => onChange(target.value || undefined)}
          {...controlProps}
        />
      )}
    </Field>
  );
}

export function AccessLogPage() {
  const { t } = useTranslation('accessLog');
  const { practiceId } = useMembership();
  const date = useToday();
  const [actorId, setActorId] = useState<string>();
  const [dossier, setDossier] = useState<Schema<'DossierReference'>>();
  const [from, setFrom] = useState<string>();
  const [to, setTo] = useState<string>();
  const filters: AccessLogFilters = { actorId, dossierId: dossier?.id, from, to };
  const csvExport = useMutation({
    mutationFn: () => exportAccessLog(practiceId, filters, t('csv.fileName', { date })),
    onError: showErrorToast,
  });

  return (
    <>
      <PageHeader
        title={t('title')}
        subtitle={t('subtitle')}
        actions={
          <Button icon={Download} isBusy={csvExport.isPending} onClick={() => csvExport.mutate()}>
            {t('csv.action')}
          </Button>
        }
      />
      <search className="mb-4 grid grid-cols-2 gap-3 lg:grid-cols-[3fr_3fr_2fr_2fr]">
        <ActorFilter label={t('filters.actor')} onChange={setActorId} />
        <ClientFilter value={dossier} onChange={setDossier} />
        <DateFilter label={t('filters.from')} onChange={setFrom} />
        <DateFilter label={t('filters.to')} onChange={setTo} />
      </search>
      <AccessLogTable queryOptions={getPracticeAccessLogQuery(practiceId, filters)} showsClient />
    </>
  );
}
