import { createAuditFileName } from '../../domain/export-file-name';
import { createAuditSheets } from '../../formats/workbook/audit-sheets';
import { encodeWorkbook } from '../../formats/workbook/encode-workbook';
import { getAuditDetails } from '../audits/change-audit';
import { assertFreeSpace } from '../files/free-space';
import { yieldToEventLoop } from '../files/job-progress';
import { getCurrentDate, type ServiceContext } from '../service-context';
import { shareWorkbook } from './share-workbook';

/** Returns the size in bytes. Rejects with a LowStorageError if the file would not fit. */
export async function measureAuditWorkbook(
  context: ServiceContext,
  auditId: string,
): Promise<number> {
  const details = await getAuditDetails(context, auditId);
  const sheets = createAuditSheets(details, getCurrentDate(context));
  const bytes = await encodeWorkbook(sheets, yieldToEventLoop);
  await assertFreeSpace(context, bytes.length);
  return bytes.length;
}

export async function shareAuditWorkbook(context: ServiceContext, auditId: string): Promise<void> {
  const details = await getAuditDetails(context, auditId);
  await shareWorkbook(context, {
    fileName: createAuditFileName(details, 'xlsx'),
    subject: details.audit.title,
    sheets: createAuditSheets(details, getCurrentDate(context)),
  });
}
