import { randomUUID } from 'node:crypto';

import { getDateFromToday, getInstantFromNow } from '../../dev/memoryApi/factories';
import { createImage, createPdf, encodeUpload } from './files';
import { createServerClient, waitForMessage } from './server';

export function createEmailAddress(): string {
  return `client-${randomUUID()}@example.org`;
}

/** Returns what staff can do with one dossier, through the console's API. */
function createDossierActions(staff: ReturnType<typeof createServerClient>, path: string) {
  const createItem = async (listName: string, fields: object) =>
    (await staff.post(`${path}/${listName}`, { id: randomUUID(), ...fields })).data;

  async function addImage(studyId: string, width: number): Promise<void> {
    const upload = encodeUpload({ id: randomUUID() }, await createImage(width));
    await staff.post(`${path}/scans/${studyId}/images`, ...upload);
  }

  return {
    addImage,
    get: async (subpath = '') => (await staff.get(path + subpath)).data,
    put: async (subpath: string, body: object) => (await staff.put(path + subpath, body)).data,
    delete: (subpath: string) => staff.delete(path + subpath),
    addAppointment: (fields: object = {}) =>
      createItem('appointments', {
        startsAt: getInstantFromNow(7),
        durationMin: 20,
        type: 'checkup',
        shared: true,
        ...fields,
      }),
    async addScanStudy(kind: string, imageWidths: number[]) {
      const study = await createItem('scans', { date: getDateFromToday(-1), kind });
      for (const width of imageWidths) await addImage(study.id, width);
      await staff.put(`${path}/sharing`, { shared: true, scanStudyIds: [study.id] });
      return study;
    },
    async addDocument(title: string, kind = 'other') {
      const upload = encodeUpload({ id: randomUUID(), title, kind }, createPdf());
      const { data: document } = await staff.post(`${path}/documents`, ...upload);
      await staff.put(`${path}/sharing`, { shared: true, documentIds: [document.id] });
      return document;
    },
  };
}

/** Creates a practice, and returns its midwife's way to create a dossier with an e-mail invite. */
export async function createPractice(name = 'De Linde') {
  const anonymous = createServerClient();
  const { practiceId, midwife } = (await anonymous.post('/dev/practices', { name })).data;
  const { data: login } = await anonymous.post('/auth/login', { ...midwife, audience: 'console' });
  const staff = createServerClient(login.accessToken);
  const dossiersPath = `/staff/practices/${practiceId}/dossiers`;

  async function createDossier(fields: { email?: string; startDate?: string } = {}) {
    const { email = createEmailAddress(), startDate = getDateFromToday(-70) } = fields;
    const id = randomUUID();
    await staff.post(dossiersPath, {
      id,
      email,
      startDate,
      givenName: 'Sanne',
      familyName: 'de Vries',
      language: 'en',
      inviteChannel: 'email',
    });
    const { text } = await waitForMessage(email, name);
    const [inviteUrl, inviteCode] = /\S+\/invite\S*#([\w-]+)/.exec(text) ?? [];
    const actions = createDossierActions(staff, `${dossiersPath}/${id}`);
    return { id, email, inviteUrl, inviteCode, ...actions };
  }

  return { createDossier };
}

export type Practice = Awaited<ReturnType<typeof createPractice>>;
export type StaffDossier = Awaited<ReturnType<Practice['createDossier']>>;
