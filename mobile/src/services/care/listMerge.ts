import type { ListChanges } from '../../api/dossiers';
import type { CachedList, DossierContent, DossierLists } from '../../store/careStore';

/** Returns the list after `changes`, or null when `changes.ids` names an item that both lack. */
export function mergeList<Item extends { id: string }>(
  cachedItems: Item[],
  changes: ListChanges<Item>,
): CachedList<Item> | null {
  const itemsById = new Map([...cachedItems, ...changes.items].map((item) => [item.id, item]));
  const items = changes.ids.flatMap((id) => itemsById.get(id) ?? []);
  return items.length === changes.ids.length ? { items, cursor: changes.cursor } : null;
}

/** Returns each item's id, with the ids whose arrival makes that item new. */
function listItemParts(lists: DossierLists): { id: string; partIds: string[] }[] {
  return [
    ...lists.appointments.items.map(({ id }) => ({ id, partIds: [id] })),
    ...lists.documents.items.map(({ id }) => ({ id, partIds: [id] })),
    ...lists.scans.items.map(({ id, images }) => ({
      id,
      partIds: [id, ...images.map((image) => image.id)],
    })),
  ];
}

/** Returns the items of `lists` that the user has not seen. A first sync marks none. */
export function findUnseenIds(previous: DossierContent | undefined, lists: DossierLists): string[] {
  if (!previous) return [];
  const knownIds = new Set(listItemParts(previous).flatMap(({ partIds }) => partIds));
  return listItemParts(lists)
    .filter(
      ({ id, partIds }) =>
        previous.unseenIds.includes(id) || partIds.some((partId) => !knownIds.has(partId)),
    )
    .map(({ id }) => id);
}
