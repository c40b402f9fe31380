import type { Schema } from '@kiem/common/api';

import type { PushDevice } from '../gateways/network';
import type { SessionClient } from './sessionClient';

export type User = Schema<'Me'>;
export type UserChanges = Partial<Pick<User, 'language' | 'pushEnabled'>>;
export type FeedbackKind = 'support' | 'feedback';

export interface ContactChange {
  password: string;
  channel: Schema<'InvitationChannel'>;
  target: string;
}

export function fetchUser(client: SessionClient): Promise<User> {
  return client.request({ url: '/me' });
}

export function updateUser(client: SessionClient, changes: UserChanges): Promise<User> {
  return client.request({ method: 'PUT', url: '/me', data: changes });
}

export function deleteUser(client: SessionClient): Promise<void> {
  return client.request({ method: 'DELETE', url: '/me' });
}

export function changePassword(
  client: SessionClient,
  currentPassword: string,
  newPassword: string,
): Promise<void> {
  const data = { currentPassword, newPassword };
  return client.request({ method: 'POST', url: '/me/password', data });
}

export function verifyPassword(client: SessionClient, password: string): Promise<void> {
  return client.request({ method: 'POST', url: '/me/verify-password', data: { password } });
}

export function requestContactChange(client: SessionClient, change: ContactChange): Promise<void> {
  return client.request({ method: 'POST', url: '/me/contact', data: change });
}

export function confirmContactChange(client: SessionClient, code: string): Promise<User> {
  return client.request({ method: 'POST', url: '/me/contact/confirm', data: { code } });
}

export function registerDevice(client: SessionClient, device: PushDevice): Promise<void> {
  return client.request({ method: 'POST', url: '/devices', data: device });
}

export function sendFeedback(
  client: SessionClient,
  kind: FeedbackKind,
  body: string,
): Promise<void> {
  return client.request({ method: 'POST', url: '/feedback', data: { kind, body } });
}
