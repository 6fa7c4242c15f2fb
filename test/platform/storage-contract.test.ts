import { createTestDevice } from '../support/test-device';

const sampleBytes = Uint8Array.of(1, 2, 3, 4);
const databasePath = 'documents/test.db';

async function createDeviceWithFile() {
  const device = await createTestDevice();
  await device.platform.fileSystem.appendBytes('cache/source.bin', sampleBytes);
  return { device, ...device.platform };
}

async function createDeviceWithTable() {
  const device = await createTestDevice();
  const database = await device.platform.databaseDriver.openDatabase(databasePath);
  await database.executeScript('CREATE TABLE items (value); INSERT INTO items VALUES (1)');
  return { device, database };
}

describe('FileSystem', () => {
  it('reads a range across appended chunks, up to the end of the file', async () => {
    const { fileSystem } = await createDeviceWithFile();
    await fileSystem.appendBytes('cache/source.bin', Uint8Array.of(5));

    expect(await fileSystem.readBytes('cache/source.bin', 3, 10)).toEqual(Uint8Array.of(4, 5));
  });

  it('rejects a write to a missing directory', async () => {
    const { fileSystem } = await createDeviceWithFile();

    await expect(fileSystem.appendBytes('cache/missing/a.bin', sampleBytes)).rejects.toThrow(
      'ENOENT',
    );
  });

  it.each(['copyFile', 'moveFile'] as const)('rejects %s onto an existing file', async (method) => {
    const { fileSystem } = await createDeviceWithFile();
    await fileSystem.appendBytes('cache/target.bin', sampleBytes);

    await expect(fileSystem[method]('cache/source.bin', 'cache/target.bin')).rejects.toThrow(
      'EEXIST',
    );
  });

  it('rejects a write beyond the free space', async () => {
    const { device, fileSystem } = await createDeviceWithFile();
    device.fileSystem.setFreeBytes(sampleBytes.length - 1);

    await expect(fileSystem.appendBytes('cache/target.bin', sampleBytes)).rejects.toThrow('ENOSPC');
  });

  it('deletes a directory with its contents', async () => {
    const { fileSystem } = await createDeviceWithFile();
    await fileSystem.createDirectory('cache/outer/inner');
    await fileSystem.moveFile('cache/source.bin', 'cache/outer/inner/a.bin');

    await fileSystem.deleteEntry('cache/outer');

    expect(await fileSystem.listDirectory('cache/outer')).toEqual([]);
    expect(await fileSystem.getFileSize('cache/outer/inner/a.bin')).toBeNull();
  });
});

describe('Database', () => {
  it('reports an open transaction', async () => {
    const { database } = await createDeviceWithTable();
    expect(database.isInTransaction()).toBe(false);

    await database.query('BEGIN');

    expect(database.isInTransaction()).toBe(true);
  });

  it('reads an attached snapshot as it was when written', async () => {
    const { database } = await createDeviceWithTable();
    await database.writeSnapshot('cache/snapshot.db');
    await database.query('UPDATE items SET value = ?', [2]);

    await database.attachDatabase('cache/snapshot.db', 'snapshot');

    expect(await database.query('SELECT value FROM snapshot.items')).toEqual([{ value: 1 }]);
  });

  it('keeps only committed rows after termination, even on a full disk', async () => {
    const { device, database } = await createDeviceWithTable();
    await database.executeScript('BEGIN; INSERT INTO items VALUES (2)');
    device.fileSystem.setFreeBytes(0);

    const { databaseDriver } = await device.restart();

    const reopenedDatabase = await databaseDriver.openDatabase(databasePath);
    expect(await reopenedDatabase.query('SELECT value FROM items')).toEqual([{ value: 1 }]);
  });
});

describe('Archiver', () => {
  it('extracts each file under its base name', async () => {
    const { device, archiver, fileSystem } = await createDeviceWithFile();
    await archiver.createArchive(['cache/source.bin'], 'cache/archive.zip');
    await fileSystem.createDirectory('cache/output');

    await archiver.extractArchive('cache/archive.zip', 'cache/output');

    expect(device.fileSystem.readFile('cache/output/source.bin')).toEqual(sampleBytes);
  });

  it('rejects a file that is not an archive', async () => {
    const { archiver } = await createDeviceWithFile();

    await expect(archiver.listEntries('cache/source.bin')).rejects.toThrow();
  });
});

describe('injected faults', () => {
  it('fails every write from the chosen operation on as a full disk', async () => {
    const { device, database } = await createDeviceWithTable();
    void device.faults.failAt(2, 'diskFull');

    const results = await Promise.allSettled([
      database.query('INSERT INTO items VALUES (2)'),
      database.query('INSERT INTO items VALUES (3)'),
      device.platform.fileSystem.appendBytes('cache/target.bin', sampleBytes),
    ]);

    expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'rejected']);
  });

  it('neither runs nor settles the operation that termination interrupts', async () => {
    const { device, fileSystem } = await createDeviceWithFile();
    const onSettled = jest.fn();
    const termination = device.faults.failAt(1, 'termination');

    fileSystem.deleteEntry('cache/source.bin').then(onSettled, onSettled);
    await termination;
    await device.restart();

    expect(onSettled).not.toHaveBeenCalled();
    expect(device.fileSystem.hasFile('cache/source.bin')).toBe(true);
  });
});
