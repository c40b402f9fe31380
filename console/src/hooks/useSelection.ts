import { useState } from 'react';

export type Selection = ReturnType<typeof useSelection>;

/** Tracks which of `items` are selected. An item that disappears leaves the selection. */
export function useSelection(items: { id: string }[]) {
  const [storedIds, setStoredIds] = useState<string[]>([]);
  const allIds = items.map(({ id }) => id);
  const selectedIds = allIds.filter((id) => storedIds.includes(id));

  return {
    selectedIds,
    isAllSelected: selectedIds.length > 0 && selectedIds.length === allIds.length,
    setSelected: (id: string, isSelected: boolean) =>
      setStoredIds(isSelected ? [...selectedIds, id] : selectedIds.filter((other) => other !== id)),
    setAllSelected: (isSelected: boolean) => setStoredIds(isSelected ? allIds : []),
  };
}
