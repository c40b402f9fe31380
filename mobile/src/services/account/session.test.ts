import { AxiosError } from 'axios';

import { PASSWORD } from '../../../dev/memoryApi/createMemoryApi';
import { VERIFICATION_CODE } from '../../../dev/memoryApi/state';
import {
  createDeferred,
  flushPromises,
  launchServices,
  launchSignedIn,
} from '../../../dev/testing/launchServices';

describe('token refresh', () => {
  test('concurrent 401s share one refresh', async () => {
    const { api, services, listRequests } = await launchSignedIn();
    api.expireAccessTokens();

    await Promise.all([1, 2, 3].map(() => services.account.actions.sendFeedback('feedback', 'Hi')));

    expect(listRequests('POST /auth/refresh')).toHaveLength(1);
  });

  test('a repeated request keeps its body', async () => {
    const { api, services, listRequests } = await launchSignedIn();
    api.expireAccessTokens();

    await services.account.actions.sendFeedback('support', 'Hi');

    const body = { kind: 'support', body: 'Hi' };
    expect(listRequests('POST /feedback').map(({ input }) => input)).toEqual([body, body]);
  });

  test('a second 401 ends the session without a second refresh', async () => {
    const { api, services, listRequests, sync } = await launchSignedIn();
    api.failRequests('GET /dossiers', 401, 'unauthenticated');

    await sync();

    expect(listRequests('POST /auth/refresh')).toHaveLength(1);
    expect(services.sessionStore.getState().endReason).toBe('expired');
  });

  test('the rotated tokens serve the next launch', async () => {
    const { api, phone, sync } = await launchSignedIn();
    api.expireAccessTokens();
    await sync();
    api.expireAccessTokens();

    const services = await launchServices(phone);

    expect(services.sessionStore.getState().client).not.toBeNull();
    expect(services.careStore.getState().syncError).toBeNull();
  });

  test('rotated tokens that could not be saved are not used', async () => {
    const { api, phone, services } = await launchSignedIn();
    const { client } = services.sessionStore.getState();
    const savedTokens = client.getTokens();
    api.expireAccessTokens();
    jest.spyOn(phone.gateways.secureStore, 'setItem').mockRejectedValueOnce(new Error('Disk full'));

    await expect(client.request({ url: '/me' })).rejects.toThrow('Disk full');

    expect(client.getTokens()).toBe(savedTokens);
  });

  test('a network failure during the refresh does not sign out', async () => {
    const { api, services, sync } = await launchSignedIn();
    api.expireAccessTokens();
    api.interceptRequests('POST /auth/refresh', () => Promise.reject(new AxiosError()));

    await sync();

    expect(services.sessionStore.getState().client).not.toBeNull();
    expect(services.careStore.getState().syncError).toBe('offline');
  });

  test('a server error during the refresh does not sign out', async () => {
    const { api, services, sync } = await launchSignedIn();
    api.expireAccessTokens();
    api.failRequests('POST /auth/refresh', 503, 'service_unavailable');

    await sync();

    expect(services.sessionStore.getState().client).not.toBeNull();
  });
});

describe('erasure', () => {
  test.each([
    ['sign-out', null, ({ services }) => services.account.actions.signOut()],
    [
      'offline sign-out',
      null,
      ({ phone, services }) => {
        phone.setOffline(true);
        return services.account.actions.signOut();
      },
    ],
    [
      'account deletion',
      'account_deleted',
      ({ services }) => services.account.actions.deleteAccount(),
    ],
    [
      'a revoked session',
      'expired',
      ({ api, sync }) => {
        api.revokeSessions();
        return sync();
      },
    ],
  ])('%s leaves nothing of the user', async (_name, endReason, endSession) => {
    const fixture = await launchSignedIn();
    const { api, dossier, phone, services, sync } = fixture;
    const { storageKey } = api.addDocument(dossier, { kind: 'pregnancy_card' });
    await sync();
    await services.fileExport.shareFile({ key: storageKey, kind: 'pdf', name: 'Card' });
    services.preferences.setLastExtrasWeek(21);

    await endSession(fixture);
    await flushPromises();

    const { cache, files, secureStore } = phone.gateways;
    expect(services.sessionStore.getState()).toMatchObject({ client: null, user: null, endReason });
    expect(services.careStore.getState()).toEqual(services.careStore.getInitialState());
    expect(services.preferences.store.getState().lastExtrasWeek).toBeNull();
    expect(await cache.loadRecords()).toEqual({});
    expect(await secureStore.getItem('tokens')).toBeNull();
    expect([...files.media.listFiles(), ...files.exports.listFiles()]).toEqual([]);
    expect(phone.log.pushUnregisterCount).toBe(1);
  });

  test('a launch completes an erasure that the end of the process interrupted', async () => {
    const { phone } = await launchSignedIn();
    await phone.gateways.secureStore.deleteItem('tokens');

    await launchServices(phone);

    expect(await phone.gateways.cache.loadRecords()).toEqual({});
  });

  test("a sign-in removes what a failed erasure left of the previous user's cache", async () => {
    const { api, dossier, phone, services } = await launchSignedIn();
    await services.account.actions.signOut();
    await phone.gateways.cache.updateRecords({ [dossier.id]: '{}' });

    await services.signIn.signIn(api.addAccount('lotte@example.org').user.email, PASSWORD);

    expect(await phone.gateways.cache.loadRecords()).not.toHaveProperty([dossier.id]);
  });

  test('an offline sign-out reaches the server at a later launch', async () => {
    const { api, phone, services } = await launchSignedIn();
    phone.setOffline(true);
    await services.account.actions.signOut();
    await launchServices(phone);
    expect(api.state.sessions.size).toBe(1);

    phone.setOffline(false);
    await flushPromises();

    expect(api.state.sessions.size).toBe(0);
  });

  test("a slow response of the previous user never reaches the next user's cache", async () => {
    const { api, phone, services } = await launchSignedIn();
    const slowResponse = createDeferred();
    const stopDelaying = api.interceptRequests('GET /dossiers', () => slowResponse.promise);
    phone.receivePush();
    await flushPromises();
    stopDelaying();
    api.failRequests('POST /auth/logout', 503, 'service_unavailable');
    await services.account.actions.signOut();
    await services.signIn.signIn(api.addAccount('lotte@example.org').user.email, PASSWORD);
    const dossierCounts = new Set();
    services.careStore.subscribe(({ dossiers }) => dossierCounts.add(dossiers.length));

    slowResponse.resolve();
    await flushPromises();

    expect(dossierCounts).toEqual(new Set([0]));
  });
});

test('a cache that cannot be restored keeps the session, and the sync refills it', async () => {
  const reportError = jest.spyOn(console, 'error').mockImplementation();
  const { dossier, phone } = await launchSignedIn();
  await phone.gateways.cache.updateRecords({ overview: '{' });

  const { careStore } = await launchServices(phone);

  expect(careStore.getState().selectedDossierId).toBe(dossier.id);
  reportError.mockRestore();
});

test('with a second step, only the code starts the session', async () => {
  const { account, services } = await launchSignedIn();
  await services.account.actions.signOut();
  account.hasSecondFactor = true;

  const challenge = await services.signIn.signIn(account.user.email, PASSWORD);
  expect(services.sessionStore.getState().client).toBeNull();
  await services.signIn.verifySecondFactor(challenge.challengeToken, VERIFICATION_CODE);

  expect(services.sessionStore.getState().client).not.toBeNull();
});
