import { unzipSync, zipSync } from 'fflate';
import initSqlJs from 'sql.js';

import { createBackup } from '../../src/services/backups/create-backup';
import { discardStagedBackup } from '../../src/services/backups/discard-staged-backup';
import { restoreBackup } from '../../src/services/backups/restore-backup';
import { stageBackup } from '../../src/services/backups/stage-backup';
import { getBackupPath, listBackups } from '../../src/services/backups/stored-backups';
import type { JobOptions } from '../../src/services/files/job-progress';
import { backupTableNames } from '../../src/storage/backup-records';
import { seedAudit, seedFinding, seedSignature, type ServiceDevice } from './seed-records';
import type { TestDevice } from './test-device';

export type ArchiveFiles = Record<string, Uint8Array>;

/** Returns the id of a signed audit with one finding and one photo. */
export async function seedAuditWithImages(phone: ServiceDevice) {
  const auditId = await seedAudit(phone);
  await seedFinding(phone, auditId, { photoCount: 1 });
  await seedSignature(phone, auditId);
  return auditId;
}

export async function getNewestBackup({ context }: ServiceDevice) {
  const [backup] = await listBackups(context);
  if (!backup) throw new Error('The device has no backup');
  return backup;
}

/** Takes a backup and returns its file's contents. */
export async function createBackupBytes(phone: ServiceDevice) {
  await createBackup(phone.context);
  return phone.device.fileSystem.readFile(getBackupPath(await getNewestBackup(phone)));
}

export async function restoreFile(
  { device, context }: ServiceDevice,
  bytes: Uint8Array,
  options?: JobOptions,
) {
  const staged = await stageBackup(context, device.createExternalFile(bytes));
  try {
    await restoreBackup(context, staged, options);
  } finally {
    await discardStagedBackup(context, staged);
  }
}

/** Returns the contents of each file below `directoryPath`, in base64, by path. */
export function readFiles(
  { fileSystem }: TestDevice,
  directoryPath: 'documents/images' | 'documents/backups' | 'cache',
) {
  return Object.fromEntries(
    fileSystem
      .listFiles(directoryPath)
      .map((path) => [path, Buffer.from(fileSystem.readFile(path)).toString('base64')]),
  );
}

/** Returns every row and image that a backup covers. */
export async function readAllData({ device, context }: ServiceDevice) {
  const rowsByTable: Record<string, unknown> = {};
  for (const tableName of backupTableNames) {
    rowsByTable[tableName] = await context.storage.runExclusive((database) =>
      database.query(`SELECT * FROM ${tableName} ORDER BY rowid`),
    );
  }
  return { rowsByTable, images: readFiles(device, 'documents/images') };
}

export function editArchive(bytes: Uint8Array, editFiles: (files: ArchiveFiles) => unknown) {
  const files = unzipSync(bytes);
  editFiles(files);
  return zipSync(files, { level: 0 });
}

export function editManifest(bytes: Uint8Array, changes: object) {
  return editArchive(bytes, (files) => {
    const manifest = JSON.parse(new TextDecoder().decode(files['manifest.json']));
    files['manifest.json'] = new TextEncoder().encode(JSON.stringify({ ...manifest, ...changes }));
  });
}

/** Runs `sql` on the archive's database, with foreign keys off. */
export async function editSnapshot(bytes: Uint8Array, sql: string) {
  const { Database } = await initSqlJs();
  return editArchive(bytes, (files) => {
    const snapshot = new Database(files['database.sqlite']);
    snapshot.run(sql);
    files['database.sqlite'] = snapshot.export();
    snapshot.close();
  });
}
