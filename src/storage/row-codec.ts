import { normalizeSearchText } from '../domain/search-terms';
import type { Database, SqlRow, SqlValue } from '../platform/database';
import { tableDefinitions, type RecordByTable, type TableName } from './tables';

export function decodeRow<Name extends TableName>(
  tableName: Name,
  row: SqlRow,
): RecordByTable[Name] {
  const { schema, jsonColumns = [], booleanColumns = [] } = tableDefinitions[tableName];
  const fields = { ...row };
  for (const column of jsonColumns) {
    const cell = row[column];
    if (typeof cell === 'string') fields[column] = JSON.parse(cell);
  }
  for (const column of booleanColumns) fields[column] = row[column] === 1;
  return schema.parse(fields);
}

function encodeCell(value: unknown): SqlValue {
  if (value === null || typeof value === 'string' || typeof value === 'number') return value;
  return typeof value === 'boolean' ? Number(value) : JSON.stringify(value);
}

/** Validates `record` and returns every column of its row. */
export function encodeRecord<Name extends TableName>(
  tableName: Name,
  record: RecordByTable[Name],
): Record<string, SqlValue> {
  const { schema, getSearchTexts } = tableDefinitions[tableName];
  const validRecord = schema.parse(record);
  const row = Object.fromEntries(
    Object.entries(validRecord).map(([column, value]) => [column, encodeCell(value)]),
  );
  if (getSearchTexts) row.searchText = normalizeSearchText(getSearchTexts(validRecord).join('\n'));
  return row;
}

/** `clauses` follows `FROM tableName`, for example `WHERE auditId = ? ORDER BY sortOrder`. */
export async function selectRecords<Name extends TableName>(
  database: Database,
  tableName: Name,
  clauses = '',
  parameters: readonly SqlValue[] = [],
): Promise<RecordByTable[Name][]> {
  const rows = await database.query(`SELECT * FROM ${tableName} ${clauses}`, parameters);
  return rows.map((row) => decodeRow(tableName, row));
}
