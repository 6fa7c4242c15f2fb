import { z } from 'zod';

import type { FindingFilter } from '../domain/finding-filter';
import { sumCounts, type Frequency } from '../domain/frequency-table';
import { closedDateSql, createFilterSql, createOnTimeSql } from './finding-filter-sql';
import { selectAll } from './sql';
import type { Storage } from './storage';

export interface ClosedCounts {
  /** The values are `YYYY-MM`. */
  closedMonths: Frequency<string>[];
  daysToClose: Frequency<number>[];
  closedOnTimeCount: number;
}

const rowSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('month'), value: z.string(), count: z.int() }),
  z.object({ kind: z.enum(['days', 'onTime']), value: z.number(), count: z.int() }),
]);

/** Reads the closed findings of `filter` once, and converts each one's time to a local date once. */
export async function readClosedCounts(
  storage: Storage,
  filter: FindingFilter,
): Promise<ClosedCounts> {
  const { sql, parameters } = createFilterSql(filter);
  const rows = await storage.runExclusive((database) =>
    selectAll(
      database,
      rowSchema,
      `WITH closed AS MATERIALIZED (
        SELECT ${closedDateSql} AS closedDate, findings.dueDate, audits.auditDate ${sql}
      )
      SELECT 'month' AS kind, substr(closedDate, 1, 7) AS value, count(*) AS count
        FROM closed GROUP BY 2
      UNION ALL SELECT 'days', max(0, julianday(closedDate) - julianday(auditDate)), count(*)
        FROM closed GROUP BY 2
      UNION ALL SELECT 'onTime', 1, count(*)
        FROM closed WHERE ${createOnTimeSql('closedDate', 'dueDate')}`,
      parameters,
    ),
  );
  return {
    closedMonths: rows.flatMap((row) => (row.kind === 'month' ? row : [])),
    daysToClose: rows.flatMap((row) => (row.kind === 'days' ? row : [])),
    closedOnTimeCount: sumCounts(rows.filter(({ kind }) => kind === 'onTime')),
  };
}
