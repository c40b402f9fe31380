import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { Plus } from 'lucide-react';
import { Suspense, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getDossierListQuery } from '@/api/dossiers';
import { EmptyState } from '@/components/layout/EmptyState';
import { PageHeader } from '@/components/layout/Headers';
import { QueryContent } from '@/components/layout/QueryContent';
import { ListSkeleton } from '@/components/layout/Skeleton';
import { Button } from '@/components/ui/Button';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { SearchInput } from '@/components/ui/SearchInput';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { createLazyComponent } from '@/createLazyComponent';
import { useMembership } from '@/session/contexts';
import { ClientsTable } from './ClientsTable';
import { Pagination } from './Pagination';
import { FILTERS, useListParams } from './useListParams';

const PAGE_SIZE = 25;

const NewDossierDialog = createLazyComponent(
  async () => (await import('@/pages/dossier/form/NewDossierDialog')).NewDossierDialog,
);

export function ClientsPage() {
  const { t } = useTranslation('clients');
  const { practiceId } = useMembership();
  const [params, updateParams] = useListParams();
  const [searchText, setSearchText] = useState('');
  const [isCreating, setIsCreating] = useState(false);
  const search = useDebouncedValue(searchText.trim());
  const listQuery = useQuery({
    ...getDossierListQuery(practiceId, { ...params, search, pageSize: PAGE_SIZE }),
    placeholderData: keepPreviousData,
  });

  function handleSearchChange(text: string): void {
    setSearchText(text);
    if (params.page > 1) updateParams({ page: 1 });
  }

  const newDossierButton = (
    <Button variant="primary" icon={Plus} onClick={() => setIsCreating(true)}>
      {t('newDossier')}
    </Button>
  );

  const emptyState = search ? (
    <EmptyState
      title={t('noResults.title')}
      description={t('noResults.text', { search })}
      action={
        params.filter !== 'all' && (
          <Button onClick={() => updateParams({ filter: 'all' })}>
            {t('noResults.searchAll')}
          </Button>
        )
      }
    />
  ) : (
    <EmptyState
      title={t(`empty.${params.filter}.title`)}
      description={t(`empty.${params.filter}.text`)}
      action={params.filter !== 'archived' && newDossierButton}
    />
  );

  return (
    <>
      <PageHeader
        title={t('title')}
        subtitle={
          <p role="status">
            {listQuery.data &&
              t(`totals.${search ? 'search' : params.filter}`, { count: listQuery.data.total })}
          </p>
        }
        actions={newDossierButton}
      />
      <div className="mb-4 flex flex-wrap gap-3">
        <div className="w-96 max-w-full">
          <SearchInput label={t('search')} value={searchText} onChange={handleSearchChange} />
        </div>
        <ChoiceChips
          label={t('filter')}
          options={FILTERS.map((filter) => ({ value: filter, label: t(`filters.${filter}`) }))}
          value={params.filter}
          onChange={(filter) => updateParams({ filter })}
        />
      </div>
      <QueryContent query={listQuery} skeleton={<ListSkeleton rowCount={8} />}>
        {(dossierPage) =>
          dossierPage.total === 0 ? (
            emptyState
          ) : (
            <>
              <ClientsTable dossiers={dossierPage.items} params={params} onSort={updateParams} />
              <Pagination {...dossierPage} onChange={(page) => updateParams({ page })} />
            </>
          )
        }
      </QueryContent>
      <Suspense>{isCreating && <NewDossierDialog onClose={() => setIsCreating(false)} />}</Suspense>
    </>
  );
}
