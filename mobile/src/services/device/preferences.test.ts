import { flushPromises, launchServices, launchSignedIn } from '../../../dev/testing/launchServices';

test.each([
  [['tr', 'nl'], 'tr'],
  [['fy', 'nl'], 'nl'],
  [['ja'], 'en'],
])('on a device with %j the first launch is in %s', async (languageCodes, expectedLanguage) => {
  const { services } = await launchSignedIn({ languageCodes });

  expect(services.preferences.store.getState().language).toBe(expectedLanguage);
});

test('a chosen language is saved on the phone and on the account', async () => {
  const { account, phone, services } = await launchSignedIn();

  await services.preferences.setLanguage('pl');
  await flushPromises();

  expect(account.user.language).toBe('pl');
  expect((await launchServices(phone)).preferences.store.getState().language).toBe('pl');
});

test('a language that was chosen offline reaches the account later', async () => {
  const { account, phone, services } = await launchSignedIn();
  phone.setOffline(true);
  await services.preferences.setLanguage('uk');
  await flushPromises();

  phone.setOffline(false);
  await flushPromises();

  expect(account.user.language).toBe('uk');
});

test('the app reloads once into right-to-left and once back, and stays signed in', async () => {
  const { phone, services } = await launchSignedIn();

  await services.preferences.setLanguage('ar');
  const arabicServices = await launchServices(phone);
  expect(phone.settings.isRightToLeft).toBe(true);
  await arabicServices.preferences.setLanguage('nl');
  const dutchServices = await launchServices(phone);

  expect(phone.settings.isRightToLeft).toBe(false);
  expect(phone.log.reloadCount).toBe(2);
  expect(dutchServices.sessionStore.getState().client).not.toBeNull();
});

test('a reload that does not apply the direction is not repeated', async () => {
  const { phone, services } = await launchSignedIn();
  await services.preferences.setLanguage('ar');
  phone.settings.isRightToLeft = false;

  await launchServices(phone);

  expect(phone.log.reloadCount).toBe(1);
});
