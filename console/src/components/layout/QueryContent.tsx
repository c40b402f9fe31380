import { getPracticeClockTime } from '@kiem/common/dates';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Alert } from '@/components/ui/Alert';
import { ErrorState } from './ErrorState';
import { ListSkeleton } from './Skeleton';

interface QueryContentProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error' | 'dataUpdatedAt'> & {
    refetch: () => unknown;
  };
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders a query's skeleton, error or data. A failed refetch keeps the data, and so open forms. */
export function QueryContent<Data>({
  query,
  skeleton = <ListSkeleton />,
  children,
}: QueryContentProps<Data>) {
  const { t } = useTranslation();
  const retry = () => void query.refetch();

  if (query.data === undefined) {
    return query.error ? <ErrorState error={query.error} onRetry={retry} /> : skeleton;
  }
  return (
    <>
      {query.error && (
        <div className="mb-3">
          <Alert tone="warning">
            {t('states.stale', { time: getPracticeClockTime(query.dataUpdatedAt) })}{' '}
            <button type="button" onClick={retry} className="hit-area font-semibold underline">
              {t('actions.retry')}
            </button>
          </Alert>
        </div>
      )}
      {children(query.data)}
    </>
  );
}
