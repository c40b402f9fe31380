import { expectAccessible } from '../support/accessibility';
import { expect, test } from '../support/fixtures';
import { getDate } from '../support/practice';

const NOTE_LABEL = 'Note (visible to the client)';
const NOTE = 'Bring your ID';

let dossier;

test.beforeEach(async ({ practice }) => {
  dossier = await practice.createDossier();
});

function getSaveButton(page) {
  return page.getByRole('button', { name: 'Save' });
}

test.describe('a new appointment with unsaved input', () => {
  test.beforeEach(async ({ page, openAsMidwife }) => {
    await page.clock.install();
    await openAsMidwife('clients');
    await page.getByRole('link', { name: 'Sanne de Vries' }).click();
    await page.getByRole('button', { name: 'Add', exact: true }).click();
    await page.getByLabel('Date', { exact: true }).fill(getDate(5));
    await page.getByLabel('Time').fill('09:00');
    await page.getByLabel(NOTE_LABEL).fill(NOTE);
  });

  async function expectOneSavedAppointment(page, practice) {
    await expect(page.getByRole('table')).toContainText('09:00');
    expect(await practice.listAppointments(dossier)).toMatchObject([{ note: NOTE }]);
  }

  async function submitPassword(page, practice) {
    await page.getByLabel('Password', { exact: true }).fill(practice.logins.midwife.password);
    await page.getByRole('button', { name: 'Sign in' }).click();
  }

  test('is created once by a double click', async ({ page, practice }) => {
    await getSaveButton(page).dblclick();

    await expectOneSavedAppointment(page, practice);
  });

  test('is created once by a retry after a lost response', async ({ page, practice }) => {
    await page.route(
      '**/appointments',
      async (route) => {
        await route.fetch();
        await route.abort();
      },
      { times: 1 },
    );
    await getSaveButton(page).click();
    await expect(page.getByRole('alert')).toContainText('No connection');

    await getSaveButton(page).click();

    await expectOneSavedAppointment(page, practice);
  });

  test('keeps its input when the save fails', async ({ page, context }) => {
    await context.setOffline(true);

    await getSaveButton(page).click();

    await expect(page.getByRole('dialog').getByRole('alert')).toContainText('No connection');
    await expect(page.getByLabel(NOTE_LABEL)).toHaveValue(NOTE);
    await expectAccessible(page);
  });

  test('is saved after signing in again when the session had ended', async ({ page, practice }) => {
    await page.request.post('/auth/logout', { data: {} });
    await getSaveButton(page).click();
    await expect(page.getByText('What you entered is still here')).toBeVisible();
    await expectAccessible(page);

    await submitPassword(page, practice);

    await expectOneSavedAppointment(page, practice);
  });

  test('is hidden by the idle timeout and returns after signing in', async ({ page, practice }) => {
    await page.clock.fastForward('30:10');
    await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
    await expect(page.getByText('Sanne de Vries').filter({ visible: true })).toHaveCount(0);

    await submitPassword(page, practice);
    await expect(page.getByLabel(NOTE_LABEL)).toHaveValue(NOTE);
    await getSaveButton(page).click();

    await expectOneSavedAppointment(page, practice);
  });

  for (const [action, leaveForm] of [
    ['Escape', (page) => page.keyboard.press('Escape')],
    ['Cancel', (page) => page.getByRole('button', { name: 'Cancel' }).click()],
    ['the back button', (page) => page.evaluate(() => history.back())],
  ]) {
    test(`survives ${action} when staff keep editing`, async ({ page }) => {
      await leaveForm(page);
      await expect(page.getByRole('alertdialog')).toContainText('Discard your changes?');
      await expectAccessible(page);

      await page.getByRole('button', { name: 'Keep editing' }).click();

      await expect(page.getByLabel(NOTE_LABEL)).toHaveValue(NOTE);
    });
  }

  test('is dropped when staff discard it', async ({ page }) => {
    await page.keyboard.press('Escape');

    await page.getByRole('button', { name: 'Discard' }).click();

    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(page.getByText('No appointments yet')).toBeVisible();
  });

  async function expectCloseConfirmation(page) {
    const dialogEvent = page.waitForEvent('dialog');
    await page.close({ runBeforeUnload: true });
    const dialog = await dialogEvent;
    expect(dialog.type()).toBe('beforeunload');
    await dialog.dismiss();
  }

  test('makes the browser ask before the tab closes', ({ page }) => expectCloseConfirmation(page));

  test('makes the browser ask while it is hidden behind the sign-in page', async ({ page }) => {
    await page.clock.fastForward('30:10');
    await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();

    await expectCloseConfirmation(page);
  });

  test('is dropped for another account without a second question', async ({ page }) => {
    const dialogTypes = [];
    page.on('dialog', (dialog) => dialogTypes.push(dialog.type()));
    await page.clock.fastForward('30:10');

    await page.getByRole('button', { name: 'Discard it and use another account' }).click();

    await expect(page).toHaveURL('/console/');
    expect(dialogTypes).toEqual([]);
  });
});

test.describe('an appointment that a colleague changed meanwhile', () => {
  test.beforeEach(async ({ page, practice, openAsMidwife }) => {
    const { id, version, startsAt } = await practice.createAppointment(
      dossier,
      getDate(5),
      '09:00',
    );
    await openAsMidwife(`agenda?date=${getDate(5)}`);
    await page.getByRole('button', { name: /^Edit or move/ }).click();
    await page.getByLabel(NOTE_LABEL).fill(NOTE);
    const changes = {
      version,
      startsAt,
      durationMin: 20,
      type: 'checkup',
      shared: true,
      location: 'Room 2',
    };
    await (await practice.getApi()).put(`/dossiers/${dossier.id}/appointments/${id}`, changes);
    await getSaveButton(page).click();
    await expect(page.getByRole('alert')).toContainText('Someone else changed this');
  });

  test('is not overwritten', async ({ page, practice }) => {
    expect(await practice.listAppointments(dossier)).toMatchObject([
      { location: 'Room 2', note: null },
    ]);
    await expectAccessible(page);
  });

  test('can be saved with both changes', async ({ page, practice }) => {
    await page.getByRole('button', { name: 'Keep my changes' }).click();
    await expect(page.getByLabel('Location')).toHaveValue('Room 2');

    await getSaveButton(page).click();

    await expect
      .poll(() => practice.listAppointments(dossier))
      .toMatchObject([{ location: 'Room 2', note: NOTE }]);
  });

  test('still asks before closing after the merge', async ({ page }) => {
    await page.getByRole('button', { name: 'Keep my changes' }).click();
    await expect(page.getByLabel('Location')).toHaveValue('Room 2');

    await page.keyboard.press('Escape');

    await expect(page.getByRole('alertdialog')).toContainText('Discard your changes?');
  });

  test('can be replaced by their version', async ({ page }) => {
    await page.getByRole('button', { name: 'Use their version' }).click();

    await expect(page.getByLabel('Location')).toHaveValue('Room 2');
    await expect(page.getByLabel(NOTE_LABEL)).toHaveValue('');
  });
});

test('details that a colleague changed meanwhile are merged', async ({
  page,
  practice,
  openAsMidwife,
}) => {
  await openAsMidwife(`clients/${dossier.id}`);
  await page.getByRole('button', { name: 'Edit details' }).click();
  await page.getByLabel('Given name').fill('Susanne');
  const { version, givenName, email, language, startDate, dueDate } = dossier;
  const changes = { version, givenName, email, language, startDate, dueDate, familyName: 'Bos' };
  await (await practice.getApi()).put(`/dossiers/${dossier.id}`, changes);
  await getSaveButton(page).click();

  await page.getByRole('button', { name: 'Keep my changes' }).click();
  await expect(page.getByLabel('Family name')).toHaveValue('Bos');
  await getSaveButton(page).click();

  await expect(page.getByRole('heading', { name: 'Susanne Bos' })).toBeVisible();
});
