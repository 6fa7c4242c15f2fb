import { Workbook } from 'exceljs';

/** Parses with exceljs, which shares no code with the writer. */
export async function readWorkbook(bytes: Uint8Array) {
  const workbook = await new Workbook().xlsx.load(new Uint8Array(bytes).buffer);
  return workbook.worksheets.map((worksheet) => ({
    name: worksheet.name,
    worksheet,
    /** Includes the header row. A blank cell is null, and a date is a Date at midnight UTC. */
    rows: Array.from({ length: worksheet.rowCount }, (_, rowIndex) =>
      Array.from(
        { length: worksheet.columnCount },
        (_, columnIndex) => worksheet.getCell(rowIndex + 1, columnIndex + 1).value,
      ),
    ),
  }));
}
