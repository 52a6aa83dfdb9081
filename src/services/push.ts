import * as Notifications from 'expo-notifications';

import type { PushMessage, PushService } from './types';

function buildPushMessage({ request }: Notifications.Notification): PushMessage {
  const { title, body, data } = request.content;
  return { title, body, data: data ?? {} };
}

export function createPushService(): PushService {
  // Without a handler, iOS shows nothing for a push that arrives in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    async register() {
      const permission = await Notifications.requestPermissionsAsync();
      if (!permission.granted) return null;

      const deviceToken = await Notifications.getDevicePushTokenAsync();
      return deviceToken.data;
    },

    async unregister() {
      Notifications.clearLastNotificationResponse();
      await Promise.all([
        Notifications.unregisterForNotificationsAsync(),
        Notifications.dismissAllNotificationsAsync(),
        Notifications.setBadgeCountAsync(0),
      ]);
    },

    onReceive(listener) {
      const subscription = Notifications.addNotificationReceivedListener((notification) =>
        listener(buildPushMessage(notification)),
      );
      return () => subscription.remove();
    },

    onTap(listener) {
      function handleResponse(response: Notifications.NotificationResponse): void {
        // The last response outlives a reload, which would otherwise replay the tap.
        Notifications.clearLastNotificationResponse();
        listener(buildPushMessage(response.notification));
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      return () => subscription.remove();
    },

    async getPermissionStatus() {
      const permission = await Notifications.getPermissionsAsync();
      return permission.status;
    },

    async setBadgeCount(count) {
      await Notifications.setBadgeCountAsync(count);
    },
  };
}
