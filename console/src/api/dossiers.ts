import type { paths, Schema } from '@kiem/common/api';
import { queryOptions } from '@tanstack/react-query';
import { api } from './client';
import {
  DOSSIER_PATH,
  getDossierIds,
  getPracticeIds,
  PRACTICE_PATH,
  type DossierKey,
} from './paths';
import { createApiQuery } from './queryClient';

const DOSSIERS_PATH = `${PRACTICE_PATH}/dossiers` as const;

export type Dossier = Schema<'StaffDossier'>;
export type DossierListParams = Required<
  NonNullable<paths[typeof DOSSIERS_PATH]['get']['parameters']['query']>
>;

export function getDossierListQuery(practiceId: string, query: DossierListParams) {
  const params = { path: getPracticeIds(practiceId), query };
  return createApiQuery(['dossiers', params], (signal) =>
    api.GET(DOSSIERS_PATH, { params, signal }),
  );
}

export function getDossierQuery(key: DossierKey) {
  const params = { path: getDossierIds(key) };
  return createApiQuery(['dossier', params], (signal) => api.GET(DOSSIER_PATH, { params, signal }));
}

export function getDuplicatesQuery(practiceId: string, body: { email?: string; phone?: string }) {
  const params = { path: getPracticeIds(practiceId) };
  return queryOptions({
    ...createApiQuery(['duplicates', params, body], (signal) =>
      api.POST(`${DOSSIERS_PATH}/search-duplicates`, { params, body, signal }),
    ),
    // Saving the new dossier must not report that dossier as its own duplicate.
    staleTime: 'static',
    gcTime: 0,
  });
}

export async function createDossier(practiceId: string, body: Schema<'DossierCreate'>) {
  await api.POST(DOSSIERS_PATH, { params: { path: getPracticeIds(practiceId) }, body });
}

export async function updateDossier(key: DossierKey, body: Schema<'DossierUpdate'>) {
  await api.PUT(DOSSIER_PATH, { params: { path: getDossierIds(key) }, body });
}

export async function setDossierVisibility(key: DossierKey, visible: boolean) {
  const params = { path: getDossierIds(key) };
  await api.PUT(`${DOSSIER_PATH}/visibility`, { params, body: { visible } });
}

export async function sendInvitation(key: DossierKey, channel: Schema<'InvitationChannel'>) {
  const params = { path: getDossierIds(key) };
  await api.POST(`${DOSSIER_PATH}/invitation`, { params, body: { channel } });
}

export async function revokeInvitation(key: DossierKey) {
  await api.DELETE(`${DOSSIER_PATH}/invitation`, { params: { path: getDossierIds(key) } });
}

export async function unlinkAccount(key: DossierKey) {
  await api.DELETE(`${DOSSIER_PATH}/account`, { params: { path: getDossierIds(key) } });
}

export async function endCare(key: DossierKey, cancelAppointments: boolean) {
  const params = { path: getDossierIds(key) };
  await api.POST(`${DOSSIER_PATH}/end-of-care`, { params, body: { cancelAppointments } });
}

export async function undoEndOfCare(key: DossierKey) {
  await api.DELETE(`${DOSSIER_PATH}/end-of-care`, { params: { path: getDossierIds(key) } });
}

export async function updateSharing(key: DossierKey, body: Schema<'SharingUpdate'>) {
  await api.PUT(`${DOSSIER_PATH}/sharing`, { params: { path: getDossierIds(key) }, body });
}
