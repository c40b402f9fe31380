import type { Schema } from '@kiem/common/api';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getDossierListQuery, type DossierListParams } from '@/api/dossiers';
import { QueryContent } from '@/components/layout/QueryContent';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Dialog, DialogBody } from '@/components/ui/Dialog';
import { SearchInput } from '@/components/ui/SearchInput';
import { formatClientName, formatGestationalAge } from '@/formatting/care';
import { formatDate } from '@/formatting/dates';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useToday } from '@/hooks/useToday';
import { useMembership } from '@/session/contexts';

const RESULT_COUNT = 6;

interface ClientPickerDialogProps {
  title: string;
  filter: DossierListParams['filter'];
  onPick: (dossier: Schema<'DossierReference'>) => void;
  onClose: () => void;
}

export function ClientPickerDialog({ title, filter, onPick, onClose }: ClientPickerDialogProps) {
  const { t } = useTranslation('clients');
  const { practiceId } = useMembership();
  const today = useToday();
  const [searchText, setSearchText] = useState('');
  const listQuery = useQuery({
    ...getDossierListQuery(practiceId, {
      search: useDebouncedValue(searchText.trim()),
      filter,
      sort: 'name',
      order: 'asc',
      page: 1,
      pageSize: RESULT_COUNT,
    }),
    placeholderData: keepPreviousData,
  });

  return (
    <Dialog size="small" title={title} onClose={onClose}>
      <DialogBody>
        <SearchInput label={t('search')} value={searchText} onChange={setSearchText} />
        <div className="min-h-92">
          <QueryContent query={listQuery}>
            {({ items, total }) => (
              <>
                <ul>
                  {items.map((dossier) => (
                    <li key={dossier.id}>
                      <button
                        type="button"
                        onClick={() => onPick(dossier)}
                        className="flex h-14 w-full items-center gap-3 rounded-field px-2 text-left hover:bg-background"
                      >
                        <Avatar name={formatClientName(dossier)} />
                        <span className="min-w-0 flex-1">
                          <span className="block truncate font-semibold">
                            {formatClientName(dossier)}
                          </span>
                          <span className="block truncate text-xs text-muted">
                            {dossier.email ?? dossier.phoneDisplay}
                          </span>
                        </span>
                        {dossier.archivedAt ? (
                          <Badge tone="neutral">{formatDate(dossier.dueDate, 'medium')}</Badge>
                        ) : (
                          <Badge tone="accent">
                            {formatGestationalAge(dossier.dueDate, today)}
                          </Badge>
                        )}
                      </button>
                    </li>
                  ))}
                </ul>
                <p role="status" className="mt-3 text-center text-xs text-muted">
                  {total === 0 && t('picker.none')}
                  {total > items.length && t('picker.more', { count: total - items.length })}
                </p>
              </>
            )}
          </QueryContent>
        </div>
      </DialogBody>
    </Dialog>
  );
}
