import { expectAccessible } from '../../support/accessibility';
import { expect, test } from '../../support/fixtures';
import { chooseAction } from '../../support/controls';
import { createEmail } from '../../support/practice';
import { signIn } from '../../support/signIn';
import { inviteStaff, waitForJoinUrl } from '../../support/staff';

test.beforeEach(async ({ page, practice }) => {
  await signIn(page, practice.logins.admin, practice.getUrl('staff'));
});

async function changeRole(page, memberName, roleName) {
  await chooseAction(page, memberName, 'Change role');
  await page.getByRole('radio', { name: roleName }).check();
  await page.getByRole('button', { name: 'Save' }).click();
}

async function submitInvite(page, email) {
  await page.getByRole('button', { name: 'Invite a colleague' }).click();
  await page.getByRole('textbox', { name: 'E-mail address' }).fill(email);
  await page.getByRole('radio', { name: 'Assistant' }).check();
  await page.getByRole('button', { name: 'Send invite' }).click();
}

test('an invite is mailed and listed', async ({ page, inbox }) => {
  const email = createEmail('colleague');

  await submitInvite(page, email);

  await expect(page.getByRole('row', { name: email })).toContainText('Assistant');
  expect(await waitForJoinUrl(inbox, email)).toContain('/console/join#');
  await expectAccessible(page);
});

test('inviting a current colleague is refused', async ({ page, practice }) => {
  await submitInvite(page, practice.logins.midwife.email);

  await expect(page.getByRole('alert')).toContainText('already works at this practice');
  await expectAccessible(page);
});

test.describe('an open invite', () => {
  let email;
  let joinUrl;

  test.beforeEach(async ({ page, practice, inbox }) => {
    email = createEmail('colleague');
    joinUrl = await inviteStaff(practice, inbox, email);
    await page.reload();
  });

  test('is sent again with a new link', async ({ page, inbox }) => {
    await chooseAction(page, email, 'Send again');

    expect(await waitForJoinUrl(inbox, email, 2)).not.toBe(joinUrl);
  });

  test('stops working when it is revoked', async ({ page }) => {
    await chooseAction(page, email, 'Revoke');
    await expectAccessible(page);
    await page.getByRole('button', { name: 'Revoke' }).click();
    await expect(page.getByRole('alertdialog')).toBeHidden();

    await page.goto(joinUrl);

    await expect(
      page.getByRole('heading', { name: 'This invite is no longer valid' }),
    ).toBeVisible();
    await expectAccessible(page);
  });
});

test('a role is changed', async ({ page }) => {
  await changeRole(page, 'Noor Jansen', 'Midwife');

  await expect(page.getByRole('row', { name: 'Noor Jansen' })).toContainText('Midwife');
});

test('a removed colleague loses access at once', async ({ page, practice, publicApi }) => {
  const midwifeApi = await publicApi.signIn(
    practice.logins.midwife,
    'console',
    `/staff/practices/${practice.id}`,
  );
  await chooseAction(page, 'Fenna Bakker', 'Remove from practice');
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Remove from practice' }).click();

  await expect(page.getByText('2 people have access')).toBeVisible();
  await expect(midwifeApi.get('/dossiers')).rejects.toThrow('404');
});

test('the last admin cannot be demoted', async ({ page }) => {
  await changeRole(page, 'Marit Visser', 'Midwife');

  await expect(page.getByRole('alert')).toContainText('at least one admin');
  await expectAccessible(page);
});

test('the last admin cannot be removed', async ({ page }) => {
  await chooseAction(page, 'Marit Visser', 'Remove from practice');

  await page.getByRole('button', { name: 'Remove from practice' }).click();

  await expect(page.getByRole('alert')).toContainText('at least one admin');
});

test.describe('with a second admin', () => {
  test.beforeEach(async ({ page }) => {
    await changeRole(page, 'Fenna Bakker', 'Admin');
    await expect(page.getByRole('row', { name: 'Fenna Bakker' })).toContainText('Admin');
  });

  test('an admin who demotes herself leaves the admin pages', async ({ page }) => {
    await changeRole(page, 'Marit Visser', 'Midwife');

    await expect(page.getByRole('heading', { name: 'Agenda' })).toBeVisible();
    await expect(page.getByRole('link', { name: 'Staff' })).toBeHidden();
  });

  test('an admin who removes herself leaves the practice', async ({ page }) => {
    await chooseAction(page, 'Marit Visser', 'Remove from practice');

    await page.getByRole('button', { name: 'Remove from practice' }).click();

    await expect(page).toHaveURL('/console/account');
  });
});
