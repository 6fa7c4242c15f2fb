import type { CalendarDate } from '../../domain/calendar-date';

/** Text, an integer, a calendar date, or null for a blank cell. */
export type Cell = string | number | { date: CalendarDate } | null;

interface SheetColumn {
  header: string;
  /** In characters. */
  width: number;
}

export interface Sheet {
  /** Any text. The writer makes it a valid, unique sheet name. */
  name: string;
  columns: readonly SheetColumn[];
  rows: readonly (readonly Cell[])[];
}

export interface RecordColumn<T> extends SheetColumn {
  getCell: (record: T) => Cell;
}

export function toDateCell(date: CalendarDate | null): Cell {
  return date === null ? null : { date };
}

/** Returns a sheet with one row for each element of `records`. */
export function createSheet<T>(
  name: string,
  columns: readonly RecordColumn<T>[],
  records: readonly T[],
): Sheet {
  const rows = records.map((record) => columns.map(({ getCell }) => getCell(record)));
  return { name, columns, rows };
}
