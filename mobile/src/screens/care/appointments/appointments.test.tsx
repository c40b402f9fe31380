import { screen } from '@testing-library/react-native';

import { getInstantFromNow } from '../../../../dev/memoryApi/factories';
import { createClientFixture, renderApp } from '../../../../dev/testing/renderApp';
import { pressButtons, pressTab, receivePush } from '../../../../dev/testing/interactions';

async function openAppointment(fields: object = {}) {
  const fixture = createClientFixture();
  const appointment = fixture.api.addAppointment(fixture.dossier, fields);
  const app = await renderApp(fixture);
  await pressButtons(/^Next appointment/);
  return { ...app, appointment };
}

test('a cancelled appointment is listed under Past with its status', async () => {
  const fixture = createClientFixture();
  fixture.api.addAppointment(fixture.dossier, { status: 'cancelled' });
  await renderApp(fixture);
  await pressButtons(/^Appointments/);
  expect(screen.getByText('No appointments planned')).toBeOnTheScreen();

  await pressTab('Past');

  expect(screen.getByRole('button', { name: /^Checkup.*Cancelled$/ })).toBeOnTheScreen();
});

test('of 500 appointments only the first rows are mounted', async () => {
  const fixture = createClientFixture();
  for (let day = 1; day <= 500; day++) {
    fixture.api.addAppointment(fixture.dossier, { startsAt: getInstantFromNow(day) });
  }
  await renderApp(fixture);

  await pressButtons('Appointments, 500 upcoming');

  expect(screen.getAllByRole('button', { name: /^Checkup/ }).length).toBeLessThan(30);
});

test('the calendar event has a neutral title and no note', async () => {
  const { phone } = await openAppointment({
    type: 'scan',
    scanKind: 'twenty_week',
    note: 'Placenta check',
  });

  await pressButtons('Add to calendar');

  expect(phone.log.calendarEvents).toEqual([expect.objectContaining({ title: 'Appointment' })]);
  expect(JSON.stringify(phone.log.calendarEvents)).not.toMatch(/scan|placenta/i);
});

test.each([
  [null, [], 'Lindelaan 12, 3511 AB Utrecht'],
  ['Echocentrum Oost', [/^Location/], 'Echocentrum Oost'],
  ['Room 2', [/Lindelaan 12/], 'Lindelaan 12, 3511 AB Utrecht'],
])(
  'directions for location %s and choice %s lead to %s',
  async (location, choices, expectedAddress) => {
    const { phone } = await openAppointment({ location });

    await pressButtons('Directions', ...choices);

    expect(phone.log.openedUrls).toEqual([
      expect.stringContaining(encodeURIComponent(expectedAddress)),
    ]);
  },
);

test('"Call the practice" on an appointment dials the office number', async () => {
  const { phone } = await openAppointment();

  await pressButtons('Call the practice');

  expect(phone.log.openedUrls).toEqual(['tel:+31301234567']);
});

test('an appointment that is unshared while open leaves the screen', async () => {
  const { api, phone, appointment } = await openAppointment({ note: 'Bring your ID' });
  expect(screen.getByText('Bring your ID')).toBeOnTheScreen();

  api.unshareItem(appointment);
  await receivePush(phone);

  expect(await screen.findByText('Your practice no longer shares this.')).toBeOnTheScreen();
  expect(screen.getByText('Week 11')).toBeOnTheScreen();
});
