import { expectAccessible } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { createEmail, getDate } from '../support/practice';

test('a day runs from midnight to midnight in Amsterdam', async ({
  page,
  practice,
  openAsMidwife,
}) => {
  await page.clock.install({ time: '2027-03-16T00:10:00+01:00' });
  const dossier = await practice.createDossier({ startDate: '2026-10-25' });
  await practice.createAppointment(dossier, '2027-03-15', '23:30');
  await practice.createAppointment(dossier, '2027-03-16', '00:30');

  await openAsMidwife('agenda');

  const day = page.getByRole('region', { name: 'Tuesday 16 March' });
  await expect(day.getByRole('listitem')).toHaveText([/00:30.*Sanne de Vries.*20\+2.*Checkup/]);
  await expectAccessible(page);
});

test('a week runs from Monday to Sunday', async ({ page, practice, openAsMidwife }) => {
  const dossier = await practice.createDossier({ startDate: '2026-10-25' });
  await practice.createAppointment(dossier, '2027-03-22', '08:00');
  await practice.createAppointment(dossier, '2027-03-28', '23:00');
  await openAsMidwife('agenda?date=2027-03-17');

  await page.getByRole('radio', { name: 'Week' }).click();
  await page.getByRole('button', { name: 'Next week' }).click();

  await expect(page.getByRole('region', { name: 'Monday 22 March' })).toContainText('08:00');
  await expect(page.getByRole('region', { name: 'Sunday 28 March' })).toContainText('23:00');
  await expectAccessible(page);
});

test('an appointment is added for a client found by search', async ({
  page,
  practice,
  openAsMidwife,
}) => {
  await practice.createDossier();
  await practice.createDossier({ givenName: 'Elif', familyName: 'Yılmaz' });
  await openAsMidwife(`agenda?date=${getDate(2)}`);
  await page.getByRole('button', { name: 'New appointment' }).click();
  await page.getByRole('searchbox').fill('elif');
  await expect(page.getByRole('dialog').getByRole('listitem')).toHaveCount(1);
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Elif Yılmaz' }).click();
  await page.getByLabel('Time').fill('14:20');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('main').getByRole('listitem')).toHaveText([/14:20.*Elif Yılmaz/]);
});

test("an open agenda picks up a colleague's appointment", async ({
  page,
  practice,
  openAsMidwife,
}) => {
  await page.clock.install();
  await openAsMidwife(`agenda?date=${getDate(1)}`);
  await expect(page.getByText('Nothing planned on this day')).toBeVisible();
  await practice.createAppointment(await practice.createDossier(), getDate(1), '09:00');

  await page.clock.fastForward('02:00');

  await expect(page.getByRole('main').getByRole('listitem')).toContainText('09:00');
});

test.describe('a planned appointment', () => {
  let dossier;

  test.beforeEach(async ({ practice, openAsMidwife }) => {
    dossier = await practice.createDossier();
    await practice.createAppointment(dossier, getDate(1), '09:00');
    await openAsMidwife(`agenda?date=${getDate(1)}`);
  });

  test('is moved to another day', async ({ page }) => {
    await page.getByRole('button', { name: /^Edit or move/ }).click();

    await page.getByLabel('Date', { exact: true }).fill(getDate(2));
    await page.getByRole('button', { name: 'Save' }).click();

    await expect(page.getByText('Nothing planned on this day')).toBeVisible();
    await page.getByRole('button', { name: 'Next day' }).click();
    await expect(page.getByRole('main').getByRole('listitem')).toContainText('09:00');
  });

  for (const [name, status] of [
    ['Completed', 'completed'],
    ['No-show', 'no_show'],
    ['Cancelled', 'cancelled'],
  ]) {
    test(`becomes ${status} in one click`, async ({ page, practice }) => {
      await page.getByRole('button', { name }).click();

      await expect(page.getByRole('button', { name, pressed: true })).toBeFocused();
      expect(await practice.listAppointments(dossier)).toMatchObject([{ status }]);
      await expectAccessible(page);
    });
  }

  test('is planned again after an undo by keyboard', async ({ page }) => {
    await page.getByRole('button', { name: 'No-show' }).press('Enter');
    await expect(page.getByRole('button', { name: 'No-show', pressed: true })).toBeVisible();

    for (const key of ['F6', 'Tab', 'Tab', 'Enter']) await page.keyboard.press(key);

    await expect(page.getByRole('button', { name: 'No-show', pressed: false })).toBeFocused();
  });

  test('is planned again after an undo', async ({ page, practice }) => {
    await page.getByRole('button', { name: 'No-show' }).click();

    await page.getByRole('button', { name: 'Undo' }).click();

    await expect
      .poll(() => practice.listAppointments(dossier))
      .toMatchObject([{ status: 'planned' }]);
    await expect(page.getByRole('button', { name: 'No-show', pressed: false })).toBeVisible();
  });
});

test.describe('needs attention', () => {
  function getAttentionCard(page) {
    return page.getByRole('region', { name: 'Needs attention' });
  }

  test('lists expired and undelivered invites', async ({
    page,
    practice,
    publicApi,
    openAsMidwife,
  }) => {
    await practice.createDossier({ givenName: 'Ada', inviteChannel: 'email' });
    const expired = await practice.createDossier({ givenName: 'Bo', inviteChannel: 'email' });
    await publicApi.post(`/dev/dossiers/${expired.id}/expire-invitation`);
    const bounced = await practice.createDossier({
      givenName: 'Cas',
      email: createEmail('bounce'),
      inviteChannel: 'email',
    });
    await expect
      .poll(() => practice.getDossier(bounced))
      .toMatchObject({ inviteState: 'undelivered' });

    await openAsMidwife('agenda');

    await expect(getAttentionCard(page)).toContainText('Bo de VriesExpired');
    await expect(getAttentionCard(page)).toContainText('Cas de VriesNot delivered');
    await expect(getAttentionCard(page)).not.toContainText('Ada');
    await expectAccessible(page);
  });

  test('drops a past appointment that gets a status, until an undo', async ({
    page,
    practice,
    openAsMidwife,
  }) => {
    await practice.createAppointment(await practice.createDossier(), getDate(-2), '09:00');
    await openAsMidwife('agenda');

    await getAttentionCard(page).getByRole('button', { name: 'Completed' }).click();
    await expect(getAttentionCard(page)).toContainText('Nothing is waiting');
    await page.getByRole('button', { name: 'Undo' }).click();

    await expect(getAttentionCard(page)).toContainText('Sanne de Vries');
  });
});
