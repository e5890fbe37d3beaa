import * as Notifications from 'expo-notifications';

import type { Push, PushService } from './push';

const ANDROID_CHANNEL_ID = 'default';
const APP_PATH_PATTERN = /^\/(?!\/)/;

function parsePush(notification: Notifications.Notification): Push {
  const { title, body, data } = notification.request.content;
  const path = data?.path;
  return {
    title: title ?? '',
    body: body ?? '',
    path: typeof path === 'string' && APP_PATH_PATTERN.test(path) ? path : null,
  };
}

export function createDevicePushService(): PushService {
  Notifications.setNotificationHandler({
    async handleNotification(notification) {
      // The data-only push that stops a call's ringing has no title.
      const isShown = parsePush(notification).title !== '';
      return { shouldShowBanner: isShown, shouldShowList: isShown, shouldPlaySound: isShown, shouldSetBadge: false };
    },
  });

  return {
    async register() {
      await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
        name: 'Oriste',
        importance: Notifications.AndroidImportance.HIGH,
      });
      return (await Notifications.getDevicePushTokenAsync()).data;
    },
    async unregister() {
      await Notifications.dismissAllNotificationsAsync();
      await Notifications.unregisterForNotificationsAsync();
    },
    onTokenChange(handler) {
      const subscription = Notifications.addPushTokenListener((token) => handler(token.data));
      return () => subscription.remove();
    },
    onReceive(handler) {
      const subscription = Notifications.addNotificationReceivedListener((notification) =>
        handler(parsePush(notification)),
      );
      return () => subscription.remove();
    },
    onOpen(handler) {
      // The tap that launched the app can be both the last response and the listener's first event.
      let handledIdentifier: string | undefined;
      function handleResponse({ notification }: Notifications.NotificationResponse): void {
        Notifications.clearLastNotificationResponse();
        if (notification.request.identifier === handledIdentifier) return;
        handledIdentifier = notification.request.identifier;
        handler(parsePush(notification));
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      const lastResponse = Notifications.getLastNotificationResponse();
      if (lastResponse) handleResponse(lastResponse);
      return () => subscription.remove();
    },
  };
}
