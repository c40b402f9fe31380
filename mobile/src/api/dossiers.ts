import type { Schema } from '@kiem/common/api';

import type { SessionClient } from './sessionClient';

export type Dossier = Schema<'ClientDossier'>;
export type Appointment = Schema<'ClientAppointment'>;
export type ScanStudy = Schema<'ClientScanStudy'>;
export type DossierDocument = Schema<'ClientDocument'>;

export interface ItemsByList {
  appointments: Appointment;
  scans: ScanStudy;
  documents: DossierDocument;
}

export type ListName = keyof ItemsByList;

export interface ListChanges<Item> {
  /** The shared items that changed after `since`. */
  items: Item[];
  /** Every item that is shared now. */
  ids: string[];
  cursor: string;
}

export function fetchDossiers(client: SessionClient): Promise<Dossier[]> {
  return client.request({ url: '/dossiers' });
}

export function fetchListChanges<Name extends ListName>(
  client: SessionClient,
  dossierId: string,
  listName: Name,
  since?: string,
): Promise<ListChanges<ItemsByList[Name]>> {
  return client.request({ url: `/dossiers/${dossierId}/${listName}`, params: { since } });
}

export function fetchAccessPage(
  client: SessionClient,
  dossierId: string,
  cursor: string | null,
): Promise<Schema<'ClientAccessPage'>> {
  return client.request({ url: `/dossiers/${dossierId}/access-log`, params: { cursor } });
}

export function fetchMediaLink(client: SessionClient, key: string): Promise<Schema<'MediaLink'>> {
  return client.request({ url: `/media/${key}/url` });
}

export function getExportUrl(apiUrl: string, dossierId: string): string {
  return `${apiUrl}/dossiers/${dossierId}/export`;
}
