import * as Notifications from 'expo-notifications';

import type { LocalNotification, LocalNotifications } from './localNotifications';

const ANDROID_CHANNEL_ID = 'appointments';

async function scheduleOnly(notifications: readonly LocalNotification[]): Promise<void> {
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: 'Ραντεβού',
    importance: Notifications.AndroidImportance.HIGH,
  });
  await Notifications.cancelAllScheduledNotificationsAsync();
  for (const { time, title, body, path } of notifications) {
    await Notifications.scheduleNotificationAsync({
      content: { title, body, data: { path }, sound: true },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: time, channelId: ANDROID_CHANNEL_ID },
    });
  }
}

export function createDeviceLocalNotifications(): LocalNotifications {
  let lastReplacement = Promise.resolve();
  return {
    replaceAll(notifications) {
      const replace = () => scheduleOnly(notifications);
      lastReplacement = lastReplacement.then(replace, replace);
      return lastReplacement;
    },
    dismissAll: Notifications.dismissAllNotificationsAsync,
  };
}
