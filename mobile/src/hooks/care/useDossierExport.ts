import { ApiError } from '../../api/ApiError';
import { useServices } from '../useServices';
import { useActiveDossier } from './useActiveDossier';

export function useDossierExport() {
  const { fileExport } = useServices();
  const dossier = useActiveDossier();

  /** Downloads the active dossier as `name`.zip and opens the share sheet. */
  async function exportDossier(name: string): Promise<void> {
    if (!dossier) throw new ApiError('not_found');
    await fileExport.shareArchive(dossier.id, name);
  }

  return { exportDossier };
}
