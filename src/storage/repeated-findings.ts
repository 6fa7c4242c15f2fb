import { z } from 'zod';

import { selectAll, sqlBooleanSchema } from './sql';
import type { Storage } from './storage';

/** Returns the findings of `auditId` that an owned audit raises again, even one still in draft. */
export async function readRepeatedFindingIds(storage: Storage, auditId: string): Promise<string[]> {
  const rows = await storage.runExclusive((database) =>
    selectAll(
      database,
      z.object({ id: z.string() }),
      `SELECT id FROM findings WHERE findings.auditId = ? AND EXISTS (
         SELECT 1 FROM findings AS repeats JOIN audits ON audits.id = repeats.auditId
         WHERE repeats.previousFindingId = findings.id AND repeats.withdrawnAt IS NULL
           AND audits.origin = 'owned'
       )`,
      [auditId],
    ),
  );
  return rows.map(({ id }) => id);
}

const previousAuditSchema = z.object({
  id: z.string(),
  title: z.string(),
  lockedByPin: sqlBooleanSchema,
  findingId: z.string(),
});

/** An audit, with one of its findings that a follow-up raises again. */
export type PreviousAudit = z.infer<typeof previousAuditSchema>;

/** Returns the audits whose `isSuperseded` flags depend on the follow-ups `auditIds`. */
export function readPreviousAudits(
  storage: Storage,
  auditIds: readonly string[],
): Promise<PreviousAudit[]> {
  return storage.runExclusive((database) =>
    selectAll(
      database,
      previousAuditSchema,
      `SELECT audits.id, audits.title, audits.lockedByPin, findings.id AS findingId
       FROM json_each(?) AS auditIds
       CROSS JOIN findings AS repeats ON repeats.auditId = auditIds.value
       CROSS JOIN findings ON findings.id = repeats.previousFindingId
       CROSS JOIN audits ON audits.id = findings.auditId
       WHERE audits.origin = 'owned' AND audits.status != 'closed'`,
      [JSON.stringify(auditIds)],
    ),
  );
}
