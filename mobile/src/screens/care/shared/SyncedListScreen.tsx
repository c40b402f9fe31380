import type { ReactNode } from 'react';

import { ListScreen, type ListScreenProps } from '../../../components/layout/ListScreen';
import { useSyncStatus } from '../../../hooks/care/useSyncStatus';
import { SyncBanner } from './SyncBanner';
import { SyncedContent } from './SyncedContent';

interface SyncedListScreenProps<Item> extends Omit<ListScreenProps<Item>, 'placeholder'> {
  skeleton: ReactNode;
  emptyState: ReactNode;
}

/** A list from the cache, with pull-to-refresh and its loading, empty, error and offline states. */
export function SyncedListScreen<Item>({
  header,
  skeleton,
  emptyState,
  ...listProps
}: SyncedListScreenProps<Item>) {
  const { isRefreshing, refresh } = useSyncStatus();
  return (
    <ListScreen
      {...listProps}
      isRefreshing={isRefreshing}
      onRefresh={refresh}
      header={
        <>
          <SyncBanner />
          {header}
        </>
      }
      placeholder={<SyncedContent skeleton={skeleton}>{emptyState}</SyncedContent>}
    />
  );
}
