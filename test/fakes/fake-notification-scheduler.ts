import type { Clock } from '../../src/platform/device';
import type {
  LocalNotification,
  NotificationPermission,
  NotificationScheduler,
} from '../../src/platform/notifications';
import { EventQueue } from '../support/event-queue';

const maxPendingCount = 64;

/** Rejects what iOS would drop silently: a past trigger and a 65th pending notification. */
export class FakeNotificationScheduler implements NotificationScheduler {
  permission: NotificationPermission = 'undetermined';
  /** The user's answer to the system prompt, which appears only while undetermined. */
  promptAnswer: 'granted' | 'denied' = 'granted';
  promptCount = 0;
  readonly taps = new EventQueue<string>();

  private readonly clock: Clock;
  private readonly notifications = new Map<string, LocalNotification>();

  constructor(clock: Clock) {
    this.clock = clock;
  }

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    if (this.permission === 'undetermined') {
      this.promptCount += 1;
      this.permission = this.promptAnswer;
    }
    return this.permission;
  }

  async listScheduled() {
    return this.getPending();
  }

  async schedule(notification: LocalNotification) {
    const { id, fireAtMs } = notification;
    if (!(fireAtMs > this.clock.getEpochMs())) {
      throw new Error(`fireAtMs ${fireAtMs} of notification ${id} is not in the future`);
    }
    if (this.getPending().filter((pending) => pending.id !== id).length >= maxPendingCount) {
      throw new Error(`Notification ${id} exceeds the limit of ${maxPendingCount} pending`);
    }
    this.notifications.set(id, { ...notification });
  }

  async cancel(notificationId: string) {
    this.notifications.delete(notificationId);
  }

  subscribeToTaps(listener: (notificationId: string) => void) {
    return this.taps.subscribe(listener);
  }

  /** Returns the notifications that have not fired yet, earliest first. */
  getPending() {
    return [...this.notifications.values()]
      .filter(({ fireAtMs }) => fireAtMs > this.clock.getEpochMs())
      .sort((first, second) => first.fireAtMs - second.fireAtMs);
  }

  /** Before the app subscribes, this is the tap that launches it. */
  tapNotification(notificationId: string) {
    this.taps.emit(notificationId);
  }
}
