import { getFirstReminderDate } from '../../domain/reminder-schedule';
import type { NotificationPermission } from '../../platform/notifications';
import { readReminderDates } from '../../storage/reminder-dates';
import type { ServiceContext } from '../service-context';
import { reconcileReminders } from './reconcile-reminders';

export type BlockingPermission = Exclude<NotificationPermission, 'granted'>;

/** Returns the permission if it prevents an upcoming reminder, and otherwise null. */
export async function getBlockingPermission({
  storage,
  platform,
}: ServiceContext): Promise<BlockingPermission | null> {
  const permission = await platform.notificationScheduler.getPermission();
  if (permission === 'granted') return null;
  const firstDate = getFirstReminderDate(platform.clock.getEpochMs());
  return (await readReminderDates(storage, firstDate, 1)).length > 0 ? permission : null;
}

/** Shows the system prompt if a reminder is upcoming and the user has not answered it yet. */
export async function requestReminderPermission(context: ServiceContext): Promise<void> {
  if ((await getBlockingPermission(context)) !== 'undetermined') return;
  await context.platform.notificationScheduler.requestPermission();
  await reconcileReminders(context);
}
