import { BundleError } from '../../src/domain/exchange/bundle-errors';
import { DamagedBackupError } from '../../src/formats/backup/backup-errors';
import { readBundle } from '../../src/formats/bundle/read-bundle';
import {
  createBackupBytes,
  editArchive,
  editSnapshot,
  restoreFile,
  seedAuditWithImages,
} from '../support/backup-actions';
import { startServices, type ServiceDevice } from '../support/seed-records';

describe('a bundle of 1 GB', () => {
  it.each([
    ['deep nesting', '{"audit":', '[', 1_000_000],
    ['one huge string', '{"audit":{"title":"', 'x', 21_000_000],
    ['one huge key', '{"', 'x', 21_000_000],
    ['one huge number', '{"formatVersion":', '1', 21_000_000],
    ['one huge nested array', '{"audit":{"extras":[', '0,', 1_000_000],
    ['endless empty findings', '{"findings":[', '{} ,', 1_000_000],
  ])('with %s is refused after a bounded read', async (_name, prefix, filler, maxByteCount) => {
    let readByteCount = 0;

    const result = readBundle({
      byteCount: 1_000_000_000,
      async readBytes(offset, byteCount) {
        readByteCount += byteCount;
        if (readByteCount > maxByteCount) throw new Error(`read more than ${maxByteCount} bytes`);
        const chunk = Buffer.alloc(byteCount, filler);
        if (offset === 0) chunk.write(prefix.padStart(64));
        return chunk;
      },
      stageImage: async () => null,
    });

    await expect(result).rejects.toBeInstanceOf(BundleError);
  });
});

describe('a backup', () => {
  let validBytes: Uint8Array;

  beforeAll(async () => {
    const phone = await startServices();
    await seedAuditWithImages(phone);
    validBytes = await createBackupBytes(phone);
  });

  /** Returns the JSON length of each result of a query on a database that is opened from now on. */
  function recordResultLengths({ context }: ServiceDevice) {
    const resultLengths: number[] = [];
    const { databaseDriver } = context.platform;
    const { openDatabase } = databaseDriver;
    databaseDriver.openDatabase = async (path) => {
      const database = await openDatabase(path);
      return {
        ...database,
        async query(sql, parameters) {
          const rows = await database.query(sql, parameters);
          resultLengths.push(JSON.stringify(rows).length);
          return rows;
        },
      };
    };
    return resultLengths;
  }

  it('with one huge cell is refused without loading the cell', async () => {
    const bytes = await editSnapshot(
      validBytes,
      'UPDATE findings SET description = hex(zeroblob(11000000))',
    );
    const phone = await startServices();
    const resultLengths = recordResultLengths(phone);

    await expect(restoreFile(phone, bytes)).rejects.toBeInstanceOf(DamagedBackupError);

    expect(resultLengths).not.toEqual([]);
    expect(Math.max(...resultLengths)).toBeLessThan(100_000);
  });

  it('with a huge manifest is refused without extracting it', async () => {
    const bytes = editArchive(validBytes, (files) => {
      files['manifest.json'] = Buffer.alloc(21_000_000, ' ');
    });
    const phone = await startServices();
    const extractArchive = jest.spyOn(phone.context.platform.archiver, 'extractArchive');

    await expect(restoreFile(phone, bytes)).rejects.toBeInstanceOf(DamagedBackupError);

    expect(extractArchive).not.toHaveBeenCalled();
  });
});
