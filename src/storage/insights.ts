import type { CalendarDate } from '../domain/calendar-date';
import type { NamedLocation } from '../domain/finding-filter';
import { getMedian, getPercentage, sumCounts, type Frequency } from '../domain/frequency-table';
import { createInsightFilters, getChartMonths, type InsightScope } from '../domain/insight-filters';
import type { SeverityLevel } from '../domain/records/severity';
import { readClosedCounts } from './closed-counts';
import { readAuditFieldCounts, readFindingFieldCounts } from './finding-counts';
import { readFindingCount } from './finding-list';
import type { Storage } from './storage';

export interface MonthCounts {
  monthStartDate: CalendarDate;
  raisedCount: number;
  closedCount: number;
}

/** `docs/insights.md` defines each figure. */
export interface Insights {
  /** The scope that was read, which differs from the selected one while the next read runs. */
  scope: InsightScope;
  openCount: number;
  overdueCount: number;
  raisedCount: number;
  closedCount: number;
  closedOnTimeCount: number;
  closedOnTimePercentage: number | null;
  medianDaysToClose: number | null;
  months: MonthCounts[];
  severities: Frequency<SeverityLevel>[];
  locations: Frequency<NamedLocation>[];
  hazardCodes: Frequency<string>[];
}

/** The frequencies have `YYYY-MM` values. All time starts at the first month with a finding. */
function createMonthCounts(
  scope: InsightScope,
  raisedMonths: readonly Frequency<string>[],
  closedMonths: readonly Frequency<string>[],
): MonthCounts[] {
  const months = getChartMonths(scope).map((monthStartDate) => {
    const isInMonth = ({ value }: Frequency<string>): boolean => monthStartDate.startsWith(value);
    return {
      monthStartDate,
      raisedCount: sumCounts(raisedMonths.filter(isInMonth)),
      closedCount: sumCounts(closedMonths.filter(isInMonth)),
    };
  });
  if (scope.period.monthCount !== null) return months;
  // Without a match, findIndex returns -1, and the slice is the current month.
  return months.slice(months.findIndex((month) => month.raisedCount + month.closedCount > 0));
}

export async function readInsights(storage: Storage, scope: InsightScope): Promise<Insights> {
  const { open, overdue, raised, closed } = createInsightFilters(scope);
  const { raisedMonths, locations } = await readAuditFieldCounts(storage, raised);
  const { hazardCodes, severities } = await readFindingFieldCounts(storage, raised);
  const { closedMonths, daysToClose, closedOnTimeCount } = await readClosedCounts(storage, closed);
  const closedCount = sumCounts(closedMonths);
  return {
    scope,
    openCount: await readFindingCount(storage, open),
    overdueCount: await readFindingCount(storage, overdue),
    raisedCount: sumCounts(raisedMonths),
    closedCount,
    closedOnTimeCount,
    closedOnTimePercentage: getPercentage(closedOnTimeCount, closedCount),
    medianDaysToClose: getMedian(daysToClose),
    months: createMonthCounts(scope, raisedMonths, closedMonths),
    severities,
    locations,
    hazardCodes,
  };
}
