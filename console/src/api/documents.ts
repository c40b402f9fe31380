import type { Schema } from '@kiem/common/api';
import { api, getBody } from './client';
import { DOSSIER_PATH, getDossierIds, type DossierKey } from './paths';
import { createApiQuery } from './queryClient';
import { uploadFile, type UploadRequest } from './uploads';

const DOCUMENTS_PATH = `${DOSSIER_PATH}/documents` as const;
const DOCUMENT_PATH = `${DOCUMENTS_PATH}/{document_id}` as const;

export type DossierDocument = Schema<'StaffDocument'>;
export type DocumentDetails = Pick<DossierDocument, 'title' | 'kind'>;

export function getDocumentsQuery(key: DossierKey) {
  const params = { path: getDossierIds(key) };
  return createApiQuery(['documents', params], (signal) =>
    api.GET(DOCUMENTS_PATH, { params, signal }),
  );
}

export function uploadDocument(key: DossierKey, details: DocumentDetails, request: UploadRequest) {
  return uploadFile(DOCUMENTS_PATH, getDossierIds(key), request, details);
}

export function updateDocument(
  key: DossierKey,
  documentId: string,
  body: Schema<'DocumentUpdate'>,
) {
  const path = { ...getDossierIds(key), document_id: documentId };
  return getBody(api.PUT(DOCUMENT_PATH, { params: { path }, body }));
}

export async function deleteDocument(key: DossierKey, documentId: string): Promise<void> {
  const path = { ...getDossierIds(key), document_id: documentId };
  await api.DELETE(DOCUMENT_PATH, { params: { path } });
}
