import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { PushGateway, PushPermission } from '../network';

/** The channel that the server names in each Android push. */
const CHANNEL_ID = 'updates';

async function getPermission(): Promise<PushPermission> {
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === Notifications.PermissionStatus.GRANTED) return 'granted';
  // Before its first prompt Android reports "denied", so only canAskAgain tells the two apart.
  return canAskAgain ? 'undetermined' : 'denied';
}

async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Kiem',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

/** Android throws from the token functions in a build without a google-services.json. */
function reportMissingToken(error: unknown): null {
  console.warn('The push service is unavailable', error);
  return null;
}

export const pushGateway: PushGateway = {
  getPermission,

  async requestPermission() {
    // Android shows its prompt only to an app that has a channel.
    await createChannel();
    const { status } = await Notifications.requestPermissionsAsync();
    return status === Notifications.PermissionStatus.GRANTED ? 'granted' : 'denied';
  },

  async register() {
    await createChannel();
    const token = await Notifications.getDevicePushTokenAsync().catch(reportMissingToken);
    if (!token) return null;
    return { token: String(token.data), platform: Platform.OS === 'ios' ? 'ios' : 'android' };
  },

  onReceive(handler) {
    const subscriptions = [
      Notifications.addNotificationReceivedListener(() => handler()),
      Notifications.addNotificationResponseReceivedListener(() => handler()),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },

  async unregister() {
    await Notifications.dismissAllNotificationsAsync();
    await Notifications.unregisterForNotificationsAsync().catch(reportMissingToken);
  },
};
