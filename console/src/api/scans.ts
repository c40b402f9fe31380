import type { Schema } from '@kiem/common/api';
import { api, getBody } from './client';
import { DOSSIER_PATH, getDossierIds, type DossierKey } from './paths';
import { createApiQuery } from './queryClient';
import { uploadFile, type UploadRequest } from './uploads';

const STUDIES_PATH = `${DOSSIER_PATH}/scans` as const;
const STUDY_PATH = `${STUDIES_PATH}/{study_id}` as const;

export type ScanStudy = Schema<'StaffScanStudy'>;

function getStudyIds(key: DossierKey, studyId: string) {
  return { ...getDossierIds(key), study_id: studyId };
}

export function getScanStudiesQuery(key: DossierKey) {
  const params = { path: getDossierIds(key) };
  return createApiQuery(['scanStudies', params], (signal) =>
    api.GET(STUDIES_PATH, { params, signal }),
  );
}

export function createScanStudy(key: DossierKey, body: Schema<'ScanStudyCreate'>) {
  return getBody(api.POST(STUDIES_PATH, { params: { path: getDossierIds(key) }, body }));
}

export function updateScanStudy(key: DossierKey, studyId: string, body: Schema<'ScanStudyUpdate'>) {
  return getBody(api.PUT(STUDY_PATH, { params: { path: getStudyIds(key, studyId) }, body }));
}

export async function deleteScanStudy(key: DossierKey, studyId: string): Promise<void> {
  await api.DELETE(STUDY_PATH, { params: { path: getStudyIds(key, studyId) } });
}

export function uploadScanImage(key: DossierKey, studyId: string, request: UploadRequest) {
  return uploadFile(`${STUDY_PATH}/images`, getStudyIds(key, studyId), request);
}

export async function deleteScanImage(key: DossierKey, studyId: string, imageId: string) {
  const path = { ...getStudyIds(key, studyId), image_id: imageId };
  await api.DELETE(`${STUDY_PATH}/images/{image_id}`, { params: { path } });
}
