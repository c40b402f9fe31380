import { buildAppointment, buildDocument } from '../../../dev/memoryApi/factories';
import { findNotices, groupAppointments, sortDocuments } from './listOrder';

const NOW = Date.parse('2027-03-10T10:00:00Z');

function buildOnDay(day, fields = {}) {
  return buildAppointment('dossier', { startsAt: `2027-03-${day}T10:00:00Z`, ...fields });
}

test('upcoming is planned and not yet started, soonest first; the rest is past', () => {
  const [missed, starting, later] = [buildOnDay('09'), buildOnDay('10'), buildOnDay('20')];
  const cancelled = buildOnDay('15', { status: 'cancelled' });

  const groups = groupAppointments([later, missed, cancelled, starting], NOW);

  expect(groups).toMatchObject({ upcoming: [starting, later], past: [cancelled, missed] });
});

test('only future appointments that were moved or cancelled give a notice', () => {
  const appointments = [
    buildOnDay('01', { status: 'cancelled' }),
    buildOnDay('11'),
    buildOnDay('12', { previousStartsAt: '2027-03-11T10:00:00Z' }),
    buildOnDay('13', { status: 'cancelled' }),
  ];

  expect(findNotices(appointments, NOW).map(({ kind }) => kind)).toEqual(['moved', 'cancelled']);
});

test('a second move gives a new notice', () => {
  const moved = buildOnDay('12', { previousStartsAt: '2027-03-11T10:00:00Z' });
  const movedAgain = { ...moved, startsAt: '2027-03-14T10:00:00Z' };

  expect(findNotices([movedAgain], NOW)[0].id).not.toBe(findNotices([moved], NOW)[0].id);
});

test('the pregnancy card comes first, then the latest document', () => {
  const card = buildDocument('dossier', { kind: 'pregnancy_card', sharedAt: '2027-01-01T00:00Z' });
  const older = buildDocument('dossier', { sharedAt: '2027-02-01T00:00Z' });
  const newer = buildDocument('dossier', { sharedAt: '2027-03-01T00:00Z' });

  expect(sortDocuments([older, card, newer])).toEqual([card, newer, older]);
});
