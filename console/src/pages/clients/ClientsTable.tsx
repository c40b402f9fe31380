import type { Schema } from '@kiem/common/api';
import { ArrowDown, ArrowUp, ChevronsUpDown } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { HeaderCell, Table } from '@/components/ui/Table';
import { ClientRow } from './ClientRow';
import type { ListParams } from './useListParams';

type Sorting = Pick<ListParams, 'sort' | 'order'>;

interface SortProps {
  params: Sorting;
  onSort: (sorting: Sorting) => void;
}

const ORDERS = {
  asc: { ariaSort: 'ascending', Icon: ArrowUp },
  desc: { ariaSort: 'descending', Icon: ArrowDown },
  none: { ariaSort: undefined, Icon: ChevronsUpDown },
} as const;

function SortHeaderCell({ sort, params, onSort }: SortProps & Pick<Sorting, 'sort'>) {
  const { t } = useTranslation('clients');
  const order = params.sort === sort ? params.order : 'none';
  const { ariaSort, Icon } = ORDERS[order];
  return (
    <HeaderCell aria-sort={ariaSort}>
      <button
        type="button"
        onClick={() => onSort({ sort, order: order === 'asc' ? 'desc' : 'asc' })}
        className="flex h-11 items-center gap-1 rounded-sm hover:text-foreground"
      >
        {t(`columns.${sort}`)}
        <Icon aria-hidden className="size-3.5" />
      </button>
    </HeaderCell>
  );
}

export function ClientsTable({
  dossiers,
  ...sortProps
}: SortProps & { dossiers: Schema<'DossierSummary'>[] }) {
  const { t } = useTranslation('clients');
  return (
    <Table
      label={t('title')}
      header={
        <>
          <SortHeaderCell sort="name" {...sortProps} />
          <HeaderCell className="@max-2xl:hidden">{t('columns.pregnancy')}</HeaderCell>
          <SortHeaderCell sort="due_date" {...sortProps} />
          <HeaderCell className="@max-4xl:hidden">{t('columns.nextAppointment')}</HeaderCell>
          <HeaderCell>{t('columns.invite')}</HeaderCell>
          <HeaderCell>{t('columns.dossier')}</HeaderCell>
        </>
      }
    >
      {dossiers.map((dossier) => (
        <ClientRow key={dossier.id} dossier={dossier} />
      ))}
    </Table>
  );
}
