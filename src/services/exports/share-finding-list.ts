import { createExportFileName } from '../../domain/export-file-name';
import type { FindingFilter } from '../../domain/finding-filter';
import { createFindingListColumns } from '../../formats/workbook/finding-list-columns';
import { createSheet, type Cell } from '../../formats/workbook/sheet';
import { readFindingIds, readFindingItems } from '../../storage/finding-list';
import { readSettings } from '../../storage/settings-records';
import { reportProgress, scaleProgress, type JobOptions } from '../files/job-progress';
import { getCurrentDate, type ServiceContext } from '../service-context';
import { shareWorkbook } from './share-workbook';

const batchSize = 200;
const readProgressFraction = 0.6;

/** Shares one workbook with a row for each finding of `filter`. `title` describes the filter. */
export async function shareFindingList(
  context: ServiceContext,
  { title, filter }: { title: string; filter: FindingFilter },
  options: JobOptions = {},
): Promise<void> {
  const { storage } = context;
  const currentDate = getCurrentDate(context);
  const { findingLabelPlural: name } = await readSettings(storage);
  const columns = createFindingListColumns(currentDate);
  const findingIds = await readFindingIds(storage, filter);
  const rows: (readonly Cell[])[] = [];
  for (let offset = 0; offset < findingIds.length; offset += batchSize) {
    await reportProgress(options, (readProgressFraction * offset) / findingIds.length);
    const items = await readFindingItems(storage, findingIds.slice(offset, offset + batchSize));
    rows.push(...createSheet(name, columns, items).rows);
  }
  await shareWorkbook(
    context,
    {
      fileName: createExportFileName([name, title, currentDate], 'xlsx'),
      subject: `${name}: ${title}`,
      sheets: [{ name, columns, rows }],
    },
    scaleProgress(options, readProgressFraction, 1),
  );
}
