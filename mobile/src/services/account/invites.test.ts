import { PASSWORD } from '../../../dev/memoryApi/createMemoryApi';
import { launchSignedIn } from '../../../dev/testing/launchServices';
import { parseInviteCode } from './invites';

test.each([
  ['kiem://invite#ABCD2345', 'ABCD2345'],
  ['https://kiem.example/invite?lang=nl#ABCD2345', 'ABCD2345'],
  ['https://kiem.example/invite/#abcd-2345', 'abcd-2345'],
  ['https://kiem.example/invite', null],
  ['https://kiem.example/reset?lang=nl#TOKEN', null],
])('the invite code of %s is %s', (url, expectedCode) => {
  expect(parseInviteCode(url)).toBe(expectedCode);
});

test('the link that launched the app sets the pending code', async () => {
  const { services } = await launchSignedIn({ initialUrl: 'kiem://invite#ABCD2345' });

  expect(services.sessionStore.getState().pendingInviteCode).toBe('ABCD2345');
});

test('a pending code outlives a sign-in', async () => {
  const { account, phone, services } = await launchSignedIn();
  await services.account.actions.signOut();
  phone.openUrl('kiem://invite#ABCD2345');

  await services.signIn.signIn(account.user.email, PASSWORD);

  expect(services.sessionStore.getState().pendingInviteCode).toBe('ABCD2345');
});

test('accepting an invite while signed in makes its dossier active', async () => {
  const { api, phone, services } = await launchSignedIn();
  const secondDossier = api.addDossier(null);
  api.addInvite('ABCD2345', secondDossier);
  phone.openUrl('kiem://invite#ABCD2345');

  await services.invites.acceptInvite({ code: 'ABCD2345' });

  expect(services.careStore.getState().selectedDossierId).toBe(secondDossier.id);
  expect(services.sessionStore.getState().pendingInviteCode).toBeNull();
});
