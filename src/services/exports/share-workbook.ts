import { joinPath } from '../../domain/file-path';
import { encodeWorkbook } from '../../formats/workbook/encode-workbook';
import type { Sheet } from '../../formats/workbook/sheet';
import { assertFreeSpace } from '../files/free-space';
import { reportProgress, type JobOptions } from '../files/job-progress';
import { runFileJob } from '../files/run-file-job';
import type { ServiceContext } from '../service-context';

const workbookMimeType = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export interface WorkbookExport {
  /** From `createExportFileName` or `createAuditFileName`, with the extension `xlsx`. */
  fileName: string;
  /** The subject of an email that carries the file. */
  subject: string;
  sheets: readonly Sheet[];
}

/** Writes the workbook, then opens the share sheet. */
export async function shareWorkbook(
  context: ServiceContext,
  { fileName, subject, sheets }: WorkbookExport,
  options: JobOptions = {},
): Promise<void> {
  const { fileSystem, shareSheet } = context.platform;
  const path = await runFileJob(context, async (workDirectoryPath) => {
    const bytes = await encodeWorkbook(sheets, () => reportProgress(options, 0));
    await assertFreeSpace(context, bytes.length);
    const targetPath = joinPath(workDirectoryPath, fileName);
    await fileSystem.appendBytes(targetPath, bytes);
    await reportProgress(options, 1);
    return targetPath;
  });
  await shareSheet.shareFiles({ paths: [path], mimeType: workbookMimeType, subject });
}
