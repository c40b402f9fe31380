import type { ReactNode } from 'react';

import { ErrorState } from '../../../components/feedback/ErrorState';
import { Skeleton } from '../../../components/feedback/Skeleton';
import { useSyncStatus } from '../../../hooks/care/useSyncStatus';

interface SyncedContentProps {
  skeleton: ReactNode;
  children: ReactNode;
}

/** Shows `children` once the cache has data; until then a skeleton, or the sync's error. */
export function SyncedContent({ skeleton, children }: SyncedContentProps) {
  const { isLoading, isRefreshing, error, lastUpdatedAt, refresh } = useSyncStatus();
  if (isLoading) return <Skeleton>{skeleton}</Skeleton>;
  if (error === null || lastUpdatedAt !== null) return children;
  return (
    <ErrorState
      code={error === 'server' ? 'service_unavailable' : error}
      isRetrying={isRefreshing}
      onRetry={refresh}
    />
  );
}
