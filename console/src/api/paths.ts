export interface DossierKey {
  practiceId: string;
  dossierId: string;
}

export function getPracticePath(practiceId: string): string {
  return `/staff/practices/${practiceId}`;
}

export function getDossierPath({ practiceId, dossierId }: DossierKey): string {
  return `${getPracticePath(practiceId)}/dossiers/${encodeURIComponent(dossierId)}`;
}
