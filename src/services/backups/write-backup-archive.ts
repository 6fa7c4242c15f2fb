import { toTimestamp } from '../../domain/calendar-date';
import { getFileName, joinPath, type FilePath } from '../../domain/file-path';
import {
  databaseEntryName,
  encodeManifest,
  manifestEntryName,
} from '../../formats/backup/backup-manifest';
import {
  runWithDatabaseFile,
  selectImagePaths,
  writeBackupSnapshot,
  writeDatabaseCopy,
} from '../../storage/backup-records';
import { schemaVersion } from '../../storage/migrate-database';
import { assertDatabaseIntegrity } from '../../storage/validate-snapshot';
import { assertFreeSpace } from '../files/free-space';
import { reportProgress, scaleProgress, type JobOptions } from '../files/job-progress';
import type { ServiceContext } from '../service-context';
import { measureFiles } from './measure-files';

interface ArchiveRequest {
  workDirectoryPath: FilePath;
  epochMs: number;
  /** The space that must be free besides the archive. */
  reserveBytes: number;
}

interface BackupArchive {
  archivePath: FilePath;
  /** The database's change count at the moment of the snapshot. */
  changeCount: number;
  missingImageCount: number;
}

/** Returns the change count of the snapshot. */
async function writeSnapshot(context: ServiceContext, snapshotPath: FilePath): Promise<number> {
  const { databaseDriver, fileSystem } = context.platform;
  const copyPath: FilePath = `${snapshotPath}.copy`;
  const changeCount = await writeDatabaseCopy(context.storage, copyPath);
  await runWithDatabaseFile(databaseDriver, copyPath, (copy) =>
    writeBackupSnapshot(copy, snapshotPath),
  );
  await fileSystem.deleteEntry(copyPath);
  return changeCount;
}

async function verifyArchive(
  { platform }: ServiceContext,
  archivePath: FilePath,
  expectedSizesByPath: ReadonlyMap<FilePath, number>,
): Promise<void> {
  const entries = await platform.archiver.listEntries(archivePath);
  const sizesByName = new Map(entries.map(({ name, sizeBytes }) => [name, sizeBytes]));
  for (const [path, expectedBytes] of expectedSizesByPath) {
    if (sizesByName.get(getFileName(path)) !== expectedBytes) {
      throw new Error(`archivePath ${archivePath} lacks the ${expectedBytes} bytes of ${path}`);
    }
  }
}

/** Writes and verifies an archive in the work directory. */
export async function writeBackupArchive(
  context: ServiceContext,
  { workDirectoryPath, epochMs, reserveBytes }: ArchiveRequest,
  options: JobOptions,
): Promise<BackupArchive> {
  const { archiver, databaseDriver, fileSystem } = context.platform;
  const snapshotPath = joinPath(workDirectoryPath, databaseEntryName);
  const manifestPath = joinPath(workDirectoryPath, manifestEntryName);
  const archivePath = joinPath(workDirectoryPath, 'backup.zip');

  const changeCount = await writeSnapshot(context, snapshotPath);
  const imagePaths = await runWithDatabaseFile(databaseDriver, snapshotPath, async (snapshot) => {
    await assertDatabaseIntegrity(snapshot);
    return selectImagePaths(snapshot, () => reportProgress(options, 0.05));
  });
  const imageSizes = await measureFiles(context, imagePaths, scaleProgress(options, 0.05, 0.1));
  const missingImagePaths = imagePaths.filter((path) => !imageSizes.has(path));
  const manifestBytes = encodeManifest({
    schemaVersion,
    createdAt: toTimestamp(epochMs),
    missingImagePaths,
  });
  await fileSystem.appendBytes(manifestPath, manifestBytes);

  const sizesByPath = new Map([
    [manifestPath, manifestBytes.length],
    [snapshotPath, (await fileSystem.getFileSize(snapshotPath)) ?? 0],
    ...imageSizes,
  ]);
  const contentBytes = [...sizesByPath.values()].reduce((total, size) => total + size, 0);
  await assertFreeSpace(context, contentBytes + reserveBytes);
  await archiver.createArchive(
    [...sizesByPath.keys()],
    archivePath,
    scaleProgress(options, 0.1, 0.95),
  );
  await verifyArchive(context, archivePath, sizesByPath);
  await reportProgress(options, 1);
  return { archivePath, changeCount, missingImageCount: missingImagePaths.length };
}
