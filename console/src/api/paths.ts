export const PRACTICE_PATH = '/staff/practices/{practice_id}';
export const DOSSIER_PATH = `${PRACTICE_PATH}/dossiers/{dossier_id}` as const;

export interface DossierKey {
  practiceId: string;
  dossierId: string;
}

export function getPracticeIds(practiceId: string) {
  return { practice_id: practiceId };
}

export function getDossierIds({ practiceId, dossierId }: DossierKey) {
  return { practice_id: practiceId, dossier_id: dossierId };
}
