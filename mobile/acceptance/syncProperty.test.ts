import * as fc from 'fast-check';

import { launchServices } from '../dev/testing/launchServices';
import { createLinkedDossier, createSignedInPhone } from './support/client';
import { createPractice, type StaffDossier } from './support/practice';

const SEED = 20270110;
const RUN_COUNT = 12;

/** Per list: how staff create an item, the text that they edit, and the field that shares it. */
const LISTS = {
  appointments: {
    createItem: (dossier: StaffDossier) => dossier.addAppointment(),
    editableFields: ['startsAt', 'durationMin', 'type', 'shared'],
    textField: 'note',
    sharingField: 'appointmentIds',
  },
  scans: {
    createItem: (dossier: StaffDossier) => dossier.addScanStudy('dating', []),
    editableFields: ['date', 'kind'],
    textField: 'note',
    sharingField: 'scanStudyIds',
  },
  documents: {
    createItem: (dossier: StaffDossier) => dossier.addDocument('Letter'),
    editableFields: ['kind'],
    textField: 'title',
    sharingField: 'documentIds',
  },
};
const LIST_NAMES = ['appointments', 'scans', 'documents'] as const;

const stepArbitrary = fc.record({
  action: fc.constantFrom('create', 'edit', 'share', 'unshare', 'delete', 'addImage'),
  listName: fc.constantFrom(...LIST_NAMES),
  itemIndex: fc.nat(10),
  phoneAction: fc.constantFrom('none', 'none', 'sync', 'concurrentSync', 'restart'),
});

async function changeDossier(dossier: StaffDossier, { action, listName, itemIndex }) {
  const { createItem, editableFields, textField, sharingField } = LISTS[listName];
  const items = await dossier.get(`/${listName}`);
  const item = items[itemIndex % items.length];
  if (action === 'create' || !item) return createItem(dossier);
  const itemPath = `/${listName}/${item.id}`;
  if (action === 'delete') return dossier.delete(itemPath);
  if (action === 'share' || action === 'unshare') {
    return dossier.put('/sharing', { shared: action === 'share', [sharingField]: [item.id] });
  }
  if (action === 'addImage' && listName === 'scans') return dossier.addImage(item.id, 100);
  const fields = Object.fromEntries(editableFields.map((name) => [name, item[name]]));
  const { version } = item;
  return dossier.put(itemPath, { ...fields, version, [textField]: `Edit ${version}` });
}

function summarizeItems(listName, items) {
  const { textField } = LISTS[listName];
  return Object.fromEntries(
    items.map((item) => [item.id, [item[textField], item.images?.map(({ id }) => id)]]),
  );
}

test('after any sequence of changes and syncs the cache equals what the server shares', async () => {
  const practice = await createPractice();
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 15, maxLength: 25 });

  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const dossier = await createLinkedDossier(practice);
    const phone = await createSignedInPhone(dossier);
    let services = await launchServices(phone);

    async function expectSyncedCache() {
      await services.sync.requestSync();
      const content = JSON.parse((await phone.gateways.cache.loadRecords())[dossier.id]);
      for (const listName of LIST_NAMES) {
        const sharedItems = (await dossier.get(`/${listName}`)).filter(({ shared }) => shared);
        expect(summarizeItems(listName, content[listName].items)).toEqual(
          summarizeItems(listName, sharedItems),
        );
      }
    }

    for (const step of steps) {
      if (step.phoneAction === 'concurrentSync') phone.receivePush();
      await changeDossier(dossier, step);
      if (step.phoneAction === 'sync') await expectSyncedCache();
      if (step.phoneAction === 'restart') services = await launchServices(phone);
    }
    await expectSyncedCache();
  });

  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
});
