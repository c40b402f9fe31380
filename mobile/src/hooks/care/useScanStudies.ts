import { useMemo } from 'react';

import type { ScanStudy } from '../../api/dossiers';
import { sortScanStudies } from '../../services/care/listOrder';
import { useActiveContent } from './useActiveContent';

export function useScanStudies(): ScanStudy[] {
  const items = useActiveContent()?.scans.items;
  return useMemo(() => sortScanStudies(items ?? []), [items]);
}
