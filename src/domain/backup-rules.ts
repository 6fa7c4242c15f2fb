import { countDaysBetween, toLocalDate, type CalendarDate, type Timestamp } from './calendar-date';
import type { DeviceState } from './records/device-state';
import type { Settings } from './records/settings';

export const maxBackupCount = 5;
/** A backup must leave this much free space, which holds a day's photos. */
export const backupReserveBytes = 500_000_000;

export interface Backup {
  fileName: string;
  /** Orders the backups, because `createdAt` decreases when the clock is set back. */
  sequenceNumber: number;
  createdAt: Timestamp;
  sizeBytes: number;
}

export interface RecordCounts {
  auditCount: number;
  lockedAuditCount: number;
  photoCount: number;
  locationCount: number;
  contactCount: number;
}

export type BackupSchedule = Pick<Settings, 'autoBackup'> &
  Pick<DeviceState, 'lastBackupAt'> & { hasChanges: boolean };

const intervalDays = { daily: 1, weekly: 7 };

export function isAutomaticBackupDue(schedule: BackupSchedule, currentDate: CalendarDate): boolean {
  const { autoBackup, lastBackupAt, hasChanges } = schedule;
  if (autoBackup === 'off' || !hasChanges) return false;
  if (lastBackupAt === null) return true;
  const elapsedDays = countDaysBetween(toLocalDate(lastBackupAt), currentDate);
  // A backup dated in the future, by a wrong clock, must not suspend backups until that date.
  return elapsedDays < 0 || elapsedDays >= intervalDays[autoBackup];
}

/** Returns the backups that a new one replaces. `backups` is newest first. */
export function getReplacedBackups(backups: readonly Backup[]): Backup[] {
  return backups.slice(maxBackupCount - 1);
}
