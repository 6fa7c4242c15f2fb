import type { Backup } from '../../domain/backup-rules';
import { toLocalDate, toTimestamp } from '../../domain/calendar-date';
import { createExportFileName } from '../../domain/export-file-name';
import { joinPath, type FilePath } from '../../domain/file-path';
import { writeSingleton } from '../../storage/settings-records';
import { assertFreeSpace } from '../files/free-space';
import { reportProgress, type JobOptions } from '../files/job-progress';
import { runInBackground } from '../run-in-background';
import type { ServiceContext } from '../service-context';
import { runBackupJob } from './run-backup-job';
import { requireBackupPath } from './stored-backups';

const copyTitle = 'Safety audit backup';

/** Returns the path of a copy with a readable name. Android can share only from the cache. */
export function copyBackupToCache(
  context: ServiceContext,
  backup: Backup,
  options: JobOptions = {},
): Promise<FilePath> {
  return runBackupJob(context, options, async (workDirectoryPath) => {
    const fileName = createExportFileName([copyTitle, toLocalDate(backup.createdAt)], 'zip');
    const copyPath = joinPath(workDirectoryPath, fileName);
    await assertFreeSpace(context, backup.sizeBytes);
    await context.platform.fileSystem.copyFile(await requireBackupPath(context, backup), copyPath);
    await reportProgress(options, 1);
    return copyPath;
  });
}

/** `copyPath` is from `copyBackupToCache`. */
export async function shareBackupCopy(context: ServiceContext, copyPath: FilePath): Promise<void> {
  const { shareSheet, clock } = context.platform;
  await shareSheet.shareFiles({
    paths: [copyPath],
    mimeType: 'application/zip',
    subject: copyTitle,
  });
  await runInBackground('recordBackupShare', async () => {
    const lastBackupSharedAt = toTimestamp(clock.getEpochMs());
    await writeSingleton(context.storage, 'deviceState', (state) => ({
      ...state,
      lastBackupSharedAt,
    }));
  });
}
