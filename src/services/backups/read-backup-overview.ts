import type { Backup } from '../../domain/backup-rules';
import { getTotalBytes } from '../../domain/byte-size';
import type { Timestamp } from '../../domain/calendar-date';
import { readDeviceState } from '../../storage/settings-records';
import { databasePath } from '../../storage/storage';
import { imageDirectoryPath } from '../files/image-files';
import type { ServiceContext } from '../service-context';
import { listBackups } from './stored-backups';

export interface BackupOverview {
  /** The newest first. */
  backups: Backup[];
  automaticFailure: ServiceContext['backups']['automaticFailure'];
  lastSharedAt: Timestamp | null;
  /** The database and the images. */
  dataBytes: number;
  backupBytes: number;
  freeBytes: number;
}

export async function readBackupOverview(context: ServiceContext): Promise<BackupOverview> {
  const { fileSystem } = context.platform;
  const backups = await listBackups(context);
  const databaseBytes = (await fileSystem.getFileSize(databasePath)) ?? 0;
  return {
    backups,
    automaticFailure: context.backups.automaticFailure,
    lastSharedAt: (await readDeviceState(context.storage)).lastBackupSharedAt,
    dataBytes: databaseBytes + (await fileSystem.getDirectorySize(imageDirectoryPath)),
    backupBytes: getTotalBytes(backups),
    freeBytes: await fileSystem.getFreeBytes(),
  };
}
