import { buildScanImages } from '../../../dev/memoryApi/factories';
import {
  createDeferred,
  flushPromises,
  launchServices,
  launchSignedIn,
} from '../../../dev/testing/launchServices';
import { getActiveDossier } from '../../store/careStore';

test('a sync with nothing new is one request', async () => {
  const { api, sync } = await launchSignedIn();
  api.requests.length = 0;

  await sync();

  expect(api.requests.map(({ path }) => path)).toEqual(['/dossiers']);
});

test.each([
  ['a push', ({ phone }) => phone.receivePush()],
  ['a WebSocket event', ({ api }) => api.sendSyncEvent()],
  ['a return to the foreground', ({ phone }) => phone.spendTimeInBackground(1000)],
  ['a new network connection', ({ phone }) => phone.setOffline(false)],
  ['pull-to-refresh', ({ services }) => services.sync.refresh()],
])('%s syncs', async (_name, triggerSync) => {
  const fixture = await launchSignedIn();
  const appointment = fixture.api.addAppointment(fixture.dossier);

  await triggerSync(fixture);
  await flushPromises();

  expect(fixture.getContent().appointments.items).toEqual([appointment]);
});

test('a trigger during a sync is not lost', async () => {
  const { api, dossier, phone, getContent } = await launchSignedIn();
  const slowResponse = createDeferred();
  api.interceptRequests(`GET /dossiers/${dossier.id}/scans`, () => slowResponse.promise);
  api.addAppointment(dossier);
  phone.receivePush();
  await flushPromises();

  api.addAppointment(dossier);
  phone.receivePush();
  slowResponse.resolve();
  await flushPromises();

  expect(getContent().appointments.items).toHaveLength(2);
});

test('an unshared item leaves the cache', async () => {
  const { api, dossier, phone, sync } = await launchSignedIn();
  const appointment = api.addAppointment(dossier, { note: 'Private note' });
  await sync();

  api.unshareItem(appointment);
  await sync();

  expect(JSON.stringify(await phone.gateways.cache.loadRecords())).not.toContain('Private note');
});

test('an id that the cache lacks fetches the whole list again', async () => {
  const { api, dossier, getContent, sync } = await launchSignedIn();
  api.addDocument(dossier);
  await sync();
  const appointment = api.addAppointment(dossier);
  api.getRecord(dossier.id).items.get(appointment.id).revision = 1;

  await sync();

  expect(getContent().appointments.items).toEqual([appointment]);
});

test('a list that failed is fetched at the next sync', async () => {
  const { api, dossier, services, getContent, sync } = await launchSignedIn();
  const study = api.addScanStudy(dossier);
  const stopFailing = api.failRequests(`GET /dossiers/${dossier.id}/scans`, 500, 'internal_error');
  await sync();
  expect(services.careStore.getState().syncError).toBe('server');

  stopFailing();
  await sync();

  expect(getContent().scans.items).toEqual([study]);
  expect(services.careStore.getState().syncError).toBeNull();
});

test('a cold start shows the cache while no request has been answered', async () => {
  const { api, account, dossier, phone, services, sync } = await launchSignedIn();
  api.addAppointment(dossier);
  await sync();
  api.interceptRequests('', () => createDeferred().promise);

  const restartedServices = await launchServices(phone);

  expect(restartedServices.careStore.getState()).toEqual(services.careStore.getState());
  expect(restartedServices.sessionStore.getState().user).toEqual(account.user);
});

describe('the active dossier', () => {
  test('stays when a second one is shared', async () => {
    const { api, account, dossier, services, sync } = await launchSignedIn();
    api.addDossier(account);

    await sync();

    expect(getActiveDossier(services.careStore.getState()).id).toBe(dossier.id);
  });

  test('is not replaced by another when it is hidden', async () => {
    const { api, account, dossier, phone, services, sync } = await launchSignedIn();
    api.addDossier(account);
    api.hideDossier(dossier);

    await sync();

    expect(getActiveDossier(services.careStore.getState())).toBeNull();
    expect(await phone.gateways.cache.loadRecords()).not.toHaveProperty(dossier.id);
  });

  test('is dropped when it is hidden between two requests of a sync', async () => {
    const { api, dossier, services, sync } = await launchSignedIn();
    api.addAppointment(dossier);
    api.interceptRequests(`GET /dossiers/${dossier.id}`, () => api.hideDossier(dossier));

    await sync();

    expect(services.careStore.getState()).toMatchObject({ dossiers: [], syncError: null });
  });
});

describe('unseen items', () => {
  test('include none of the first sync', async () => {
    const { api, account, services, sync } = await launchSignedIn();
    const secondDossier = api.addDossier(account);
    api.addDocument(secondDossier);

    await sync();

    expect(services.careStore.getState().contents[secondDossier.id].unseenIds).toEqual([]);
  });

  test('include an item that arrives later', async () => {
    const { api, dossier, getContent, sync } = await launchSignedIn();
    const document = api.addDocument(dossier);

    await sync();

    expect(getContent().unseenIds).toEqual([document.id]);
  });

  test('include a study that gains an image', async () => {
    const { api, account, services, sync } = await launchSignedIn();
    const study = api.addScanStudy(api.addDossier(account));
    await sync();

    api.shareItem('scans', { ...study, images: [...study.images, ...buildScanImages(1)] });
    await sync();

    expect(services.careStore.getState().contents[study.dossierId].unseenIds).toEqual([study.id]);
  });
});
