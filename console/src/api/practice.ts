import type { Schema } from '@kiem/common/api';
import { api } from './client';
import { getPracticePath } from './paths';
import { createApiQuery } from './queryClient';

export type Practice = Schema<'StaffPractice'>;
export type StaffRole = Schema<'StaffRole'>;
export type StaffMember = Schema<'StaffMember'>;
export type StaffInvitation = Schema<'StaffInvitationSummary'>;

export function getPracticeQuery(practiceId: string) {
  return createApiQuery<Practice>(getPracticePath(practiceId));
}

export async function updatePractice(practiceId: string, body: Schema<'PracticeUpdate'>) {
  return (await api.put<Practice>(getPracticePath(practiceId), body)).data;
}

export function getStaffQuery(practiceId: string) {
  return createApiQuery<Schema<'StaffOverview'>>(`${getPracticePath(practiceId)}/members`);
}

export async function setStaffRole(practiceId: string, staffId: string, role: StaffRole) {
  await api.put(`${getPracticePath(practiceId)}/members/${staffId}`, { role });
}

export async function removeStaffMember(practiceId: string, staffId: string): Promise<void> {
  await api.delete(`${getPracticePath(practiceId)}/members/${staffId}`);
}

/** Replaces an open invitation to the same address. */
export async function inviteStaffMember(practiceId: string, email: string, role: StaffRole) {
  await api.post(`${getPracticePath(practiceId)}/member-invitations`, { email, role });
}

export async function revokeStaffInvitation(practiceId: string, invitationId: string) {
  await api.delete(`${getPracticePath(practiceId)}/member-invitations/${invitationId}`);
}
