import { z } from 'zod';

import { maxSeverityCount, minSeverityCount } from '../domain/limits';
import type { Database } from '../platform/database';
import { backupTableNames } from './backup-records';
import { decodeRow } from './row-codec';
import { selectAll, selectCount } from './sql';
import type { TableName } from './tables';

const rowPageSize = 200;
const maxRowLength = 20_000_000;

function createForeignOwnerSql(
  tableName: TableName,
  column: string,
  ownerTable: TableName,
): string {
  const auditIdColumn = tableName === 'audits' ? 'id' : 'auditId';
  return `SELECT 1 FROM ${tableName} AS record JOIN ${ownerTable} AS owner
    ON owner.id = record.${column} WHERE owner.auditId != record.${auditIdColumn}`;
}

/** Each query returns a row if the snapshot violates an assumption that the screens make. */
const violationQueries: Record<string, string> = {
  foreignKeys: 'SELECT 1 FROM pragma_foreign_key_check LIMIT 1',
  settingsRow: 'SELECT count(*) FROM settings HAVING count(*) != 1',
  severityRanks: `SELECT count(*) FROM severities
    HAVING count(*) NOT BETWEEN ${minSeverityCount} AND ${maxSeverityCount}
      OR count(DISTINCT rank) != count(*) OR max(rank) != count(*) - 1`,
  auditProfile: `SELECT 1 FROM audits WHERE CASE origin
    WHEN 'owned' THEN locationId IS NULL OR contactId IS NULL
    ELSE json_type(senderProfile) IS NOT 'object' END LIMIT 1`,
  findingSeverity: `SELECT 1 FROM findings JOIN audits ON audits.id = findings.auditId
    WHERE CASE origin WHEN 'owned' THEN severityId IS NULL
    ELSE json_type(senderSeverity) IS NOT 'object' END LIMIT 1`,
  sameAuditReferences: `${[
    createForeignOwnerSql('responses', 'findingId', 'findings'),
    createForeignOwnerSql('responses', 'signatureId', 'signatures'),
    createForeignOwnerSql('reviews', 'findingId', 'findings'),
    createForeignOwnerSql('audits', 'auditorSignatureId', 'signatures'),
    createForeignOwnerSql('audits', 'auditeeSignatureId', 'signatures'),
  ].join(' UNION ALL ')} LIMIT 1`,
};

export async function assertDatabaseIntegrity(database: Database): Promise<void> {
  const [result] = await database.query('PRAGMA integrity_check(1)');
  if (result?.integrity_check !== 'ok') {
    throw new Error(`integrity_check returned ${String(result?.integrity_check)}`);
  }
}

export function selectColumns(
  database: Database,
  tableName: TableName,
): Promise<{ name: string; type: string }[]> {
  return selectAll(
    database,
    z.object({ name: z.string(), type: z.string() }),
    "SELECT name, type FROM pragma_table_info(?, 'main')",
    [tableName],
  );
}

/** Returns a text that is equal for databases with the same backup tables, columns and keys. */
export async function describeSchema(database: Database): Promise<string> {
  const tableFilter = "tables.type = 'table' AND tables.name IN (SELECT value FROM json_each(?1))";
  const rows = await database.query(
    `SELECT tables.name || ' ' || json_array(columns.name, columns.type, "notnull", pk) AS line
     FROM sqlite_schema AS tables, pragma_table_info(tables.name) AS columns WHERE ${tableFilter}
     UNION ALL
     SELECT tables.name || ' ' || json_array("from", "table", "to")
     FROM sqlite_schema AS tables, pragma_foreign_key_list(tables.name) WHERE ${tableFilter}
     ORDER BY line`,
    [JSON.stringify(backupTableNames)],
  );
  return rows.map(({ line }) => line).join('\n');
}

/** Runs in SQL, so that an oversized row is refused without being loaded. */
async function assertCellTypesAndSizes(snapshot: Database, tableName: TableName): Promise<void> {
  const columns = await selectColumns(snapshot, tableName);
  // A driver truncates text at U+0000, which would hide the rest of a cell from validation.
  const cellTests = columns.map(
    ({ name, type }) =>
      `typeof(${name}) NOT IN ('null', '${type.toLowerCase()}') OR instr(${name}, char(0)) > 0`,
  );
  const rowLength = columns.map(({ name }) => `ifnull(length(${name}), 0)`).join(' + ');
  const invalidRowCount = await selectCount(
    snapshot,
    `SELECT count(*) AS count FROM ${tableName}
     WHERE ${cellTests.join(' OR ')} OR ${rowLength} > ${maxRowLength}`,
  );
  if (invalidRowCount > 0) {
    throw new Error(`table ${tableName} has ${invalidRowCount} mistyped or oversized rows`);
  }
}

/**
 * Rejects unless every row of `snapshot` is a record that this version could have written.
 * `expectedSchema` is from `describeSchema`. Awaits `afterPage` between pages of rows.
 */
export async function validateSnapshot(
  snapshot: Database,
  expectedSchema: string,
  afterPage: (fraction: number) => Promise<void>,
): Promise<void> {
  if ((await describeSchema(snapshot)) !== expectedSchema) {
    throw new Error('the tables of snapshot differ from expectedSchema');
  }
  for (const [tableIndex, tableName] of backupTableNames.entries()) {
    await assertCellTypesAndSizes(snapshot, tableName);
    let rows = await snapshot.query(`SELECT * FROM ${tableName} ORDER BY id LIMIT ${rowPageSize}`);
    while (rows.length > 0) {
      const lastId = rows.map((row) => decodeRow(tableName, row).id).at(-1) ?? null;
      await afterPage(tableIndex / backupTableNames.length);
      rows = await snapshot.query(
        `SELECT * FROM ${tableName} WHERE id > ? ORDER BY id LIMIT ${rowPageSize}`,
        [lastId],
      );
    }
  }
  for (const [ruleName, sql] of Object.entries(violationQueries)) {
    if ((await snapshot.query(sql)).length > 0) throw new Error(`snapshot violates ${ruleName}`);
  }
}
