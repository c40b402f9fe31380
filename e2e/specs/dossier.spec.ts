import { expectAccessible } from '../support/accessibility';
import { confirmDialog } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { createEmail, getDate } from '../support/practice';

async function getInviteStatus(request, code) {
  return (await request.post('/invites/preview', { data: { code } })).status();
}

function getCard(page, name) {
  return page.getByRole('region', { name, exact: true });
}

test.describe('details', () => {
  test.beforeEach(async ({ page, practice, openAsMidwife }) => {
    const dossier = await practice.createDossier({ startDate: '2026-10-25' });
    await openAsMidwife(`clients/${dossier.id}`);
    await page.getByRole('button', { name: 'Edit details' }).click();
  });

  test('a new due date keeps the start date', async ({ page }) => {
    await page.getByLabel('Due date').fill('2027-08-05');
    await expectAccessible(page);

    await page.getByRole('button', { name: 'Save' }).click();

    await expect(getCard(page, 'Details')).toContainText(/25 October 2026.*5 August 2027/);
    await expectAccessible(page);
  });

  test('the start date can be aligned with a new due date', async ({ page }) => {
    await page.getByLabel('Due date').fill('2027-08-05');
    await page.getByRole('button', { name: 'Save' }).click();

    await page.getByRole('button', { name: 'Align start date' }).click();

    await expect(getCard(page, 'Details')).toContainText('Start date29 October 2026');
    await expect(page.getByRole('button', { name: 'Align start date' })).toBeHidden();
  });

  test('a due date that moves more than 30 days is refused', async ({ page }) => {
    await page.getByLabel('Due date').fill('2027-09-01');

    await page.getByRole('button', { name: 'Save' }).click();

    await expect(page.getByLabel('Due date')).toHaveAccessibleDescription(/at most 30 days/);
  });
});

test('aligning is not offered when it gives a start date in the future', async ({
  page,
  practice,
  openAsMidwife,
}) => {
  const dossier = await practice.createDossier({ startDate: getDate(-7), dueDate: getDate(290) });

  await openAsMidwife(`clients/${dossier.id}`);

  await expect(getCard(page, 'Details')).toContainText('Start date');
  await expect(page.getByRole('button', { name: 'Align start date' })).toBeHidden();
});

test('a hidden dossier disappears for the client', async ({ page, practice, openAsMidwife }) => {
  const { dossier, clientApi } = await practice.createLinkedDossier();
  await openAsMidwife(`clients/${dossier.id}`);

  await page.getByRole('switch', { name: 'Visible to client' }).click();

  await expect(page.getByText('The dossier is hidden from the client')).toBeVisible();
  expect(await clientApi.get('/dossiers')).toEqual([]);
});

test('an unknown dossier leads back to the clients', async ({ page, openAsMidwife }) => {
  await openAsMidwife(`clients/${crypto.randomUUID()}`);

  await expect(page.getByRole('link', { name: 'Go to clients' })).toBeVisible();
  await expectAccessible(page);
});

test.describe('invite', () => {
  test('resending replaces the code', async ({ page, request, practice, inbox, openAsMidwife }) => {
    const dossier = await practice.createDossier({ inviteChannel: 'email' });
    const oldCode = await inbox.waitForInviteCode(dossier.email);
    await openAsMidwife(`clients/${dossier.id}`);

    await page.getByRole('button', { name: 'Resend by e-mail' }).click();

    const newCode = await inbox.waitForInviteCode(dossier.email, 2);
    expect(await getInviteStatus(request, oldCode)).toBe(410);
    expect(await getInviteStatus(request, newCode)).toBe(200);
  });

  test('revoking invalidates the code', async ({
    page,
    request,
    practice,
    inbox,
    openAsMidwife,
  }) => {
    const dossier = await practice.createDossier({ inviteChannel: 'email' });
    const code = await inbox.waitForInviteCode(dossier.email);
    await openAsMidwife(`clients/${dossier.id}`);
    await page.getByRole('button', { name: 'Revoke' }).click();
    await expectAccessible(page);

    await confirmDialog(page, 'Revoke');

    await expect(getCard(page, 'Invite')).toContainText('Revoked');
    expect(await getInviteStatus(request, code)).toBe(410);
  });

  test('correcting the address revokes the invite', async ({ page, practice, openAsMidwife }) => {
    const dossier = await practice.createDossier({ inviteChannel: 'email' });
    await openAsMidwife(`clients/${dossier.id}`);
    await page.getByRole('button', { name: 'Edit details' }).click();
    await page.getByLabel('E-mail', { exact: true }).fill(createEmail());
    await expect(page.getByText('Saving revokes the invite')).toBeVisible();

    await page.getByRole('button', { name: 'Save' }).click();

    await expect(getCard(page, 'Invite')).toContainText('Revoked');
  });

  test('staff see why five wrong dates of birth blocked it', async ({
    page,
    request,
    practice,
    inbox,
    openAsMidwife,
  }) => {
    const dossier = await practice.createDossier({
      inviteChannel: 'email',
      dateOfBirth: '1994-03-12',
    });
    const code = await inbox.waitForInviteCode(dossier.email);
    for (let attempt = 0; attempt < 5; attempt++) {
      await request.post('/invites/accept', {
        data: { code, password: 'a long test password', dateOfBirth: '1990-01-01' },
      });
    }

    await openAsMidwife(`clients/${dossier.id}`);

    await expect(getCard(page, 'Invite')).toContainText('wrong date of birth five times');
  });
});

test.describe('unlinking an account', () => {
  let login;
  let clientApi;

  test.beforeEach(async ({ page, practice, openAsMidwife }) => {
    const linkedDossier = await practice.createLinkedDossier();
    ({ login, clientApi } = linkedDossier);
    await openAsMidwife(`clients/${linkedDossier.dossier.id}`);
    await expect(getCard(page, 'Invite')).toContainText(`Linked account${login.email}`);
    await page.getByRole('button', { name: 'Unlink account' }).click();
  });

  test('ends its access', async ({ page }) => {
    await expectAccessible(page);

    await confirmDialog(page, 'Unlink account');

    await expect.poll(() => clientApi.get('/dossiers')).toEqual([]);
  });

  test('allows a new invite', async ({ page, inbox }) => {
    await confirmDialog(page, 'Unlink account');

    await page.getByRole('button', { name: /by e-mail/ }).click();

    await inbox.waitForInviteCode(login.email, 2);
  });
});

test.describe('end of care', () => {
  let dossier;

  test.beforeEach(async ({ page, practice, openAsMidwife }) => {
    dossier = await practice.createDossier({ inviteChannel: 'email', dateOfBirth: '1994-03-12' });
    await practice.createAppointment(dossier, getDate(7), '09:00');
    await openAsMidwife(`clients/${dossier.id}`);
    await page.getByRole('button', { name: 'End care' }).click();
  });

  async function confirmEndOfCare(page) {
    await confirmDialog(page, 'End care');
    await expect(getCard(page, 'Care')).toContainText('Care ended on');
  }

  test('archives, cancels appointments and revokes the invite', async ({ page }) => {
    await expectAccessible(page);

    await confirmEndOfCare(page);

    await expect(page.getByRole('table')).toContainText('Cancelled');
    await expect(getCard(page, 'Invite')).toContainText('Revoked');
    await expectAccessible(page);
  });

  test('keeps the appointments when staff untick that', async ({ page, practice }) => {
    await page.getByRole('checkbox', { name: 'Cancel planned appointments' }).click();

    await confirmEndOfCare(page);

    expect(await practice.listAppointments(dossier)).toMatchObject([{ status: 'planned' }]);
  });

  for (const buttonName of ['Undo', 'Resume care']) {
    test(`"${buttonName}" restores the dossier and its appointments`, async ({ page }) => {
      await confirmEndOfCare(page);

      await page.getByRole('button', { name: buttonName }).click();

      await expect(page.getByRole('button', { name: 'End care' })).toBeVisible();
      await expect(page.getByRole('table')).toContainText('Planned');
    });
  }

  test('an archived dossier can be invited', async ({ page }) => {
    await confirmEndOfCare(page);

    await page.getByRole('button', { name: 'Resend by e-mail' }).click();

    await expect(getCard(page, 'Invite')).toContainText(`Sent by e-mail to ${dossier.email}`);
  });

  test('a new pregnancy starts from the client details', async ({ page }) => {
    await confirmEndOfCare(page);
    await page.getByRole('button', { name: 'New pregnancy' }).click();
    await page.getByLabel('Start date').fill(getDate(-56));
    await expectAccessible(page);

    await page.getByRole('button', { name: 'Create and invite' }).click();

    await expect(page.getByText('8+0', { exact: true })).toBeVisible();
    await expect(getCard(page, 'Details')).toContainText(dossier.email);
    await expect(getCard(page, 'Details')).toContainText('12 March 1994');
    expect(page.url()).not.toContain(dossier.id);
  });
});
