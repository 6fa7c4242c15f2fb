import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { zipSync } from 'fflate';

import { UserFacingError } from '../../../src/domain/errors';
import {
  BundleAsBackupError,
  DamagedBackupError,
  NewerBackupError,
  NotABackupError,
} from '../../../src/formats/backup/backup-errors';
import { readAuditDetails } from '../../../src/storage/audit-records';
import { backupTableNames } from '../../../src/storage/backup-records';
import { schemaVersion } from '../../../src/storage/migrate-database';
import { selectColumns } from '../../../src/storage/validate-snapshot';
import {
  createBackupBytes,
  editArchive,
  editManifest,
  editSnapshot,
  readAllData,
  readFiles,
  restoreFile,
  seedAuditWithImages,
  type ArchiveFiles,
} from '../../support/backup-actions';
import { exportBundleBytes } from '../../support/exchange';
import { startServices, type ServiceDevice } from '../../support/seed-records';

const propertyOptions = { seed: 20270110, numRuns: 40 };
let validBytes: Uint8Array;
let backupAuditId: string;
let backupData: unknown;
let phone: ServiceDevice;

beforeAll(async () => {
  const otherPhone = await startServices();
  backupAuditId = await seedAuditWithImages(otherPhone);
  validBytes = await createBackupBytes(otherPhone);
  backupData = await readAllData(otherPhone);
});

beforeEach(async () => {
  phone = await startServices();
  await seedAuditWithImages(phone);
});

/** Returns the error of a refused restore, after checking that it changed nothing, or null. */
async function tryRestore(bytes: Uint8Array) {
  const expectedData = await readAllData(phone);
  try {
    await restoreFile(phone, bytes);
    return null;
  } catch (error) {
    expect(error).toBeInstanceOf(UserFacingError);
    expect(await readAllData(phone)).toEqual(expectedData);
    expect(readFiles(phone.device, 'cache')).toEqual({});
    return error;
  }
}

describe('a file that is not a backup', () => {
  it.each([
    ['an empty file', new Uint8Array()],
    ['a PDF', Buffer.from('%PDF-1.4')],
    ['another zip archive', zipSync({ 'xl/workbook.xml': Buffer.from('<workbook/>') })],
    [
      "another program's manifest",
      zipSync({ 'manifest.json': Buffer.from('{}'), 'database.sqlite': new Uint8Array(1) }),
    ],
  ])('is refused: %s', async (_name, bytes) => {
    expect(await tryRestore(bytes)).toBeInstanceOf(NotABackupError);
  });

  it('is recognized if it is a bundle', async () => {
    const auditor = await startServices();
    const bundleBytes = await exportBundleBytes(auditor, await seedAuditWithImages(auditor));

    expect(await tryRestore(bundleBytes)).toBeInstanceOf(BundleAsBackupError);
  });
});

describe('a newer backup', () => {
  it.each([{ formatVersion: 2 }, { schemaVersion: schemaVersion + 1 }])(
    'is refused: %j',
    async (changes) => {
      expect(await tryRestore(editManifest(validBytes, changes))).toBeInstanceOf(NewerBackupError);
    },
  );
});

describe('a damaged backup', () => {
  const archiveEdits: Record<string, (files: ArchiveFiles) => unknown> = {
    'no database': (files) => delete files['database.sqlite'],
    'an empty database': (files) => (files['database.sqlite'] = new Uint8Array()),
    'text as the database': (files) => (files['database.sqlite'] = Buffer.alloc(8192, 'text')),
    'one photo missing': (files) =>
      delete files[Object.keys(files).find((name) => name.endsWith('.jpg')) ?? ''],
    'a path outside the archive': (files) => (files['../outside.jpg'] = new Uint8Array(1)),
    'a deeply nested manifest': (files) => (files['manifest.json'] = Buffer.alloc(1e6, '[')),
    'a huge manifest': (files) => (files['manifest.json'] = Buffer.alloc(21e6, ' ')),
  };

  it.each(Object.entries(archiveEdits))('is refused: %s', async (_name, editFiles) => {
    expect(await tryRestore(editArchive(validBytes, editFiles))).toBeInstanceOf(DamagedBackupError);
  });

  it.each([
    'PRAGMA user_version = 0',
    'DROP TABLE reviews',
    'ALTER TABLE findings DROP COLUMN requiredAction',
    'DELETE FROM settings',
    'DELETE FROM locations',
    'DELETE FROM signatures',
    'UPDATE severities SET rank = 0',
    'UPDATE audits SET locationId = NULL',
    "UPDATE audits SET origin = 'received'",
    "UPDATE audits SET lockedByPin = 'yes'",
    'UPDATE findings SET severityId = NULL',
    'UPDATE findings SET id = id || char(0)',
    "UPDATE findings SET dueDate = '2027-02-30'",
    'UPDATE findings SET searchText = hex(zeroblob(11000000))',
    "UPDATE photos SET filePath = 'documents/database/audits.sqlite'",
    "UPDATE photos SET markup = replace(hex(zeroblob(100000)), '00', '[')",
  ])('is refused: %s', async (sql) => {
    expect(await tryRestore(await editSnapshot(validBytes, sql))).toBeInstanceOf(
      DamagedBackupError,
    );
  });
});

describe('seeded mutations', () => {
  it('refuses every truncation', async () => {
    await fc.assert(
      fc.asyncProperty(fc.integer({ min: 4, max: validBytes.length - 1 }), async (byteCount) => {
        const error = await tryRestore(validBytes.subarray(0, byteCount));
        expect(error).toBeInstanceOf(DamagedBackupError);
      }),
      propertyOptions,
    );
  });

  it('refuses a changed byte, or restores the original data', async () => {
    await fc.assert(
      fc.asyncProperty(fc.nat(validBytes.length - 1), async (offset) => {
        const bytes = validBytes.map((byte, index) => (index === offset ? byte ^ 0xff : byte));
        if ((await tryRestore(bytes)) === null) {
          expect(await readAllData(phone)).toEqual(backupData);
        }
      }),
      propertyOptions,
    );
  });

  it('refuses a changed column, or restores a readable audit', async () => {
    const updates: string[] = [];
    for (const tableName of backupTableNames) {
      const columns = await phone.context.storage.runExclusive((database) =>
        selectColumns(database, tableName),
      );
      const editableColumns = columns.filter(({ name }) => name !== 'auditId');
      updates.push(
        ...editableColumns.map(({ name }) => `UPDATE OR IGNORE ${tableName} SET ${name}`),
      );
    }
    const values = ['NULL', "''", '-1', '0.5', "x'00ff'", "'null'", "'{}'", `'${randomUUID()}'`];

    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...updates),
        fc.constantFrom(...values),
        async (update, value) => {
          if ((await tryRestore(await editSnapshot(validBytes, `${update} = ${value}`))) === null) {
            expect(await readAuditDetails(phone.context.storage, backupAuditId)).not.toBeNull();
          }
        },
      ),
      { ...propertyOptions, numRuns: 80 },
    );
  });
});
