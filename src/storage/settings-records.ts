import type { DeviceState } from '../domain/records/device-state';
import type { Settings } from '../domain/records/settings';
import type { Severity } from '../domain/records/severity';
import type { Database } from '../platform/database';
import { selectRecords } from './row-codec';
import type { Storage } from './storage';
import type { RecordByTable } from './tables';
import { runWriteTransaction } from './write-transaction';

type SingletonTableName = 'settings' | 'deviceState';

function getOnlyRecord<T>(tableName: SingletonTableName, records: readonly T[]): T {
  const [record] = records;
  if (!record) throw new Error(`table ${tableName} has no row`);
  return record;
}

export async function selectSettings(database: Database): Promise<Settings> {
  return getOnlyRecord('settings', await selectRecords(database, 'settings'));
}

export function selectSeverities(database: Database): Promise<Severity[]> {
  return selectRecords(database, 'severities', 'ORDER BY rank');
}

export function readSettings(storage: Storage): Promise<Settings> {
  return storage.runExclusive(selectSettings);
}

/** Returns the severities by rank, the least severe first. */
export function readSeverities(storage: Storage): Promise<Severity[]> {
  return storage.runExclusive(selectSeverities);
}

export function readDeviceState(storage: Storage): Promise<DeviceState> {
  return storage.runExclusive(async (database) =>
    getOnlyRecord('deviceState', await selectRecords(database, 'deviceState')),
  );
}

/** Changes the one row of `settings` or `deviceState`, and returns it. */
export function writeSingleton<Name extends SingletonTableName>(
  storage: Storage,
  tableName: Name,
  applyChange: (record: RecordByTable[Name]) => RecordByTable[Name],
): Promise<RecordByTable[Name]> {
  return runWriteTransaction(storage, [{ tableName }], (scope) => {
    const record = applyChange(getOnlyRecord(tableName, scope.getRecords(tableName)));
    scope.setRecords(tableName, [record]);
    return record;
  });
}
