import { useSearchParams } from 'react-router';
import type { DossierListParams } from '@/api/dossiers';

export const FILTERS = ['in_care', 'invite_open', 'archived', 'all'] as const;

/** The search text is personal data, so it stays out of the URL and the browser's history. */
export type ListParams = Pick<DossierListParams, 'filter' | 'sort' | 'order' | 'page'>;

/** Keeps the list's state in the URL. A change returns to page 1 unless it names a page. */
export function useListParams(): [ListParams, (changes: Partial<ListParams>) => void] {
  const [searchParams, setSearchParams] = useSearchParams();
  const params: ListParams = {
    filter: FILTERS.find((filter) => filter === searchParams.get('filter')) ?? 'in_care',
    sort: searchParams.get('sort') === 'name' ? 'name' : 'due_date',
    order: searchParams.get('order') === 'desc' ? 'desc' : 'asc',
    page: Math.max(Number.parseInt(searchParams.get('page') ?? '', 10) || 1, 1),
  };

  function updateParams(changes: Partial<ListParams>): void {
    setSearchParams(
      { ...params, ...changes, page: String(changes.page ?? 1) },
      { replace: true, flushSync: true },
    );
  }

  return [params, updateParams];
}
