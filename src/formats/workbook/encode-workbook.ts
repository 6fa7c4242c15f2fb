import type { AOA2SheetOpts, CellObject } from 'xlsx';

import { countDaysBetween } from '../../domain/calendar-date';
import { splitIntoBatches } from '../../domain/record-list';
import { removeControlCharacters } from '../../domain/text';
import type { Cell, Sheet } from './sheet';

const serialEpochDate = '1899-12-30';
/** Built-in format 14, which a spreadsheet program shows in the reader's own locale. */
const shortDateFormat = 'm/d/yy';
const textFormat = '@';
const maxCellLength = 32_767;
const maxSheetNameLength = 31;
/** Older versions of Excel show longer text as "####" if the cell has the text format. */
const maxTextFormatLength = 255;
const rowsPerBatch = 200;
/** `dense` stores cells in arrays instead of by address. SheetJS's types omit it here. */
const sheetOptions: AOA2SheetOpts & { dense: boolean } = { dense: true };

function truncateText(text: string, maxLength: number): string {
  return text.slice(0, maxLength).replace(/[\uD800-\uDBFF]$/, '');
}

/** U+000B and U+000C are line breaks in pasted text. */
function removeInvalidCharacters(text: string): string {
  return removeControlCharacters(text).replace(/[\v\f]/g, '\n');
}

function createTextCell(text: string): CellObject {
  // Readers decode `_xHHHH_` as a character unless its first underscore is itself encoded.
  const escapedText = removeInvalidCharacters(text).replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_');
  const value = truncateText(escapedText, maxCellLength);
  return { t: 's', v: value, ...(value.length <= maxTextFormatLength && { z: textFormat }) };
}

function createCell(cell: Cell): CellObject | null {
  if (cell === null || cell === '') return null;
  if (typeof cell === 'string') return createTextCell(cell);
  if (typeof cell === 'number') return { t: 'n', v: cell };
  // SheetJS converts a Date through the device's time zone, so the serial is computed here.
  return { t: 'n', v: countDaysBetween(serialEpochDate, cell.date), z: shortDateFormat };
}

function createSheetName(name: string, usedNames: readonly string[]): string {
  const baseName =
    removeInvalidCharacters(name)
      .replace(/[\\/?*[\]:'\s]+/g, ' ')
      .trim() || 'Sheet';
  // Excel reserves "History", and compares names without case.
  const unavailableNames = ['history', ...usedNames.map((usedName) => usedName.toLowerCase())];
  let sheetName = truncateText(baseName, maxSheetNameLength);
  for (let copyNumber = 2; unavailableNames.includes(sheetName.toLowerCase()); copyNumber += 1) {
    const suffix = ` ${copyNumber}`;
    sheetName = truncateText(baseName, maxSheetNameLength - suffix.length) + suffix;
  }
  return sheetName;
}

/**
 * Returns the bytes of an .xlsx file. Each sheet has a header row with a filter. `afterBatch` is
 * awaited between batches of rows; only SheetJS's final `write` cannot be divided.
 */
export async function encodeWorkbook(
  sheets: readonly Sheet[],
  afterBatch?: () => Promise<void>,
): Promise<Uint8Array> {
  // Loaded on first use, so that evaluating SheetJS does not delay start-up.
  const { utils, write } = await import('xlsx/dist/xlsx.mini.min');
  const workbook = utils.book_new();
  for (const { name, columns, rows } of sheets) {
    const headerCells = columns.map(({ header }) => createCell(header));
    const worksheet = utils.aoa_to_sheet([headerCells], sheetOptions);
    for (const [batchIndex, batch] of splitIntoBatches(rows, rowsPerBatch).entries()) {
      const cells = batch.map((row) => row.map(createCell));
      utils.sheet_add_aoa(worksheet, cells, { origin: 1 + batchIndex * rowsPerBatch });
      await afterBatch?.();
    }
    const lastCell = { r: rows.length, c: columns.length - 1 };
    worksheet['!autofilter'] = { ref: utils.encode_range({ r: 0, c: 0 }, lastCell) };
    worksheet['!cols'] = columns.map(({ width }) => ({ wch: width }));
    utils.book_append_sheet(workbook, worksheet, createSheetName(name, workbook.SheetNames));
  }
  // Without `bookSST`, text is stored as formula results, which Apple's viewers show as blank.
  // The type `buffer` is a Uint8Array where Buffer is absent; `array` goes through a binary string.
  // `compression` is off, because it would double the time for which this call blocks.
  return write(workbook, { type: 'buffer', bookType: 'xlsx', bookSST: true });
}
