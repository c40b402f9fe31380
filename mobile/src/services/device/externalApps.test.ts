import { Platform } from 'react-native';

import { createFakePhone } from '../../../dev/fakes/createFakePhone';
import { createMemoryApi } from '../../../dev/memoryApi/createMemoryApi';
import { createExternalApps } from './externalApps';

function createFixture(options = {}) {
  const phone = createFakePhone(createMemoryApi().backend, options);
  return { log: phone.log, externalApps: createExternalApps(phone.gateways) };
}

test("an address opens the platform's maps app", async () => {
  const { log, externalApps } = createFixture();

  await externalApps.openMaps('A & B 1');

  const prefix = Platform.select({ ios: 'maps://?daddr=', android: 'geo:0,0?q=' });
  expect(log.openedUrls).toEqual([`${prefix}A%20%26%20B%201`]);
});

test('without a maps app the address is copied', async () => {
  const { log, externalApps } = createFixture({ canOpenUrls: false });

  expect(await externalApps.openMaps('Lindelaan 12')).toBe('copied');
  expect(log.copiedTexts).toEqual(['Lindelaan 12']);
});

test('the dialer gets the number without formatting', async () => {
  const { log, externalApps } = createFixture();

  await externalApps.openDialer('+31 30-123 4567');

  expect(log.openedUrls).toEqual(['tel:+31301234567']);
});

test('an e-mail address cannot add fields to the message', async () => {
  const { log, externalApps } = createFixture();

  await externalApps.openMailComposer('a?bcc=b@example.org');

  expect(log.openedUrls).toEqual(['mailto:a%3Fbcc%3Db@example.org']);
});

test('a calendar event lasts as long as the appointment', async () => {
  const { log, externalApps } = createFixture();
  const startsAt = '2027-03-01T09:00:00Z';

  await externalApps.addToCalendar({ title: 'Visit', startsAt, durationMin: 45, location: null });

  expect(log.calendarEvents[0].endDate).toEqual(new Date('2027-03-01T09:45:00Z'));
});
