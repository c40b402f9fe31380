import type { Schema } from '@kiem/common/api';
import { api } from './client';
import { uploadFile, type UploadRequest } from './media';
import { getDossierPath, type DossierKey } from './paths';
import { createApiQuery } from './queryClient';

export type ScanStudy = Schema<'StaffScanStudy'>;
export type ScanImage = Schema<'StaffScanImage'>;

function getScansPath(key: DossierKey): string {
  return `${getDossierPath(key)}/scans`;
}

export function getScanStudiesQuery(key: DossierKey) {
  return createApiQuery<ScanStudy[]>(getScansPath(key));
}

export async function createScanStudy(key: DossierKey, body: Schema<'ScanStudyCreate'>) {
  return (await api.post<ScanStudy>(getScansPath(key), body)).data;
}

export async function updateScanStudy(
  key: DossierKey,
  studyId: string,
  body: Schema<'ScanStudyUpdate'>,
) {
  return (await api.put<ScanStudy>(`${getScansPath(key)}/${studyId}`, body)).data;
}

export async function deleteScanStudy(key: DossierKey, studyId: string): Promise<void> {
  await api.delete(`${getScansPath(key)}/${studyId}`);
}

export function uploadScanImage(key: DossierKey, studyId: string, request: UploadRequest) {
  return uploadFile(`${getScansPath(key)}/${studyId}/images`, request);
}

export async function deleteScanImage(key: DossierKey, studyId: string, imageId: string) {
  await api.delete(`${getScansPath(key)}/${studyId}/images/${imageId}`);
}
