import type { LocalNotification, LocalNotifications } from '../../src/services/localNotifications';

interface FakeLocalNotifications extends LocalNotifications {
  scheduled: readonly LocalNotification[];
  dismissCount: number;
}

export function createFakeLocalNotifications(): FakeLocalNotifications {
  const localNotifications: FakeLocalNotifications = {
    scheduled: [],
    dismissCount: 0,
    async replaceAll(notifications) {
      localNotifications.scheduled = notifications;
    },
    async dismissAll() {
      localNotifications.dismissCount += 1;
    },
  };
  return localNotifications;
}
