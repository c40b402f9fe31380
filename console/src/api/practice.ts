import type { Schema } from '@kiem/common/api';
import { api, getBody } from './client';
import { getPracticeIds, PRACTICE_PATH } from './paths';
import { createApiQuery } from './queryClient';

const MEMBERS_PATH = `${PRACTICE_PATH}/members` as const;
const MEMBER_PATH = `${MEMBERS_PATH}/{member_id}` as const;
const INVITATIONS_PATH = `${PRACTICE_PATH}/member-invitations` as const;

export type Practice = Schema<'StaffPractice'>;
export type StaffRole = Schema<'StaffRole'>;
export type StaffMember = Schema<'StaffMember'>;
export type StaffInvitation = Schema<'StaffInvitationSummary'>;

export function getPracticeQuery(practiceId: string) {
  const params = { path: getPracticeIds(practiceId) };
  return createApiQuery(['practice', params], (signal) =>
    api.GET(PRACTICE_PATH, { params, signal }),
  );
}

export function updatePractice(practiceId: string, body: Schema<'PracticeUpdate'>) {
  return getBody(api.PUT(PRACTICE_PATH, { params: { path: getPracticeIds(practiceId) }, body }));
}

export function getStaffQuery(practiceId: string) {
  const params = { path: getPracticeIds(practiceId) };
  return createApiQuery(['staff', params], (signal) => api.GET(MEMBERS_PATH, { params, signal }));
}

export async function setStaffRole(practiceId: string, staffId: string, role: StaffRole) {
  const path = { ...getPracticeIds(practiceId), member_id: staffId };
  await api.PUT(MEMBER_PATH, { params: { path }, body: { role } });
}

export async function removeStaffMember(practiceId: string, staffId: string): Promise<void> {
  const path = { ...getPracticeIds(practiceId), member_id: staffId };
  await api.DELETE(MEMBER_PATH, { params: { path } });
}

/** Replaces an open invitation to the same address. */
export async function inviteStaffMember(practiceId: string, email: string, role: StaffRole) {
  const params = { path: getPracticeIds(practiceId) };
  await api.POST(INVITATIONS_PATH, { params, body: { email, role } });
}

export async function revokeStaffInvitation(practiceId: string, invitationId: string) {
  const path = { ...getPracticeIds(practiceId), invitation_id: invitationId };
  await api.DELETE(`${INVITATIONS_PATH}/{invitation_id}`, { params: { path } });
}
