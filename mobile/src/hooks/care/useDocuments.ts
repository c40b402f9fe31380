import { useMemo } from 'react';

import type { DossierDocument } from '../../api/dossiers';
import { sortDocuments } from '../../services/care/listOrder';
import { useActiveContent } from './useActiveContent';

export function useDocuments(): DossierDocument[] {
  const items = useActiveContent()?.documents.items;
  return useMemo(() => sortDocuments(items ?? []), [items]);
}
