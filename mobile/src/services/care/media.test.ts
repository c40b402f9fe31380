import {
  createDeferred,
  flushPromises,
  launchServices,
  launchSignedIn,
} from '../../../dev/testing/launchServices';

async function launchWithDocument(fields = {}) {
  const fixture = await launchSignedIn();
  const document = fixture.api.addDocument(fixture.dossier, fields);
  await fixture.sync();
  return {
    ...fixture,
    document,
    files: fixture.phone.gateways.files,
    loadDocument: () => fixture.services.media.loadMedia(document.storageKey, 'pdf'),
  };
}

test('concurrent and later loads share one download', async () => {
  const { listRequests, loadDocument } = await launchWithDocument();

  await Promise.all([loadDocument(), loadDocument()]);
  await loadDocument();

  expect(listRequests('GET /files')).toHaveLength(1);
});

test('a 403 is repeated with a new link', async () => {
  const { api, listRequests, loadDocument } = await launchWithDocument();
  const stopFailing = api.failRequests('GET /files', 403, 'forbidden');
  api.interceptRequests('GET /media', () => {
    if (listRequests('GET /files').length > 0) stopFailing();
  });

  await expect(loadDocument()).resolves.toMatch(/\.pdf$/);
});

test('a second 403 fails', async () => {
  const { api, listRequests, loadDocument } = await launchWithDocument();
  api.failRequests('GET /files', 403, 'forbidden');

  await expect(loadDocument()).rejects.toMatchObject({ status: 403 });
  expect(listRequests('GET /media')).toHaveLength(2);
});

test('an uncached file is not available offline', async () => {
  const { phone, loadDocument } = await launchWithDocument();
  phone.setOffline(true);

  await expect(loadDocument()).rejects.toMatchObject({ code: 'offline' });
});

test('the pregnancy card opens offline without having been opened before', async () => {
  const { document, phone } = await launchWithDocument({ kind: 'pregnancy_card' });
  phone.setOffline(true);

  const { media } = await launchServices(phone);

  await expect(media.loadMedia(document.storageKey, 'pdf')).resolves.toMatch(/\.pdf$/);
});

test('a pregnancy card that the OS purged is downloaded at the next sync', async () => {
  const { files, sync } = await launchWithDocument({ kind: 'pregnancy_card' });
  files.media.erase();

  await sync();

  expect(files.media.listFiles()).toHaveLength(1);
});

test("an unshared study's images, thumbnails and shared copies leave the phone", async () => {
  const { api, dossier, files, services, sync } = await launchWithDocument();
  const study = api.addScanStudy(dossier);
  await sync();
  const [{ storageKey, thumbnailKey }] = study.images;
  await services.media.loadMedia(thumbnailKey, 'image');
  await services.fileExport.shareFile({ key: storageKey, kind: 'image', name: 'Scan' });

  api.unshareItem(study);
  await sync();

  expect([...files.media.listFiles(), ...files.exports.listFiles()]).toEqual([]);
  expect(services.careStore.getState().mediaUris).toEqual({});
});

test('a file that is unshared during its download is not kept', async () => {
  const { api, document, files, loadDocument, sync } = await launchWithDocument();
  const slowResponse = createDeferred();
  api.interceptRequests('GET /files', () => slowResponse.promise);
  const download = loadDocument();
  await flushPromises();
  api.unshareItem(document);
  await sync();

  slowResponse.resolve();

  await expect(download).rejects.toMatchObject({ code: 'not_found' });
  expect(files.media.listFiles()).toEqual([]);
});
