import { flushPromises, launchSignedIn } from '../../../dev/testing/launchServices';

const pushDevice = { token: 'device-token', platform: 'ios' };

test('a granted permission registers the device once', async () => {
  const { phone, listRequests } = await launchSignedIn({ pushDevice });

  phone.spendTimeInBackground(1000);
  await flushPromises();

  expect(listRequests('POST /devices').map(({ input }) => input)).toEqual([pushDevice]);
});

test('the OS is asked only when the user enables push', async () => {
  const { phone, services, listRequests } = await launchSignedIn({
    pushDevice,
    pushPermission: 'undetermined',
  });
  expect(phone.settings.pushPermission).toBe('undetermined');

  await services.push.actions.enablePush();
  await flushPromises();

  expect(listRequests('POST /devices')).toHaveLength(1);
});

test('a permission that is granted in the system settings registers on return', async () => {
  const { phone, listRequests } = await launchSignedIn({ pushDevice, pushPermission: 'denied' });
  expect(listRequests('POST /devices')).toEqual([]);

  phone.settings.pushPermission = 'granted';
  phone.spendTimeInBackground(1000);
  await flushPromises();

  expect(listRequests('POST /devices')).toHaveLength(1);
});

test('disabling push is saved on the account', async () => {
  const { account, services } = await launchSignedIn();

  await services.push.actions.disablePush();

  expect(account.user.pushEnabled).toBe(false);
});
