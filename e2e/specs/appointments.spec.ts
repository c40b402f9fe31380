import { expectAccessible } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { chooseAction, confirmDialog } from '../support/controls';
import { getDate } from '../support/practice';

async function listClientAppointments(clientApi, dossier) {
  return (await clientApi.get(`/dossiers/${dossier.id}/appointments`)).items;
}

test('a new appointment reaches the client at the Amsterdam time', async ({
  page,
  practice,
  openAsMidwife,
}) => {
  const { dossier, clientApi } = await practice.createLinkedDossier({ startDate: '2026-10-25' });
  await openAsMidwife(`clients/${dossier.id}`);
  await page.getByRole('button', { name: 'Add', exact: true }).click();
  await page.getByLabel('Date', { exact: true }).fill('2027-03-16');
  await page.getByLabel('Time').fill('08:30');
  await page.getByRole('radio', { name: 'Scan' }).click();
  await page.getByLabel('Kind of scan').selectOption('20-week scan');
  await page.getByLabel('Note (visible to the client)').fill('Bring your ID');
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('table')).toContainText(
    /16 Mar.*08:30.*20-week scan.*20\+2.*Planned/,
  );
  expect(await listClientAppointments(clientApi, dossier)).toMatchObject([
    {
      startsAt: expect.stringMatching(/^2027-03-16T07:30:00(Z|\+00:00)$/),
      scanKind: 'twenty_week',
      note: 'Bring your ID',
    },
  ]);
  await expectAccessible(page);
});

test.describe('in an American browser', () => {
  test.use({ locale: 'en-US' });

  test('a date is read day first and a time in 24 hours', async ({
    page,
    practice,
    openAsMidwife,
  }) => {
    const dossier = await practice.createDossier();
    await openAsMidwife(`clients/${dossier.id}`);
    await page.getByRole('button', { name: 'Add', exact: true }).click();

    await page.getByLabel('Date', { exact: true }).pressSequentially('3/2/27');
    await page.getByLabel('Time').pressSequentially('1420');
    await page.getByRole('button', { name: 'Save' }).click();

    await expect
      .poll(() => practice.listAppointments(dossier))
      .toMatchObject([{ startsAt: '2027-02-03T13:20:00Z' }]);
  });
});

test('the next checkup keeps its weekday and time across a clock change', async ({
  page,
  practice,
  openAsMidwife,
}) => {
  await page.clock.install({ time: '2027-03-16T10:45:00+01:00' });
  const dossier = await practice.createDossier({ startDate: '2026-10-25' });
  await practice.createAppointment(dossier, '2027-03-16', '10:30');
  await openAsMidwife(`clients/${dossier.id}`);

  await page.getByRole('button', { name: 'Plan next checkup' }).click();
  await expect(page.getByLabel('Date', { exact: true })).toHaveAccessibleDescription(
    '24+2 on this date',
  );
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('table')).toContainText(/Tue 13 Apr.*10:30/);
  const [nextCheckup] = await practice.listAppointments(dossier);
  expect(nextCheckup).toMatchObject({ startsAt: '2027-04-13T08:30:00Z', shared: true });
});

test('the form lists the other appointments of the day and marks an overlap', async ({
  page,
  practice,
  openAsMidwife,
}) => {
  const otherDossier = await practice.createDossier({ givenName: 'Elif' });
  await practice.createAppointment(otherDossier, getDate(5), '09:00');
  await practice.createAppointment(otherDossier, getDate(5), '09:30');
  const dossier = await practice.createDossier();
  await openAsMidwife(`clients/${dossier.id}`);
  await page.getByRole('button', { name: 'Add', exact: true }).click();

  await page.getByLabel('Date', { exact: true }).fill(getDate(5));
  await page.getByLabel('Time').fill('09:10');

  await expect(page.getByRole('region', { name: 'That day' }).getByRole('listitem')).toHaveText([
    /09:00–09:20OverlapsElif/,
    /09:30–09:50Elif/,
  ]);
  await expectAccessible(page);
});

test('the shared switch withdraws one appointment', async ({ page, practice, openAsMidwife }) => {
  const { dossier, clientApi } = await practice.createLinkedDossier();
  await practice.createAppointment(dossier, getDate(5), '09:00');
  await openAsMidwife(`clients/${dossier.id}`);

  await page.getByRole('table').getByRole('switch').click();

  await expect.poll(() => listClientAppointments(clientApi, dossier)).toEqual([]);
  await expect(page.getByRole('table').getByRole('switch')).not.toBeChecked();
});

for (const [buttonName, wasShared, expectedSharedCount] of [
  ['Share', false, 2],
  ['Stop sharing', true, 1],
]) {
  test(`"${buttonName}" changes only the selected appointments`, async ({
    page,
    practice,
    openAsMidwife,
  }) => {
    const { dossier, clientApi } = await practice.createLinkedDossier();
    for (const time of ['09:00', '10:00', '11:00']) {
      await practice.createAppointment(dossier, getDate(5), time, { shared: wasShared });
    }
    await openAsMidwife(`clients/${dossier.id}`);
    await page.getByRole('checkbox', { name: 'Select all' }).click();
    await page.getByRole('checkbox', { name: /10:00/ }).click();
    await expectAccessible(page);

    await page.getByRole('button', { name: buttonName, exact: true }).click();

    await expect(page.getByRole('table').getByRole('switch', { checked: true })).toHaveCount(
      expectedSharedCount,
    );
    expect(await listClientAppointments(clientApi, dossier)).toHaveLength(expectedSharedCount);
  });
}

test.describe('an existing appointment', () => {
  test.beforeEach(async ({ practice, openAsMidwife }) => {
    const dossier = await practice.createDossier();
    await practice.createAppointment(dossier, getDate(5), '09:00');
    await openAsMidwife(`clients/${dossier.id}`);
  });

  test('changes status through its menu', async ({ page }) => {
    await page.getByRole('button', { name: /^Actions for/ }).click();
    await expect(page.getByRole('menu')).toBeVisible();
    await expectAccessible(page);

    await page.getByRole('menuitem', { name: 'Mark completed' }).click();

    await expect(page.getByRole('table')).toContainText('Completed');
  });

  test('is deleted after a confirmation', async ({ page }) => {
    await chooseAction(page, 'Checkup', 'Delete');
    await expectAccessible(page);

    await confirmDialog(page, 'Delete');

    await expect(page.getByText('No appointments yet')).toBeVisible();
  });

  test('is edited by keyboard, and the focus returns to its menu button', async ({ page }) => {
    const menuButton = page.getByRole('button', { name: /^Actions for/ });
    await menuButton.press('Enter');
    await expect(page.getByRole('menuitem', { name: 'Edit or move' })).toBeFocused();
    await page.keyboard.press('Enter');
    await expect(page.getByLabel('Date', { exact: true })).toBeFocused();

    await page.getByLabel('Location').pressSequentially('Room 2');
    await page.keyboard.press('Enter');

    await expect(page.getByRole('table')).toContainText('Room 2');
    await expect(menuButton).toBeFocused();
  });
});
