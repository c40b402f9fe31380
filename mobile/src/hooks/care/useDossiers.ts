import { useStore } from 'zustand';

import { useServices } from '../useServices';

export function useDossiers() {
  const { careStore, sync } = useServices();
  const dossiers = useStore(careStore, (state) => state.dossiers);
  return { dossiers, selectDossier: sync.selectDossier };
}
