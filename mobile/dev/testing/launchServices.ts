import { createServices, type Services } from '../../src/services/createServices';
import { restoreServices, startServices } from '../../src/services/startServices';
import { createFakePhone, type FakePhone, type FakePhoneOptions } from '../fakes/createFakePhone';
import { createMemoryApi } from '../memoryApi/createMemoryApi';
import { saveSession } from './savedSession';

const stopFunctions = new Map<FakePhone, () => void>();

afterEach(() => {
  stopFunctions.forEach((stopServices) => stopServices());
  stopFunctions.clear();
});

/** Waits for all work that needs no timer, which is all work on the fakes. */
export function flushPromises(): Promise<void> {
  return new Promise((resolve) => jest.requireActual('node:timers').setImmediate(resolve));
}

export function createDeferred(): { promise: Promise<void>; resolve: () => void } {
  return Promise.withResolvers();
}

/** Starts the app's services, without screens, on `phone`. Its previous process ends first. */
export async function launchServices(phone: FakePhone): Promise<Services> {
  stopFunctions.get(phone)?.();
  const services = createServices(phone.gateways, () => Promise.resolve());
  await restoreServices(services);
  stopFunctions.set(phone, startServices(services));
  await flushPromises();
  return services;
}

/** Returns a signed-in client with one dossier, after the first sync. */
export async function launchSignedIn(options: FakePhoneOptions = {}) {
  const api = createMemoryApi();
  const account = api.addAccount();
  const dossier = api.addDossier(account);
  const phone = createFakePhone(api.backend, options);
  await saveSession(phone, api.createSession(account));
  const services = await launchServices(phone);
  return {
    api,
    account,
    dossier,
    phone,
    services,
    getContent: () => services.careStore.getState().contents[dossier.id],
    listRequests: (prefix = '') =>
      api.requests.filter(({ method, path }) => `${method} ${path}`.startsWith(prefix)),
    async sync() {
      await services.sync.requestSync();
      await flushPromises();
    },
  };
}
