import {
  addNotificationReceivedListener,
  getDevicePushTokenAsync,
  unregisterForNotificationsAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';
import type { PushService } from './PushService';

export const devicePush: PushService = {
  async register({ phones }) {
    if (!phones) return null;
    // Apple's or Google's own token, for the operator's gateway. No Expo service is involved.
    const { data } = await getDevicePushTokenAsync();
    return { token: data, platform: Platform.OS === 'ios' ? 'ios' : 'android' };
  },
  unregister: unregisterForNotificationsAsync,
  onReceive(handler) {
    const arrivals = addNotificationReceivedListener(({ request: { content } }) =>
      handler({
        title: content.title ?? '',
        body: content.body ?? '',
        path: String(content.data?.path),
      }),
    );
    return () => arrivals.remove();
  },
};
