import { expect, test } from 'vitest';
import { suggestNextCheckup } from './nextCheckup';

const DUE_DATE = '2027-08-01';

function createAppointment(startsAt, overrides = {}) {
  return { startsAt, type: 'checkup', status: 'completed', location: null, ...overrides };
}

test.each([
  ['20+2', '2027-03-16', '2027-04-13'],
  ['24+2', '2027-04-13', '2027-05-04'],
  ['30+2', '2027-05-25', '2027-06-08'],
  ['36+2', '2027-07-06', '2027-07-13'],
])('a checkup at %s on %s is followed by one on %s', (_, today, expectedDate) => {
  const appointments = [createAppointment(`${today}T09:00:00Z`)];

  expect(suggestNextCheckup(appointments, DUE_DATE, today).date).toBe(expectedDate);
});

test('keeps the wall clock time when the clocks go forward', () => {
  const appointments = [createAppointment('2027-03-16T10:30:00+01:00')];

  expect(suggestNextCheckup(appointments, DUE_DATE, '2027-03-16').time).toBe('10:30');
});

test.each([{ type: 'scan' }, { status: 'cancelled' }, { status: 'no_show' }])(
  'does not count from an appointment with %o',
  (overrides) => {
    const appointments = [
      createAppointment('2027-03-18T09:00:00Z', overrides),
      createAppointment('2027-03-16T09:00:00Z'),
    ];

    expect(suggestNextCheckup(appointments, DUE_DATE, '2027-03-18').date).toBe('2027-04-13');
  },
);

test('moves an overdue checkup to the next date with the same weekday', () => {
  const appointments = [createAppointment('2027-01-05T09:00:00Z')];

  expect(suggestNextCheckup(appointments, DUE_DATE, '2027-03-18').date).toBe('2027-03-23');
});

test('counts from today when there is no earlier appointment', () => {
  expect(suggestNextCheckup([], DUE_DATE, '2027-03-18').date).toBe('2027-04-15');
});
