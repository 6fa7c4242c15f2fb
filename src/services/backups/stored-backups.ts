import type { Backup } from '../../domain/backup-rules';
import { maxBackupCount } from '../../domain/backup-rules';
import { UserFacingError } from '../../domain/errors';
import { joinPath, type FilePath } from '../../domain/file-path';
import { parseBackupFileName } from '../../formats/backup/backup-file-name';
import type { ServiceContext } from '../service-context';

export const backupDirectoryPath: FilePath = 'documents/backups';

export function getBackupPath({ fileName }: Pick<Backup, 'fileName'>): FilePath {
  return joinPath(backupDirectoryPath, fileName);
}

/** Rejects if an automatic backup has replaced `backup` since it was listed. */
export async function requireBackupPath(
  context: ServiceContext,
  backup: Backup,
): Promise<FilePath> {
  const path = getBackupPath(backup);
  if ((await context.platform.fileSystem.getFileSize(path)) !== null) return path;
  throw new UserFacingError('Backup not found', 'This backup is no longer on this phone.');
}

/** Returns the newest first. The directory is the only record, so the list cannot be stale. */
export async function listBackups({ platform }: ServiceContext): Promise<Backup[]> {
  const backups: Backup[] = [];
  for (const fileName of await platform.fileSystem.listDirectory(backupDirectoryPath)) {
    const fields = parseBackupFileName(fileName);
    const sizeBytes = await platform.fileSystem.getFileSize(getBackupPath({ fileName }));
    if (fields && sizeBytes !== null) backups.push({ ...fields, sizeBytes });
  }
  return backups.sort((first, second) => second.sequenceNumber - first.sequenceNumber);
}

/** The list and the automatic backup's state are not rows, but screens read them as queries. */
export function notifyBackupChange({ storage }: ServiceContext): void {
  storage.notifyCommit(['deviceState']);
}

/** Call while holding `context.backups.mutex`. */
export async function deleteExcessBackups(context: ServiceContext): Promise<void> {
  for (const backup of (await listBackups(context)).slice(maxBackupCount)) {
    await context.platform.fileSystem.deleteEntry(getBackupPath(backup));
    notifyBackupChange(context);
  }
}
