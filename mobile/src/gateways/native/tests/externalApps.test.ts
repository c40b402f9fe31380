import * as Calendar from 'expo-calendar/legacy';
import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

import { calendarGateway, linkingGateway } from '../externalApps';

jest.mock('expo-calendar/legacy', () => ({
  requestCalendarPermissionsAsync: jest.fn(() => Promise.resolve({ granted: false })),
  createEventInCalendarAsync: jest.fn(() => Promise.resolve({ action: 'done' })),
}));
jest.mock('expo-linking', () => {
  let initialUrl = 'kiem://invite#ABCD2345';
  return {
    getLinkingURL: () => initialUrl,
    clearInitialURL: () => (initialUrl = null),
    openURL: jest.fn(),
  };
});

const event = { title: 'Visit', startDate: new Date(), endDate: new Date(), location: null };

function setOsVersion(version) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

beforeEach(() => jest.clearAllMocks());

test('the launch URL is returned once', async () => {
  expect(await linkingGateway.getInitialUrl()).toBe('kiem://invite#ABCD2345');
  expect(await linkingGateway.getInitialUrl()).toBeNull();
});

test('a URL that no app opens returns false', async () => {
  jest.mocked(Linking.openURL).mockRejectedValue(new Error('No Activity found'));

  expect(await linkingGateway.openUrl('geo:0,0')).toBe(false);
});

test('a current OS opens the calendar dialog without a permission', async () => {
  setOsVersion('17.0');

  expect(await calendarGateway.openEventDialog(event)).toBe(true);
  expect(Calendar.requestCalendarPermissionsAsync).not.toHaveBeenCalled();
});

test('only iOS 16 needs the calendar permission', async () => {
  setOsVersion('16.4');

  expect(await calendarGateway.openEventDialog(event)).toBe(Platform.OS !== 'ios');
});

test('without a calendar app the dialog returns false', async () => {
  setOsVersion('17.0');
  jest.mocked(Calendar.createEventInCalendarAsync).mockRejectedValueOnce(new Error());

  expect(await calendarGateway.openEventDialog(event)).toBe(false);
});
