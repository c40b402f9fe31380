import { useCallback, useMemo } from 'react';

import type { ListName } from '../../api/dossiers';
import { getActiveContent, updateActiveContent } from '../../store/careStore';
import { useServices } from '../useServices';
import { useActiveContent } from './useActiveContent';

export function useNewItems() {
  const { careStore } = useServices();
  const content = useActiveContent();

  const newIds = useMemo(() => {
    const getNewIds = (listName: ListName) =>
      content?.unseenIds.filter((id) => content[listName].items.some((item) => item.id === id)) ??
      [];
    return {
      appointments: getNewIds('appointments'),
      scans: getNewIds('scans'),
      documents: getNewIds('documents'),
    };
  }, [content]);

  const markSeen = useCallback(
    (ids: string[]) => {
      // An effect may call this on every render, so no change must mean no update.
      if (!getActiveContent(careStore.getState())?.unseenIds.some((id) => ids.includes(id))) return;
      updateActiveContent(careStore, ({ unseenIds }) => ({
        unseenIds: unseenIds.filter((id) => !ids.includes(id)),
      }));
    },
    [careStore],
  );

  return { newIds, markSeen };
}
