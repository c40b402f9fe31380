import type { Schema } from '@kiem/common/api';
import { Search, X } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ClientPickerDialog } from '@/components/care/ClientPickerDialog';
import { Field } from '@/components/form/Field';
import { IconButton } from '@/components/ui/Button';
import { formatClientName } from '@/formatting/care';

interface ClientFilterProps {
  value: Schema<'DossierReference'> | undefined;
  onChange: (dossier: Schema<'DossierReference'> | undefined) => void;
}

export function ClientFilter({ value, onChange }: ClientFilterProps) {
  const { t } = useTranslation('accessLog');
  const [isPicking, setIsPicking] = useState(false);
  const valueText = value ? formatClientName(value) : t('filters.allClients');

  return (
    <Field label={t('columns.client')}>
      {({ id }) => (
        <div className="relative">
          <button
            id={id}
            type="button"
            aria-haspopup="dialog"
            aria-label={`${t('columns.client')}: ${valueText}`}
            onClick={() => setIsPicking(true)}
            className="control block truncate pr-10 text-left"
          >
            {valueText}
          </button>
          {value ? (
            <IconButton
              icon={X}
              label={t('filters.clearClient')}
              onClick={() => onChange(undefined)}
              className="absolute top-0 right-0"
            />
          ) : (
            <Search
              aria-hidden
              className="pointer-events-none absolute top-3.5 right-3 size-4 text-muted"
            />
          )}
          {isPicking && (
            <ClientPickerDialog
              title={t('filters.pickClient')}
              filter="all"
              onPick={(dossier) => {
                onChange(dossier);
                setIsPicking(false);
              }}
              onClose={() => setIsPicking(false)}
            />
          )}
        </div>
      )}
    </Field>
  );
}
