import type { Schema } from '@kiem/common/api';
import { queryOptions } from '@tanstack/react-query';
import { api } from './client';
import { getDossierPath, getPracticePath, type DossierKey } from './paths';
import { createApiQuery } from './queryClient';

export type Dossier = Schema<'StaffDossier'>;

export interface DossierListParams {
  search: string;
  filter: 'in_care' | 'invite_open' | 'archived' | 'all';
  sort: 'name' | 'due_date';
  order: 'asc' | 'desc';
  page: number;
  pageSize: number;
}

export function getDossierListQuery(practiceId: string, params: DossierListParams) {
  return createApiQuery<Schema<'DossierPage'>>(`${getPracticePath(practiceId)}/dossiers`, params);
}

export function getDossierQuery(key: DossierKey) {
  return createApiQuery<Dossier>(getDossierPath(key));
}

export function getDuplicatesQuery(
  practiceId: string,
  contact: { email?: string; phone?: string },
) {
  const path = `${getPracticePath(practiceId)}/dossiers/search-duplicates`;
  return queryOptions({
    queryKey: [path, contact],
    queryFn: async () => (await api.post<Schema<'DossierSummary'>[]>(path, contact)).data,
    // Saving the new dossier must not report that dossier as its own duplicate.
    staleTime: 'static',
    gcTime: 0,
  });
}

export async function createDossier(practiceId: string, body: Schema<'DossierCreate'>) {
  return (await api.post<Dossier>(`${getPracticePath(practiceId)}/dossiers`, body)).data;
}

export async function updateDossier(key: DossierKey, body: Schema<'DossierUpdate'>) {
  return (await api.put<Dossier>(getDossierPath(key), body)).data;
}

export async function setDossierVisibility(key: DossierKey, visible: boolean): Promise<void> {
  await api.put(`${getDossierPath(key)}/visibility`, { visible });
}

export async function sendInvitation(key: DossierKey, channel: Schema<'InvitationChannel'>) {
  await api.post(`${getDossierPath(key)}/invitation`, { channel });
}

export async function revokeInvitation(key: DossierKey): Promise<void> {
  await api.delete(`${getDossierPath(key)}/invitation`);
}

export async function unlinkAccount(key: DossierKey): Promise<void> {
  await api.delete(`${getDossierPath(key)}/account`);
}

export async function endCare(key: DossierKey, cancelAppointments: boolean): Promise<void> {
  await api.post(`${getDossierPath(key)}/end-of-care`, { cancelAppointments });
}

export async function undoEndOfCare(key: DossierKey): Promise<void> {
  await api.delete(`${getDossierPath(key)}/end-of-care`);
}

export async function updateSharing(key: DossierKey, body: Schema<'SharingUpdate'>) {
  await api.put(`${getDossierPath(key)}/sharing`, body);
}
