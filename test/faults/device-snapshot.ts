import { createHash } from 'node:crypto';

import { unzipSync } from 'fflate';

import type { FilePath } from '../../src/domain/file-path';
import { runAutomaticBackup } from '../../src/services/backups/run-automatic-backup';
import { cleanUpFiles } from '../../src/services/files/clean-up-files';
import { readIntactImageSize } from '../../src/services/files/intact-image-sizes';
import { createServiceContext } from '../../src/services/service-context';
import { updateSettings } from '../../src/services/settings/update-settings';
import { backupTableNames, imageColumns } from '../../src/storage/backup-records';
import { databasePath } from '../../src/storage/storage';
import { restartServices, type ServiceDevice } from '../support/seed-records';
import { createTestDevice } from '../support/test-device';

/** The contents of every file of a device whose process has ended. */
export type DeviceSnapshot = ReadonlyMap<FilePath, Uint8Array>;

const imagePathsSql = [
  ...imageColumns.map(
    ({ tableName, column }) =>
      `SELECT ${column} AS path FROM ${tableName} WHERE ${column} IS NOT NULL`,
  ),
  'SELECT path FROM draftImages ORDER BY path',
].join(' UNION ');

/** Ends the process of `phone`. Turns automatic backup off, which would change files at start-up. */
export async function createSnapshot({ device, context }: ServiceDevice): Promise<DeviceSnapshot> {
  await updateSettings(context, { autoBackup: 'off' });
  await device.restart();
  const { fileSystem } = device;
  return new Map(fileSystem.listFiles().map((path) => [path, fileSystem.readFile(path)]));
}

/** Every copy generates the same ids, so an operation gives the same rows and files on each. */
export async function startCopy(snapshot: DeviceSnapshot): Promise<ServiceDevice> {
  const device = await createTestDevice();
  for (const [path, bytes] of snapshot) device.fileSystem.writeFileWithParents(path, bytes);
  device.generateSequentialIds();
  return { device, context: await createServiceContext(device.platform) };
}

/** An archive is hashed by its entries, because its headers hold the real time of writing. */
function hashFile(path: FilePath, bytes: Uint8Array) {
  const parts = path.endsWith('.zip') ? Object.entries(unzipSync(bytes)).flat() : [bytes];
  return parts.reduce((hash, part) => hash.update(part), createHash('sha1')).digest('hex');
}

/** Returns the user's rows, and a digest of every file but the database and the cache. */
async function readStoredState({ device: { fileSystem }, context }: ServiceDevice) {
  const rows: Record<string, string> = {};
  for (const tableName of [...backupTableNames, 'drafts']) {
    rows[tableName] = await context.storage.runExclusive(async (database) =>
      JSON.stringify(await database.query(`SELECT * FROM ${tableName} ORDER BY rowid`)),
    );
  }
  const files = fileSystem
    .listFiles('documents')
    .filter((path) => path !== databasePath)
    .map((path) => `${path} ${hashFile(path, fileSystem.readFile(path))}`);
  return { rows, files };
}

async function expectOnlyReferencedFiles({ device: { fileSystem }, context }: ServiceDevice) {
  const rows = await context.storage.runExclusive((database) => database.query(imagePathsSql));

  expect(fileSystem.listFiles('documents/images')).toEqual(rows.map(({ path }) => path));
  // Only complete reduced copies of stored images outlive a launch in the cache.
  for (const path of fileSystem.listFiles('cache')) {
    const imagePath = path.replace(/^cache\/reduced\/(.+)\/\d+\.jpg$/, 'documents/images/$1');
    expect(rows).toContainEqual({ path: imagePath });
    expect(await readIntactImageSize(context, path)).not.toBeNull();
  }
}

/** Restarts, runs the start-up tasks, and fails if an image is missing or any file is orphaned. */
export async function readStateAfterRestart(phone: ServiceDevice) {
  const restarted = await restartServices(phone);
  await cleanUpFiles(restarted.context);
  await runAutomaticBackup(restarted.context);
  await expectOnlyReferencedFiles(restarted);
  const state = await readStoredState(restarted);
  await restarted.context.storage.close();
  return state;
}
