import { useOutletContext } from 'react-router';
import type { Dossier } from '@/api/dossiers';
import type { DossierKey } from '@/api/paths';

export interface DossierContext {
  dossier: Dossier;
  dossierKey: DossierKey;
}

/** Returns the open dossier to the routes of its tabs. */
export function useDossier(): DossierContext {
  return useOutletContext<DossierContext>();
}
