import type { LocalNotification, NotificationScheduler } from '../../src/platform/notifications';

/** Records notifications and never delivers them. */
export function createMemoryNotificationScheduler(): NotificationScheduler {
  const notifications = new Map<string, LocalNotification>();
  return {
    getPermission: async () => 'granted',
    requestPermission: async () => 'granted',
    listScheduled: async () => [...notifications.values()],
    async schedule(notification) {
      notifications.set(notification.id, notification);
    },
    async cancel(notificationId) {
      notifications.delete(notificationId);
    },
    subscribeToTaps: () => () => undefined,
  };
}
