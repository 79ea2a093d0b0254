import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Notifier } from './PushService';

// Also named in app.json, as the channel for pushes.
const CHANNEL = 'assignments';

// Without a handler, nothing shows while the app is open.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

async function ensureChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: 'Homework and comments',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

export const notifier: Notifier = {
  isAllowed: async () => (await Notifications.getPermissionsAsync()).granted,
  async askPermission() {
    // Android shows its prompt only once there is a channel.
    await ensureChannel();
    return (await Notifications.requestPermissionsAsync()).granted;
  },
  async show({ title, body, path }) {
    await ensureChannel();
    await Notifications.scheduleNotificationAsync({
      content: { title, body, data: { path } },
      trigger: Platform.OS === 'android' ? { channelId: CHANNEL } : null,
    });
  },
  onTap(open) {
    function follow(response: Notifications.NotificationResponse | null): void {
      const path = response?.notification.request.content.data?.path;
      if (typeof path !== 'string') return;
      Notifications.clearLastNotificationResponse();
      open(path);
    }
    // The tap may be what launched the app.
    follow(Notifications.getLastNotificationResponse());
    const taps = Notifications.addNotificationResponseReceivedListener(follow);
    return () => taps.remove();
  },
  howToAllow: 'Allow them for Fivefold in your phone’s settings, then try again.',
  openSettings,
};
