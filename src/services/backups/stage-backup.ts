import type { Backup, RecordCounts } from '../../domain/backup-rules';
import { getTotalBytes } from '../../domain/byte-size';
import type { Timestamp } from '../../domain/calendar-date';
import { CancelledError, UserFacingError } from '../../domain/errors';
import { getFileName, joinPath, type FilePath } from '../../domain/file-path';
import {
  assertBackupEntries,
  assertZipSignature,
  signatureByteCount,
} from '../../formats/backup/backup-archive';
import { DamagedBackupError } from '../../formats/backup/backup-errors';
import {
  databaseEntryName,
  decodeManifest,
  manifestEntryName,
  type BackupManifest,
} from '../../formats/backup/backup-manifest';
import type { ExternalFile } from '../../platform/file-system';
import {
  runWithDatabaseFile,
  selectImagePaths,
  selectRecordCounts,
} from '../../storage/backup-records';
import { migrateDatabase, readSchemaVersion, schemaVersion } from '../../storage/migrate-database';
import { readDeviceState } from '../../storage/settings-records';
import {
  assertDatabaseIntegrity,
  describeSchema,
  validateSnapshot,
} from '../../storage/validate-snapshot';
import { assertFreeSpace, classifyWriteError } from '../files/free-space';
import { reportProgress, scaleProgress, type JobOptions } from '../files/job-progress';
import { assertPinEntered } from '../pin/pin-guard';
import type { ServiceContext } from '../service-context';
import { measureFiles } from './measure-files';
import { runBackupJob } from './run-backup-job';
import { requireBackupPath } from './stored-backups';

export type BackupSource = Backup | ExternalFile;

/** An extracted and validated backup, and what restoring it replaces. */
export interface StagedBackup {
  directoryPath: FilePath;
  /** `path` is the one that the rows refer to; the staged file has the same base name. */
  images: { path: FilePath; sizeBytes: number }[];
  createdAt: Timestamp;
  missingImageCount: number;
  backupCounts: RecordCounts;
  currentCounts: RecordCounts;
  /** The locked audits that the restore unlocks, because this device has no PIN. */
  unlockedAuditCount: number;
}

/** Returns the size of each extracted file by path. */
async function extractBackup(
  context: ServiceContext,
  archivePath: FilePath,
  directoryPath: FilePath,
  options: JobOptions,
): Promise<Map<FilePath, number>> {
  const { archiver, fileSystem } = context.platform;
  assertZipSignature(await fileSystem.readBytes(archivePath, 0, signatureByteCount));
  const entries = await archiver.listEntries(archivePath);
  assertBackupEntries(entries);
  await assertFreeSpace(context, getTotalBytes(entries));
  await archiver.extractArchive(archivePath, directoryPath, scaleProgress(options, 0, 0.9));

  const paths = entries.map(({ name }) => joinPath(directoryPath, name));
  const sizesByPath = await measureFiles(context, paths, scaleProgress(options, 0.9, 1));
  for (const { name, sizeBytes } of entries) {
    if (sizesByPath.get(joinPath(directoryPath, name)) !== sizeBytes) {
      throw new Error(`entry ${name} was not extracted with sizeBytes ${sizeBytes}`);
    }
  }
  return sizesByPath;
}

/** Migrates and validates the extracted snapshot. */
async function prepareSnapshot(
  context: ServiceContext,
  snapshotPath: FilePath,
  manifest: BackupManifest,
  options: JobOptions,
): Promise<{ imagePaths: FilePath[]; backupCounts: RecordCounts }> {
  const expectedSchema = await context.storage.runExclusive(describeSchema);
  return runWithDatabaseFile(context.platform.databaseDriver, snapshotPath, async (snapshot) => {
    await assertDatabaseIntegrity(snapshot);
    const snapshotVersion = await readSchemaVersion(snapshot);
    if (snapshotVersion !== manifest.schemaVersion) {
      throw new Error(`user_version ${snapshotVersion} differs from the manifest's schemaVersion`);
    }
    await migrateDatabase(snapshot);
    await validateSnapshot(snapshot, expectedSchema, (fraction) =>
      reportProgress(options, fraction),
    );
    return {
      imagePaths: await selectImagePaths(snapshot, () => reportProgress(options, 1)),
      backupCounts: await selectRecordCounts(snapshot),
    };
  });
}

async function stageArchive(
  context: ServiceContext,
  archivePath: FilePath,
  directoryPath: FilePath,
  options: JobOptions,
): Promise<StagedBackup> {
  const sizesByPath = await extractBackup(
    context,
    archivePath,
    directoryPath,
    scaleProgress(options, 0, 0.7),
  );
  const manifestPath = joinPath(directoryPath, manifestEntryName);
  const manifest = decodeManifest(
    await context.platform.fileSystem.readBytes(
      manifestPath,
      0,
      sizesByPath.get(manifestPath) ?? 0,
    ),
    schemaVersion,
  );
  const { imagePaths, backupCounts } = await prepareSnapshot(
    context,
    joinPath(directoryPath, databaseEntryName),
    manifest,
    scaleProgress(options, 0.7, 1),
  );

  const missingImagePaths = new Set(manifest.missingImagePaths);
  const images = imagePaths.flatMap((path) => {
    const sizeBytes = sizesByPath.get(joinPath(directoryPath, getFileName(path)));
    if (sizeBytes !== undefined) return { path, sizeBytes };
    if (missingImagePaths.has(path)) return [];
    throw new Error(`image ${path} is in neither the archive nor missingImagePaths`);
  });
  const { pinHash } = await readDeviceState(context.storage);
  return {
    directoryPath,
    images,
    createdAt: manifest.createdAt,
    missingImageCount: imagePaths.length - images.length,
    backupCounts,
    currentCounts: await context.storage.runExclusive(selectRecordCounts),
    unlockedAuditCount: pinHash === null ? backupCounts.lockedAuditCount : 0,
  };
}

/** Changes no data. Pass the result to `restoreBackup`, and in any case to `discardStagedBackup`. */
export async function stageBackup(
  context: ServiceContext,
  source: BackupSource,
  options: JobOptions = {},
): Promise<StagedBackup> {
  await assertPinEntered(context, 'restoreBackup');
  const { fileSystem } = context.platform;
  return runBackupJob(context, options, async (workDirectoryPath) => {
    // No valid entry name starts with an underscore, so extraction cannot overwrite the copy.
    const copyPath = joinPath(workDirectoryPath, '_picked.zip');
    if ('uri' in source) await fileSystem.copyFile(source, copyPath);
    const archivePath = 'uri' in source ? copyPath : await requireBackupPath(context, source);
    try {
      const staged = await stageArchive(context, archivePath, workDirectoryPath, options);
      await fileSystem.deleteEntry(copyPath);
      return staged;
    } catch (error) {
      // The archiver, SQLite and the record schemas each reject bad input in their own way.
      const cause = await classifyWriteError(context, error);
      const isExpected = cause instanceof UserFacingError || cause instanceof CancelledError;
      throw isExpected ? cause : new DamagedBackupError({ cause });
    }
  });
}
