export interface LocalNotification {
  /** Epoch milliseconds. */
  time: number;
  title: string;
  body: string;
  /** The route that a tap opens. `PushService.onOpen` reports it like a push's. */
  path: string;
}

export interface LocalNotifications {
  /** Cancels every scheduled notification and schedules `notifications`. Calls take effect in order. */
  replaceAll(notifications: readonly LocalNotification[]): Promise<void>;
  /** Removes the app's delivered notifications, pushes included, from the notification centre. */
  dismissAll(): Promise<void>;
}
