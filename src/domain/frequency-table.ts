import { groupRecords } from './record-list';

/** How many findings have `value`. */
export interface Frequency<Value> {
  value: Value;
  count: number;
}

export function sumCounts(frequencies: readonly { count: number }[]): number {
  return frequencies.reduce((total, { count }) => total + count, 0);
}

/** Adds up the counts of `rows` for each value of `getValue`, the most frequent first. */
export function sumCountsByValue<Row extends { count: number }, Value>(
  rows: readonly Row[],
  getValue: (row: Row) => Value,
): Frequency<Value>[] {
  return [...groupRecords(rows, getValue)]
    .map(([value, group]) => ({ value, count: sumCounts(group) }))
    .sort((first, second) => second.count - first.count);
}

/** Returns null for no values, and the mean of the two middle values for an even count. */
export function getMedian(frequencies: readonly Frequency<number>[]): number | null {
  const values = [...frequencies]
    .sort((first, second) => first.value - second.value)
    .flatMap(({ value, count }) => Array<number>(count).fill(value));
  const lowerValue = values[Math.floor((values.length - 1) / 2)];
  const upperValue = values[Math.floor(values.length / 2)];
  if (lowerValue === undefined || upperValue === undefined) return null;
  return (lowerValue + upperValue) / 2;
}

/** Returns a whole number that is 0 only for none and 100 only for all. Null if `total` is 0. */
export function getPercentage(count: number, total: number): number | null {
  if (total === 0) return null;
  const percentage = Math.round((100 * count) / total);
  return count === 0 || count === total ? percentage : Math.min(Math.max(percentage, 1), 99);
}
