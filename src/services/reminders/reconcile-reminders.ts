import { Mutex } from 'async-mutex';

import {
  formatReminder,
  getFirstReminderDate,
  getReminderEpochMs,
  maxReminderDateCount,
} from '../../domain/reminder-schedule';
import { indexById } from '../../domain/record-list';
import type { LocalNotification } from '../../platform/notifications';
import { readReminderDates } from '../../storage/reminder-dates';
import { readSettings } from '../../storage/settings-records';
import type { ServiceContext } from '../service-context';

interface ReconcileQueue {
  mutex: Mutex;
  /** The run that has not started yet. It will see every commit made so far. */
  waitingRun?: Promise<void>;
  hasReconciled: boolean;
}

const queuesByContext = new WeakMap<ServiceContext, ReconcileQueue>();

async function readExpectedNotifications({
  storage,
  platform,
}: ServiceContext): Promise<LocalNotification[]> {
  const firstDate = getFirstReminderDate(platform.clock.getEpochMs());
  const reminderDates = await readReminderDates(storage, firstDate, maxReminderDateCount);
  const settings = await readSettings(storage);
  return reminderDates.map((reminderDate) => ({
    id: `reminder-${reminderDate.date}`,
    fireAtMs: getReminderEpochMs(reminderDate.date),
    ...formatReminder(reminderDate, settings),
  }));
}

function isSameNotification(expected: LocalNotification, actual?: LocalNotification): boolean {
  return (
    expected.fireAtMs === actual?.fireAtMs &&
    expected.title === actual.title &&
    expected.body === actual.body
  );
}

async function updateNotifications(context: ServiceContext, queue: ReconcileQueue): Promise<void> {
  const { notificationScheduler: scheduler, clock } = context.platform;
  const isGranted = (await scheduler.getPermission()) === 'granted';
  const expectedById = indexById(isGranted ? await readExpectedNotifications(context) : []);
  const scheduledById = indexById(await scheduler.listScheduled());

  // Cancelling first keeps the pending count below the system's limit.
  for (const id of scheduledById.keys()) {
    if (!expectedById.has(id)) await scheduler.cancel(id);
  }
  for (const [id, notification] of expectedById) {
    // Android still lists the alarms that a force stop removed, so a launch schedules all again.
    const isCurrent =
      queue.hasReconciled && isSameNotification(notification, scheduledById.get(id));
    if (!isCurrent && notification.fireAtMs > clock.getEpochMs()) {
      await scheduler.schedule(notification);
    }
  }
  queue.hasReconciled = true;
}

/**
 * Makes the pending notifications match the stored findings. Idempotent. Runs never overlap, and
 * the calls made during one run share the next.
 */
export function reconcileReminders(context: ServiceContext): Promise<void> {
  const queue = queuesByContext.get(context) ?? { mutex: new Mutex(), hasReconciled: false };
  queuesByContext.set(context, queue);
  queue.waitingRun ??= queue.mutex.runExclusive(() => {
    queue.waitingRun = undefined;
    return updateNotifications(context, queue);
  });
  return queue.waitingRun;
}
