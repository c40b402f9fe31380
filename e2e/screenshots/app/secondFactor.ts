import type { Login } from '../../support/api';
import { SECOND_FACTOR_SERVER_URL, SERVER_URL } from '../../support/environment';
import type { Phone } from './phone';

/** Signs in on the server that asks for a code; the preview is built for the other one. */
export async function openSecondFactorStep(phone: Phone): Promise<void> {
  const { page } = phone;
  await page.route(`${SERVER_URL}/auth/**`, (route) =>
    route.continue({ url: route.request().url().replace(SERVER_URL, SECOND_FACTOR_SERVER_URL) }),
  );
  const response = await page.request.post(`${SECOND_FACTOR_SERVER_URL}/dev/practices`);
  const { midwife }: { midwife: Login } = await response.json();
  await phone.launch();
  await phone.signIn(midwife);
  await phone.waitForControl('auth.code.confirm');
}
