import type { Database } from '../../../src/platform/database';
import { schemaVersion } from '../../../src/storage/migrate-database';
import {
  createBackupBytes,
  editManifest,
  editSnapshot,
  readAllData,
  restoreFile,
  seedAuditWithImages,
} from '../../support/backup-actions';
import { startServices } from '../../support/seed-records';

// Simulates the next version of the app, whose one further migration adds a column.
jest.mock('../../../src/storage/migrate-database', () => {
  const current = jest.requireActual('../../../src/storage/migrate-database');
  const nextVersion = current.schemaVersion + 1;
  return {
    ...current,
    schemaVersion: nextVersion,
    async migrateDatabase(database: Database) {
      await current.migrateDatabase(database);
      await database.executeScript(
        `ALTER TABLE signatures ADD COLUMN remark TEXT; PRAGMA user_version = ${nextVersion}`,
      );
    },
  };
});

it('migrates a backup of the previous schema version', async () => {
  const phone = await startServices();
  const otherPhone = await startServices();
  await seedAuditWithImages(otherPhone);
  const previousVersion = schemaVersion - 1;
  const olderBytes = await editSnapshot(
    editManifest(await createBackupBytes(otherPhone), { schemaVersion: previousVersion }),
    `ALTER TABLE signatures DROP COLUMN remark; PRAGMA user_version = ${previousVersion}`,
  );

  await restoreFile(phone, olderBytes);

  expect(await readAllData(phone)).toEqual(await readAllData(otherPhone));
});
