import { Combobox } from '@base-ui/react/combobox';
import type { Schema } from '@kiem/common/api';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { X } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getDossierListQuery } from '@/api/dossiers';
import { translateError } from '@/api/errors';
import { Field } from '@/components/form/Field';
import { IconButton } from '@/components/ui/Button';
import { formatClientName } from '@/formatting/care';
import { formatDate } from '@/formatting/dates';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useMembership } from '@/session/contexts';

type DossierSummary = Schema<'DossierSummary'>;

const LIST_PARAMS = { filter: 'all', sort: 'name', order: 'asc', page: 1, pageSize: 8 } as const;

interface ClientFilterProps {
  value: DossierSummary | null;
  onChange: (dossier: DossierSummary | null) => void;
}

export function ClientFilter({ value, onChange }: ClientFilterProps) {
  const { t } = useTranslation(['accessLog', 'common']);
  const { practiceId } = useMembership();
  const [inputValue, setInputValue] = useState('');
  const [isOpen, setIsOpen] = useState(false);
  const search = useDebouncedValue(inputValue);
  const dossiersQuery = useQuery({
    ...getDossierListQuery(practiceId, { ...LIST_PARAMS, search }),
    enabled: isOpen,
    placeholderData: keepPreviousData,
  });

  return (
    <Combobox.Root<DossierSummary>
      items={dossiersQuery.data?.items ?? []}
      filter={null}
      value={value}
      onValueChange={onChange}
      onInputValueChange={setInputValue}
      onOpenChange={setIsOpen}
      itemToStringLabel={formatClientName}
      isItemEqualToValue={(dossier, other) => dossier.id === other.id}
    >
      <Field label={t('columns.client')}>
        {(controlProps) => (
          <div className="relative">
            <Combobox.Input
              placeholder={t('filters.allClients')}
              className="control pr-10"
              {...controlProps}
            />
            <Combobox.Clear
              render={
                <IconButton
                  icon={X}
                  label={t('filters.clearClient')}
                  className="absolute top-0.5 right-0.5"
                />
              }
            />
          </div>
        )}
      </Field>
      <Combobox.Portal container={document.getElementById('main')}>
        <Combobox.Positioner align="start" sideOffset={4} className="z-10">
          <Combobox.Popup className="card w-72 p-1.5 shadow-lg">
            <Combobox.Empty className="px-3 py-2 text-muted empty:p-0">
              {dossiersQuery.isError && translateError(dossiersQuery.error)}
              {dossiersQuery.isPending && t('common:states.loading')}
              {dossiersQuery.isSuccess && t('filters.noClients')}
            </Combobox.Empty>
            <Combobox.List aria-label={t('columns.client')}>
              {(dossier: DossierSummary) => (
                <Combobox.Item
                  key={dossier.id}
                  value={dossier}
                  className="cursor-pointer rounded-field px-3 py-2 data-highlighted:bg-primary-container"
                >
                  <p className="font-medium wrap-anywhere">{formatClientName(dossier)}</p>
                  <p className="text-xs text-muted">
                    {t('filters.dueDate', { date: formatDate(dossier.dueDate, 'medium') })}
                  </p>
                </Combobox.Item>
              )}
            </Combobox.List>
          </Combobox.Popup>
        </Combobox.Positioner>
      </Combobox.Portal>
    </Combobox.Root>
  );
}
