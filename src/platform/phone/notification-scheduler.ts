import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type {
  LocalNotification,
  NotificationPermission,
  NotificationScheduler,
} from '../notifications';

const channelId = 'reminders';

/** Android 13 shows the permission prompt only after a channel exists. iOS has no channels. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(channelId, {
    name: 'Due date reminders',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

/** Android 13 reports `denied` before the first prompt, so `canAskAgain` identifies that state. */
function convertPermission(
  response: Notifications.NotificationPermissionsStatus,
  hasPrompted: boolean,
): NotificationPermission {
  // `granted` stays true on Android when the user turns the app's notifications off.
  if (response.status === 'granted') return 'granted';
  return response.canAskAgain && !response.granted && !hasPrompted ? 'undetermined' : 'denied';
}

/** iOS reads a date trigger back as a relative interval, so the time is stored in `data`. */
function convertRequest({
  identifier,
  content,
}: Notifications.NotificationRequest): LocalNotification {
  const fireAtMs = content.data?.fireAtMs;
  return {
    id: identifier,
    fireAtMs: typeof fireAtMs === 'number' ? fireAtMs : 0,
    title: content.title ?? '',
    body: content.body ?? '',
  };
}

function subscribeToTaps(listener: (notificationId: string) => void): () => void {
  function reportTap(response: Notifications.NotificationResponse): void {
    // A stored response would be reported again to the next subscriber.
    Notifications.clearLastNotificationResponse();
    listener(response.notification.request.identifier);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) reportTap(launchResponse);
  return () => subscription.remove();
}

export function createNotificationScheduler(): NotificationScheduler {
  let hasPrompted = false;

  // Without a handler, a notification that fires in the foreground is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () =>
      convertPermission(await Notifications.getPermissionsAsync(), hasPrompted),

    async requestPermission() {
      await createChannel();
      const response = await Notifications.requestPermissionsAsync();
      hasPrompted = true;
      return convertPermission(response, hasPrompted);
    },

    async listScheduled() {
      return (await Notifications.getAllScheduledNotificationsAsync()).map(convertRequest);
    },

    async schedule({ id, fireAtMs, title, body }) {
      await createChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: { fireAtMs } },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: fireAtMs,
          channelId,
        },
      });
    },

    cancel: (notificationId) => Notifications.cancelScheduledNotificationAsync(notificationId),
    subscribeToTaps,
  };
}
