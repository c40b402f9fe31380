import type { Schema } from '@kiem/common/api';

import { useActiveDossier } from '../../../hooks/care/useActiveDossier';

/** For screens that the care navigator mounts only while a dossier is active. */
export function useRequiredDossier(): Schema<'ClientDossier'> {
  const dossier = useActiveDossier();
  if (!dossier) throw new Error('useRequiredDossier was called without an active dossier.');
  return dossier;
}
