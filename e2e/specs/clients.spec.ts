import { expectAccessible } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { createEmail, getDate } from '../support/practice';

function getClientLinks(page) {
  return page.getByRole('table').getByRole('link');
}

test('a row shows the term, the next appointment and the invite', async ({
  page,
  practice,
  openAsMidwife,
}) => {
  const { dossier } = await practice.createLinkedDossier();
  await practice.createAppointment(dossier, getDate(3), '09:00', { type: 'scan' });

  await openAsMidwife('clients');

  await expect(page.getByRole('row', { name: 'Sanne de Vries' })).toContainText(
    /20\+3.*Scan.*Accepted.*Visible/,
  );
  await expectAccessible(page);
});

for (const searchText of ['ZOE', 'muller', 'z.m@example', '06-1234']) {
  test(`search finds a client by "${searchText}"`, async ({ page, practice, openAsMidwife }) => {
    await practice.createDossier();
    await practice.createDossier({
      givenName: 'Zoë',
      familyName: 'Müller',
      email: 'z.m@example.org',
      phone: '+31612345678',
    });
    await openAsMidwife('clients');

    await page.getByRole('searchbox').fill(searchText);

    await expect(getClientLinks(page)).toHaveText(['Zoë Müller']);
  });
}

for (const [filter, expectedNames] of [
  ['In care', ['Ada A', 'Bo B']],
  ['Invite open', ['Bo B']],
  ['Archived', ['Cas C']],
]) {
  test(`the filter "${filter}" lists its dossiers`, async ({ page, practice, openAsMidwife }) => {
    await practice.createDossier({ givenName: 'Ada', familyName: 'A', startDate: getDate(-200) });
    await practice.createDossier({ givenName: 'Bo', familyName: 'B', inviteChannel: 'email' });
    const archived = await practice.createDossier({ givenName: 'Cas', familyName: 'C' });
    await practice.endCare(archived);
    await openAsMidwife('clients?filter=all');

    await page.getByRole('radio', { name: filter }).click();

    await expect(getClientLinks(page)).toHaveText(expectedNames);
  });
}

test('a search without results offers to search all dossiers', async ({
  page,
  practice,
  openAsMidwife,
}) => {
  await practice.createDossier();
  await openAsMidwife('clients?filter=archived');
  await page.getByRole('searchbox').fill('sanne');
  await expect(page.getByText('No client found')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Search all dossiers' }).click();

  await expect(getClientLinks(page)).toHaveText(['Sanne de Vries']);
});

test('a column header changes the order', async ({ page, practice, openAsMidwife }) => {
  await practice.createDossier({ givenName: 'Ada', familyName: 'A', startDate: getDate(-50) });
  await practice.createDossier({ givenName: 'Bo', familyName: 'B', startDate: getDate(-200) });
  await openAsMidwife('clients');
  await expect(getClientLinks(page)).toHaveText(['Bo B', 'Ada A']);

  await page.getByRole('button', { name: 'Client', exact: true }).click();

  await expect(getClientLinks(page)).toHaveText(['Ada A', 'Bo B']);
});

test('the 26th dossier is on the second page', async ({ page, practice, openAsMidwife }) => {
  await Promise.all(Array.from({ length: 25 }, () => practice.createDossier()));
  await practice.createDossier({ givenName: 'Zofia', startDate: getDate(-50) });
  await openAsMidwife('clients');

  await page.getByRole('button', { name: 'Next page' }).click();

  await expect(getClientLinks(page)).toHaveText(['Zofia de Vries']);
  await expectAccessible(page);
});

test('a failed load offers a retry', async ({ page, practice, openAsMidwife }) => {
  await practice.createDossier();
  await page.route('**/dossiers?*', (route) => route.abort());
  await openAsMidwife('clients');
  await expect(page.getByRole('alert')).toContainText('No connection');
  await expectAccessible(page);
  await page.unrouteAll();

  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(getClientLinks(page)).toHaveText(['Sanne de Vries']);
});

test.describe('new dossier', () => {
  test.beforeEach(async ({ page, openAsMidwife }) => {
    await openAsMidwife('clients');
    await page.getByRole('button', { name: 'New dossier' }).first().click();
    await page.getByLabel('Given name').fill('Noor');
    await page.getByLabel('Family name').fill('van ’t Hof');
  });

  test('one form creates the dossier and mails the invite', async ({ page, inbox }) => {
    const email = createEmail();
    await page.getByLabel('Date of birth').fill('1994-03-12');
    await page.getByLabel('E-mail', { exact: true }).fill(` ${email.toUpperCase()}`);
    await page.getByLabel('Start date').fill(getDate(-70));
    await expectAccessible(page);

    await page.getByRole('button', { name: 'Create and invite' }).click();

    await expect(page.getByRole('heading', { name: 'Noor van ’t Hof' })).toBeVisible();
    await expect(page.getByText('10+0', { exact: true })).toBeVisible();
    await expect(page.getByRole('region', { name: 'Invite' })).toContainText(
      `Sent by e-mail to ${email}`,
    );
    await inbox.waitForInviteCode(email);
    await expectAccessible(page);
  });

  test('a client with only a phone number is invited by SMS', async ({ page, inbox }) => {
    await page.getByLabel('Phone', { exact: true }).fill('06-1357 2468');
    await page.getByLabel('Start date').fill(getDate(-70));

    await page.getByRole('button', { name: 'Create and invite' }).click();

    await expect(page.getByRole('region', { name: 'Invite' })).toContainText('by SMS');
    await inbox.waitForInviteCode('+31613572468');
  });

  for (const [typedLabel, typedDate, filledLabel, expectedDate] of [
    ['Start date', '25-5-27', 'Due date', '29-02-2028'],
    ['Due date', '03012027', 'Start date', '29-03-2026'],
  ]) {
    test(`${typedLabel} fills in ${filledLabel}`, async ({ page }) => {
      await page.getByLabel(typedLabel).fill(typedDate);

      await expect(page.getByLabel(filledLabel)).toHaveValue(expectedDate);
    });
  }

  test('an adjusted due date keeps a typed start date', async ({ page }) => {
    await page.getByLabel('Start date').fill('2027-05-25');

    await page.getByLabel('Due date').fill('2028-03-04');

    await expect(page.getByLabel('Start date')).toHaveValue('25-05-2027');
  });

  for (const [typedLabel, dayCount] of [
    ['Start date', 7],
    ['Due date', 287],
  ] as const) {
    test(`${typedLabel} ${dayCount} days ahead is refused as a future start`, async ({ page }) => {
      await page.getByLabel(typedLabel).fill(getDate(dayCount));

      await page.getByRole('button', { name: 'Create and invite' }).click();

      await expect(page.getByLabel('Start date')).toHaveAccessibleDescription(/in the future/);
    });
  }

  test('a date is chosen in the calendar', async ({ page }) => {
    await page.getByRole('button', { name: 'Open calendar' }).last().click();

    // Playwright cannot click in the browser's calendar, so this sets the value that it would.
    await page.locator('[type=date]').last().fill('2027-03-05');

    await expect(page.getByLabel('Due date')).toHaveValue('05-03-2027');
  });

  test('a date that does not exist is refused and kept as typed', async ({ page }) => {
    await page.getByLabel('Due date').fill('12/31/2027');

    await page.getByRole('button', { name: 'Create and invite' }).click();

    await expect(page.getByLabel('Due date')).toHaveAccessibleDescription(/such as 28-02-2027/);
    await expect(page.getByLabel('Due date')).toHaveValue('12/31/2027');
  });

  test('an error from the server appears at its field', async ({ page }) => {
    const phoneField = page.getByLabel('Phone', { exact: true });
    await phoneField.fill('12');
    await page.getByLabel('Start date').fill(getDate(-70));

    await page.getByRole('button', { name: 'Create and invite' }).click();

    await expect(phoneField).toHaveAccessibleDescription(/Enter a phone number/);
    await expect(phoneField).toBeFocused();
    await expectAccessible(page);
  });

  test('a second dossier for one address is allowed after a warning', async ({
    page,
    practice,
  }) => {
    const existingDossier = await practice.createDossier();
    await page.getByLabel('E-mail', { exact: true }).fill(existingDossier.email);
    await page.getByLabel('Start date').fill(getDate(-70));
    await expect(page.getByRole('alert')).toContainText(
      /already an active dossier.*Sanne de Vries/,
    );
    await expectAccessible(page);

    await page.getByRole('button', { name: 'Create and invite' }).click();

    await expect(page.getByRole('heading', { name: 'Noor van ’t Hof' })).toBeVisible();
  });

  test('a known phone number warns however it is typed', async ({ page, practice }) => {
    await practice.createDossier({ phone: '0612345678' });

    await page.getByLabel('Phone', { exact: true }).fill('+31 6 1234 5678');

    await expect(page.getByRole('alert')).toContainText('Sanne de Vries');
  });
});
