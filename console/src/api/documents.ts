import type { Schema } from '@kiem/common/api';
import { api } from './client';
import { uploadFile, type UploadRequest } from './media';
import { getDossierPath, type DossierKey } from './paths';
import { createApiQuery } from './queryClient';

export type DossierDocument = Schema<'StaffDocument'>;
export type DocumentDetails = Pick<DossierDocument, 'title' | 'kind'>;

function getDocumentsPath(key: DossierKey): string {
  return `${getDossierPath(key)}/documents`;
}

export function getDocumentsQuery(key: DossierKey) {
  return createApiQuery<DossierDocument[]>(getDocumentsPath(key));
}

export function uploadDocument(key: DossierKey, details: DocumentDetails, request: UploadRequest) {
  return uploadFile(getDocumentsPath(key), request, details);
}

export async function updateDocument(
  key: DossierKey,
  documentId: string,
  body: Schema<'DocumentUpdate'>,
) {
  await api.put(`${getDocumentsPath(key)}/${documentId}`, body);
}

export async function deleteDocument(key: DossierKey, documentId: string): Promise<void> {
  await api.delete(`${getDocumentsPath(key)}/${documentId}`);
}
