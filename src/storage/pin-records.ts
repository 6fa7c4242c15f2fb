import { runSqlTransaction, selectCount } from './sql';
import type { Storage } from './storage';

export const unlockAuditsSql = 'UPDATE audits SET lockedByPin = 0 WHERE lockedByPin != 0';

export function readLockedAuditCount(storage: Storage): Promise<number> {
  return storage.runExclusive((database) =>
    selectCount(database, 'SELECT count(*) AS count FROM audits WHERE lockedByPin = 1'),
  );
}

/** `id` is that of a location or a contact. */
export async function isUsedByLockedAudit(storage: Storage, id: string): Promise<boolean> {
  const auditCount = await storage.runExclusive((database) =>
    selectCount(
      database,
      'SELECT count(*) AS count FROM audits WHERE (locationId = ? OR contactId = ?) AND lockedByPin',
      [id, id],
    ),
  );
  return auditCount > 0;
}

/** One transaction, because an audit that stayed locked without a PIN could never be changed. */
export async function deletePinAndLocks(storage: Storage): Promise<void> {
  await storage.runExclusive((database) =>
    runSqlTransaction(database, async () => {
      await database.query(unlockAuditsSql);
      await database.query(
        `UPDATE deviceState
         SET pinHash = NULL, pinSalt = NULL, pinFailureCount = 0, pinLockoutEndsAt = NULL`,
      );
    }),
  );
  storage.notifyCommit(['audits', 'deviceState']);
}
