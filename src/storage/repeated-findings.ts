import { z } from 'zod';

import { selectAll } from './sql';
import type { Storage } from './storage';

/** Returns the findings of `auditId` that another audit raises again, even one still in draft. */
export async function readRepeatedFindingIds(storage: Storage, auditId: string): Promise<string[]> {
  const rows = await storage.runExclusive((database) =>
    selectAll(
      database,
      z.object({ id: z.string() }),
      `SELECT id FROM findings WHERE auditId = ? AND EXISTS (
         SELECT 1 FROM findings AS repeats
         WHERE repeats.previousFindingId = findings.id AND repeats.withdrawnAt IS NULL
       )`,
      [auditId],
    ),
  );
  return rows.map(({ id }) => id);
}
