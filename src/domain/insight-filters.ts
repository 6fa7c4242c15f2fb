import { addDays, getMonthStart, type CalendarDate } from './calendar-date';
import { createOverdueFilter } from './due-groups';
import type { DateRange, FindingFilter, LocationFilter } from './finding-filter';

export interface InsightPeriod {
  label: string;
  /** Calendar months, including the current one. Null means all time. */
  monthCount: number | null;
}

export const defaultInsightPeriod: InsightPeriod = { label: 'Last 6 months', monthCount: 6 };

export const insightPeriods: readonly InsightPeriod[] = [
  { label: 'This month', monthCount: 1 },
  { label: 'Last 3 months', monthCount: 3 },
  defaultInsightPeriod,
  { label: 'Last 12 months', monthCount: 12 },
  { label: 'All time', monthCount: null },
];

export interface InsightScope {
  period: InsightPeriod;
  location: LocationFilter;
  currentDate: CalendarDate;
}

export type InsightFilters = Record<
  'open' | 'overdue' | 'raised' | 'closed' | 'closedOnTime' | 'all',
  FindingFilter
>;

const maxChartMonthCount = 24;

/** Returns the findings behind each figure. `all` is their union. */
export function createInsightFilters(scope: InsightScope): InsightFilters {
  const { period, location, currentDate } = scope;
  const firstDate =
    period.monthCount === null ? undefined : getMonthStart(currentDate, 1 - period.monthCount);
  return {
    open: { ...location, state: 'open' },
    overdue: { ...location, ...createOverdueFilter(currentDate) },
    raised: { ...location, raisedRange: { firstDate } },
    closed: { ...location, closedRange: { firstDate } },
    closedOnTime: { ...location, closedRange: { firstDate }, state: 'closedOnTime' },
    all: { ...location, activeSinceDate: firstDate },
  };
}

/** Returns the first day of each month that the chart can show, the oldest first. */
export function getChartMonths({ period, currentDate }: InsightScope): CalendarDate[] {
  const monthCount = period.monthCount ?? maxChartMonthCount;
  return Array.from({ length: monthCount }, (_, index) =>
    getMonthStart(currentDate, index + 1 - monthCount),
  );
}

export function createMonthFilters(
  location: LocationFilter,
  monthStartDate: CalendarDate,
): Record<'raised' | 'closed', FindingFilter> {
  const range: DateRange = {
    firstDate: monthStartDate,
    lastDate: addDays(getMonthStart(monthStartDate, 1), -1),
  };
  return {
    raised: { ...location, raisedRange: range },
    closed: { ...location, closedRange: range },
  };
}
