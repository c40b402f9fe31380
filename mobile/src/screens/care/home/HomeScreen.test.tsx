import { act, screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import {
  buildPractice,
  getDateFromToday,
  getInstantFromNow,
} from '../../../../dev/memoryApi/factories';
import { createMemoryApi } from '../../../../dev/memoryApi/createMemoryApi';
import { createClientFixture, pullToRefresh, renderApp } from '../../../../dev/testing/renderApp';
import { pressButtons, receivePush } from '../../../../dev/testing/interactions';
import { LOCK_TIMEOUT_MS } from '../../../services/account/lock';

async function renderHome(dossierFields: object) {
  const api = createMemoryApi();
  const account = api.addAccount();
  api.addAppointment(api.addDossier(account, dossierFields));
  await renderApp({ api, account, pushPermission: 'undetermined' });
  await screen.findByRole('button', { name: /^Appointments/ });
}

describe('week card', () => {
  test('shows the ordinal week, the gestational age and the countdown', async () => {
    await renderHome({ startDate: getDateFromToday(-70) });

    expect(screen.getByText('Week 11')).toBeOnTheScreen();
    expect(screen.getByText('10 weeks + 0 days')).toBeOnTheScreen();
    expect(screen.getByText('210 days to go')).toBeOnTheScreen();
  });

  test('counts the gestational age from an adjusted due date, and says so', async () => {
    await renderHome({ startDate: getDateFromToday(-70), dueDate: getDateFromToday(216) });

    expect(screen.getByText('9 weeks + 1 day, by your due date')).toBeOnTheScreen();
  });

  test('has no countdown after the due date', async () => {
    await renderHome({ startDate: getDateFromToday(-283) });

    expect(screen.getByText(/^Your due date was/)).toBeOnTheScreen();
    expect(screen.queryByText(/to go/)).not.toBeOnTheScreen();
  });
});

test('the next appointment has a countdown when it is near', async () => {
  const fixture = createClientFixture();
  const startsAt = `${getDateFromToday(3)}T10:00:00Z`;
  fixture.api.addAppointment(fixture.dossier, { startsAt });

  await renderApp(fixture);

  expect(await screen.findByText(/in 3 days$/)).toBeOnTheScreen();
});

test('an archived dossier shows no week, countdown or reminder', async () => {
  await renderHome({ archivedAt: getInstantFromNow(-1) });

  expect(screen.getByText('Your dossier stays here')).toBeOnTheScreen();
  expect(screen.queryByText(/week|to go|next appointment|reminder/i)).not.toBeOnTheScreen();
});

test('a cancelled appointment is pointed out until the notice is dismissed', async () => {
  const fixture = createClientFixture();
  fixture.api.addAppointment(fixture.dossier, { status: 'cancelled' });
  await renderApp(fixture);
  await screen.findByText(/^Checkup on .* has been cancelled/);

  await pressButtons('Got it');

  expect(screen.queryByText(/has been cancelled/)).not.toBeOnTheScreen();
});

test('a moved appointment is pointed out with its new time in Amsterdam', async () => {
  const fixture = createClientFixture();
  fixture.api.addAppointment(fixture.dossier, {
    startsAt: '2099-07-01T22:30:00Z',
    previousStartsAt: getInstantFromNow(3),
  });

  await renderApp(fixture);

  expect(await screen.findByText('Checkup has moved to 2 July at 00:30.')).toBeOnTheScreen();
});

test('a notice that arrives under the lock is not read aloud', async () => {
  const { api, account, dossier } = createClientFixture();
  const { phone } = await renderApp({ api, account });
  await screen.findByRole('button', { name: /^Appointments/ });
  await act(() => phone.spendTimeInBackground(LOCK_TIMEOUT_MS));
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();

  api.addAppointment(dossier, { status: 'cancelled' });
  await receivePush(phone);
  await screen.findByText(/has been cancelled/, { includeHiddenElements: true });

  expect(announce).not.toHaveBeenCalled();
});

test('a scan is new until it has been opened', async () => {
  const { api, account, dossier } = createClientFixture();
  const { phone } = await renderApp({ api, account });
  await screen.findByRole('button', { name: 'Scans, No photos yet' });
  api.addScanStudy(dossier);
  await receivePush(phone);

  await pressButtons('Scans, 3 photos, 1 new', /^Dating scan.*New$/, 'Close', 'Back');

  expect(screen.getByRole('button', { name: 'Scans, 3 photos' })).toBeOnTheScreen();
});

test('the notification permission is requested only after the explanation', async () => {
  const { phone } = await renderApp({ ...createClientFixture(), pushPermission: 'undetermined' });
  await screen.findByText('Stay up to date');
  expect(phone.settings.pushPermission).toBe('undetermined');

  await pressButtons('Turn on notifications');

  expect(phone.settings.pushPermission).toBe('granted');
});

test('a failed refresh keeps the content and says how old it is', async () => {
  const { api } = await renderApp(createClientFixture());
  await screen.findByRole('button', { name: /^Appointments/ });
  api.failRequests('GET /dossiers', 500, 'internal_error');

  await pullToRefresh();

  expect(await screen.findByText(/^Could not refresh · last updated/)).toBeOnTheScreen();
  expect(screen.getByText('Week 11')).toBeOnTheScreen();
});

test('a failed first sync can be retried', async () => {
  const fixture = createClientFixture();
  const stopFailing = fixture.api.failRequests('GET /dossiers', 500, 'internal_error');
  await renderApp(fixture);
  await screen.findByText('That did not work');
  stopFailing();

  await pressButtons('Try again');

  expect(await screen.findByText('Week 11')).toBeOnTheScreen();
});

describe('switcher', () => {
  test('is absent with one dossier', async () => {
    await renderHome({});

    expect(screen.queryByRole('button', { name: /^Switch dossier/ })).not.toBeOnTheScreen();
  });

  test('shows the chosen dossier', async () => {
    const { api, account } = createClientFixture();
    const practice = buildPractice({ name: 'Het Nest' });
    api.addDossier(account, { practice, startDate: getDateFromToday(-140) });
    await renderApp({ api, account });
    await pressButtons(/^De Linde, Due/, /^Switch dossier/);

    await userEvent.press(screen.getByRole('radio', { name: /^Het Nest/ }));

    expect(await screen.findByText('Week 21')).toBeOnTheScreen();
    expect(screen.queryByText('Week 11')).not.toBeOnTheScreen();
  });
});
