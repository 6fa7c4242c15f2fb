import { cacheUri } from './native-file-system';

import { openDatabaseAsync } from 'expo-sqlite';

import { databaseDriver } from '../../../src/platform/phone/database-driver';

const mockConnection = { execAsync: jest.fn(), getAllAsync: jest.fn(), runAsync: jest.fn() };
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(async () => mockConnection) }));

it('opens an unshared connection at an encoded URI', async () => {
  await databaseDriver.openDatabase('cache/restore #1/50%.db');

  expect(openDatabaseAsync).toHaveBeenCalledWith(
    '50%25.db',
    { useNewConnection: true },
    `${cacheUri}/restore%20%231`,
  );
});

it('sets a busy timeout on a new connection', async () => {
  await databaseDriver.openDatabase('documents/a.db');

  expect(mockConnection.execAsync).toHaveBeenCalledWith('PRAGMA busy_timeout = 5000');
});

it('binds parameters as one positional array', async () => {
  const database = await databaseDriver.openDatabase('documents/a.db');

  await database.query('SELECT $1, $2', ['a', null]);

  expect(mockConnection.getAllAsync).toHaveBeenCalledWith('SELECT $1, $2', ['a', null]);
});

it('writes a snapshot to an unencoded path', async () => {
  const database = await databaseDriver.openDatabase('documents/a.db');

  await database.writeSnapshot("cache/it's 50%.db");

  expect(mockConnection.runAsync).toHaveBeenCalledWith('VACUUM INTO ?', [
    "/data/My App/cache/it's 50%.db",
  ]);
});

it('attaches a database from an unencoded path', async () => {
  const database = await databaseDriver.openDatabase('documents/a.db');

  await database.attachDatabase('cache/b #1.db', 'backup');

  expect(mockConnection.runAsync).toHaveBeenCalledWith('ATTACH DATABASE ? AS ?', [
    '/data/My App/cache/b #1.db',
    'backup',
  ]);
});
