import { randomUUID } from 'node:crypto';
import type { Schema } from '@kiem/common/api';
import type { TestFile } from './files';
import { getDate, type Practice } from './practice';

type Dossier = Schema<'StaffDossier'>;

export async function addScanStudy(
  practice: Practice,
  dossier: Dossier,
  images: TestFile[],
  { kind = 'twenty_week', shared = false } = {},
) {
  const api = await practice.getApi();
  const path = `/dossiers/${dossier.id}`;
  const id = randomUUID();
  await api.post(`${path}/scans`, { id, kind, date: getDate(0) });
  for (const file of images)
    await api.upload(`${path}/scans/${id}/images`, { id: randomUUID(), file });
  if (shared) await api.put(`${path}/sharing`, { shared, scanStudyIds: [id] });
  return id;
}

export async function addDocument(
  practice: Practice,
  dossier: Dossier,
  file: TestFile,
  { title = file.name, kind = 'other', shared = false } = {},
) {
  const api = await practice.getApi();
  const path = `/dossiers/${dossier.id}`;
  const id = randomUUID();
  await api.upload(`${path}/documents`, { id, title, kind, file });
  if (shared) await api.put(`${path}/sharing`, { shared, documentIds: [id] });
  return id;
}
