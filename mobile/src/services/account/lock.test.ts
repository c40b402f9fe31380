import { PASSWORD } from '../../../dev/memoryApi/createMemoryApi';
import { flushPromises, launchServices, launchSignedIn } from '../../../dev/testing/launchServices';

const MINUTE_MS = 60_000;
const PROMPT = { promptMessage: 'Unlock', cancelLabel: 'Cancel' };

const getIsLocked = (services) => services.sessionStore.getState().isLocked;

async function launchLocked() {
  const fixture = await launchSignedIn();
  fixture.phone.spendTimeInBackground(5 * MINUTE_MS);
  await flushPromises();
  return fixture;
}

describe.each([
  ['4 minutes', 4, 4, false],
  ['5 minutes', 5, 5, true],
  ['an hour in which the monotonic clock slept', 60, 1, true],
  ['an hour, with the clock set back to a minute later', 1, 60, true],
  ['3 minutes, with the clock set back by 2', 1, 3, true],
  ['a restart of the device', 2, -600, true],
])('after %s in the background', (_name, wallMinutes, monotonicMinutes, expectedIsLocked) => {
  async function launchInBackground() {
    const fixture = await launchSignedIn();
    fixture.phone.enterBackground();
    fixture.phone.settings.wallClockOffset = wallMinutes * MINUTE_MS;
    fixture.phone.settings.monotonicClockOffset = monotonicMinutes * MINUTE_MS;
    return fixture;
  }

  test(`isLocked is ${expectedIsLocked} on return`, async () => {
    const { phone, services } = await launchInBackground();

    phone.enterForeground();

    expect(getIsLocked(services)).toBe(expectedIsLocked);
  });

  test(`isLocked is ${expectedIsLocked} when the OS ended the process`, async () => {
    const { phone } = await launchInBackground();

    expect(getIsLocked(await launchServices(phone))).toBe(expectedIsLocked);
  });
});

test('time in the foreground does not count', async () => {
  const { phone, services } = await launchSignedIn();
  phone.advanceClocks(60 * MINUTE_MS);

  phone.spendTimeInBackground(MINUTE_MS);

  expect(getIsLocked(services)).toBe(false);
});

test('restarting a locked app does not unlock it', async () => {
  const { phone } = await launchLocked();
  phone.enterBackground();

  expect(getIsLocked(await launchServices(phone))).toBe(true);
});

test('a signed-out app does not lock', async () => {
  const { phone, services } = await launchSignedIn();
  await services.account.actions.signOut();

  phone.spendTimeInBackground(60 * MINUTE_MS);

  expect(getIsLocked(services)).toBe(false);
});

test.each([true, false])('a biometric result of %s decides the unlock', async (acceptsUnlock) => {
  const { phone, services } = await launchLocked();
  phone.settings.acceptsUnlock = acceptsUnlock;

  await services.lock.actions.unlockWithBiometrics(PROMPT);

  expect(getIsLocked(services)).toBe(!acceptsUnlock);
});

test('the password unlocks', async () => {
  const { services } = await launchLocked();

  await services.lock.actions.unlockWithPassword(PASSWORD);

  expect(getIsLocked(services)).toBe(false);
});

test('a wrong password keeps the lock', async () => {
  const { services } = await launchLocked();

  const attempt = services.lock.actions.unlockWithPassword('wrong');

  await expect(attempt).rejects.toMatchObject({ code: 'wrong_password' });
  expect(getIsLocked(services)).toBe(true);
});

test('the reload for a right-to-left language does not lock', async () => {
  const { phone, services } = await launchSignedIn();
  phone.advanceClocks(60 * MINUTE_MS);

  await services.preferences.setLanguage('ar');

  expect(getIsLocked(await launchServices(phone))).toBe(false);
});
