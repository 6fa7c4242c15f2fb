import { backupReserveBytes, getReplacedBackups } from '../../domain/backup-rules';
import { getTotalBytes } from '../../domain/byte-size';
import { toTimestamp } from '../../domain/calendar-date';
import type { FilePath } from '../../domain/file-path';
import { createBackupFileName } from '../../formats/backup/backup-file-name';
import { writeSingleton } from '../../storage/settings-records';
import { assertFreeSpace, classifyWriteError } from '../files/free-space';
import type { JobOptions } from '../files/job-progress';
import { runInBackground } from '../run-in-background';
import type { ServiceContext } from '../service-context';
import {
  backupDirectoryPath,
  deleteExcessBackups,
  getBackupPath,
  listBackups,
} from './stored-backups';
import { writeBackupArchive } from './write-backup-archive';

export interface BackupResult {
  /** Image files that this device had lost, and that the backup therefore lacks. */
  missingImageCount: number;
}

/** Adds a verified backup to the list, and only then deletes the oldest. Runs in `runBackupJob`. */
export async function storeBackup(
  context: ServiceContext,
  workDirectoryPath: FilePath,
  options: JobOptions,
): Promise<BackupResult> {
  const { fileSystem, clock } = context.platform;
  const epochMs = clock.getEpochMs();
  const backups = await listBackups(context);
  // The replaced backup's space is free again afterwards, so it counts towards the reserve.
  const reserveBytes = Math.max(0, backupReserveBytes - getTotalBytes(getReplacedBackups(backups)));
  await assertFreeSpace(context, reserveBytes);
  const { archivePath, changeCount, missingImageCount } = await writeBackupArchive(
    context,
    { workDirectoryPath, epochMs, reserveBytes },
    options,
  );

  const sequenceNumber = (backups[0]?.sequenceNumber ?? 0) + 1;
  const backupPath = getBackupPath({ fileName: createBackupFileName(sequenceNumber, epochMs) });
  await fileSystem.createDirectory(backupDirectoryPath);
  try {
    await fileSystem.moveFile(archivePath, backupPath);
    context.backups.automaticFailure = null;
    await writeSingleton(context.storage, 'deviceState', (state) => ({
      ...state,
      lastBackupAt: toTimestamp(epochMs),
      lastBackupChangeCount: changeCount,
    }));
  } catch (error) {
    const classifiedError = await classifyWriteError(context, error);
    await fileSystem.deleteEntry(backupPath);
    throw classifiedError;
  }
  await runInBackground('deleteExcessBackups', async () => {
    await deleteExcessBackups(context);
    await fileSystem.deleteEntry(workDirectoryPath);
  });
  return { missingImageCount };
}
