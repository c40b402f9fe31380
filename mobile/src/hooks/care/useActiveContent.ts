import { useStore } from 'zustand';

import { getActiveContent, type DossierContent } from '../../store/careStore';
import { useServices } from '../useServices';

/** Returns the cached lists of the active dossier, or null before its first sync. */
export function useActiveContent(): DossierContent | null {
  return useStore(useServices().careStore, getActiveContent);
}
