import { useStore } from 'zustand';

import type { Dossier } from '../../api/dossiers';
import { getActiveDossier } from '../../store/careStore';
import { useServices } from '../useServices';

export function useActiveDossier(): Dossier | null {
  return useStore(useServices().careStore, getActiveDossier);
}
