export type PracticePage = 'agenda' | 'clients' | 'profile' | 'staff' | 'access-log' | 'account';

export function getPracticeRoute(practiceId: string, page: PracticePage = 'agenda'): string {
  return `/practices/${practiceId}/${page}`;
}

export function getDossierRoute(practiceId: string, dossierId: string): string {
  return `${getPracticeRoute(practiceId, 'clients')}/${dossierId}`;
}
