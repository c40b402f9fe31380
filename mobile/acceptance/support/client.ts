import { fillField, pressButton } from '../../dev/testing/interactions';
import { launchApp } from '../../dev/testing/renderApp';
import { saveSession } from '../../dev/testing/savedSession';
import { createPractice, type Practice } from './practice';
import { createConnectedPhone, createServerClient } from './server';

export const PASSWORD = 'tulips in the rain';

/** Returns a dossier whose client has accepted her invite, with the tokens of her session. */
export async function createLinkedDossier(practice?: Practice) {
  const dossier = await (practice ?? (await createPractice())).createDossier();
  const invite = { code: dossier.inviteCode, password: PASSWORD };
  const { data } = await createServerClient().post('/invites/accept', invite);
  return { ...dossier, tokens: { accessToken: data.accessToken, refreshToken: data.refreshToken } };
}

type LinkedDossier = Awaited<ReturnType<typeof createLinkedDossier>>;
type PhoneOptions = Parameters<typeof createConnectedPhone>[0];

export async function createSignedInPhone(dossier: LinkedDossier, options?: PhoneOptions) {
  const phone = createConnectedPhone(options);
  await saveSession(phone, dossier.tokens);
  return phone;
}

export async function launchSignedInApp(dossier: LinkedDossier, options?: PhoneOptions) {
  const phone = await createSignedInPhone(dossier, options);
  return { phone, user: await launchApp(phone) };
}

/** Signs in from the Welcome screen. */
export async function signIn(email: string): Promise<void> {
  await pressButton('Sign in');
  await fillField('E-mail', email);
  await fillField('Password', PASSWORD);
  await pressButton('Sign in');
}
