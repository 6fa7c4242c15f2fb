import { UserFacingError } from '../../domain/errors';
import { formatCount } from '../../domain/text';
import {
  deleteDirectoryRow,
  readDirectoryEntry,
  type DirectoryTableName,
} from '../../storage/directory-records';
import { getCurrentDate, type ServiceContext } from '../service-context';

export function formatAuditUsage(auditCount: number): string {
  return `Used by ${formatCount(auditCount, 'audit')}`;
}

/** Rejects if an audit refers to the location or contact `id`. */
export async function deleteDirectoryRecord(
  context: ServiceContext,
  tableName: DirectoryTableName,
  id: string,
): Promise<void> {
  const entry = await readDirectoryEntry(context.storage, tableName, id, getCurrentDate(context));
  if (entry && entry.auditCount > 0) {
    throw new UserFacingError(
      formatAuditUsage(entry.auditCount),
      `${entry.record.name} can be deleted once no audit uses it.`,
    );
  }
  await deleteDirectoryRow(context.storage, tableName, id);
}
