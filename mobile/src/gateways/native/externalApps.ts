import * as Calendar from 'expo-calendar/legacy';
import { setStringAsync } from 'expo-clipboard';
import * as Linking from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import type { CalendarGateway, LinkingGateway } from '../externalApps';

const FIRST_IOS_VERSION_WITHOUT_CALENDAR_PERMISSION = 17;

function resolveToSuccess(action: Promise<unknown>): Promise<boolean> {
  return action.then(
    () => true,
    () => false,
  );
}

export const linkingGateway: LinkingGateway = {
  getInitialUrl() {
    const url = Linking.getLinkingURL();
    // Otherwise a reload for the layout direction would open the same link again.
    Linking.clearInitialURL();
    return Promise.resolve(url);
  },
  onUrl(handler) {
    const subscription = Linking.addEventListener('url', ({ url }) => {
      Linking.clearInitialURL();
      handler(url);
    });
    return () => subscription.remove();
  },
  // canOpenURL answers false for tel: and geo: links that do open, so opening is the test.
  openUrl: (url) => resolveToSuccess(Linking.openURL(url)),
  openBrowser: async (url) => void (await openBrowserAsync(url)),
  openSystemSettings: () => Linking.openSettings(),
  copyText: async (text) => void (await setStringAsync(text)),
};

export const calendarGateway: CalendarGateway = {
  async openEventDialog({ location, ...event }) {
    const needsPermission =
      Platform.OS === 'ios' &&
      parseInt(Platform.Version, 10) < FIRST_IOS_VERSION_WITHOUT_CALENDAR_PERMISSION;
    if (needsPermission && !(await Calendar.requestCalendarPermissionsAsync()).granted) {
      return false;
    }
    // Android rejects when no calendar app is installed.
    return resolveToSuccess(
      Calendar.createEventInCalendarAsync({ ...event, location: location ?? undefined }),
    );
  },
};
