import { createDeferred, flushPromises, launchSignedIn } from '../../../dev/testing/launchServices';
import { LOCK_TIMEOUT_MS } from '../account/lock';

async function launchWithDocument() {
  const fixture = await launchSignedIn();
  const { api, dossier, phone, services } = fixture;
  const document = api.addDocument(dossier);
  await fixture.sync();
  return {
    ...fixture,
    document,
    listExports: () => phone.gateways.files.exports.listFiles(),
    shareArchive: () => services.fileExport.shareArchive(dossier.id, 'My dossier'),
  };
}

test('the dossier is shared as a ZIP with a readable name', async () => {
  const { phone, shareArchive } = await launchWithDocument();

  await shareArchive();

  expect(phone.log.sharedFiles).toMatchObject([
    { fileName: 'My dossier.zip', mimeType: 'application/zip' },
  ]);
});

test('a ZIP download and a sync share one token refresh', async () => {
  const { api, listRequests, shareArchive, sync } = await launchWithDocument();
  api.expireAccessTokens();

  await Promise.all([shareArchive(), sync()]);

  expect(listRequests('POST /auth/refresh')).toHaveLength(1);
});

test('a ZIP leaves the phone when an item in it is unshared', async () => {
  const { api, document, listExports, shareArchive, sync } = await launchWithDocument();
  await shareArchive();

  api.unshareItem(document);
  await sync();

  expect(listExports()).toEqual([]);
});

test('a ZIP stays readable for the share target while nothing is unshared', async () => {
  const { api, dossier, listExports, shareArchive, sync } = await launchWithDocument();
  await shareArchive();

  api.addDocument(dossier);
  await sync();

  expect(listExports()).toHaveLength(1);
});

test('locking deletes the file of a share sheet that is still open', async () => {
  const { listExports, phone, shareArchive } = await launchWithDocument();
  await shareArchive();

  phone.spendTimeInBackground(LOCK_TIMEOUT_MS);

  expect(listExports()).toEqual([]);
});

test('a download that ends after the app locked opens no share sheet', async () => {
  const { api, dossier, listExports, phone, shareArchive } = await launchWithDocument();
  const slowResponse = createDeferred();
  api.interceptRequests(`GET /dossiers/${dossier.id}/export`, () => slowResponse.promise);
  const sharing = shareArchive();
  await flushPromises();
  phone.spendTimeInBackground(LOCK_TIMEOUT_MS);

  slowResponse.resolve();

  await expect(sharing).rejects.toThrow();
  expect([...phone.log.sharedFiles, ...listExports()]).toEqual([]);
});
