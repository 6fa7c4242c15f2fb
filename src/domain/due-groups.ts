import { addDays, type CalendarDate } from './calendar-date';
import type { FindingFilter } from './finding-filter';

export type DueGroup = 'overdue' | 'today' | 'thisWeek' | 'later' | 'undated';

export const dueGroupLabels: Record<DueGroup, string> = {
  overdue: 'Overdue',
  today: 'Today',
  thisWeek: 'This week',
  later: 'Later',
  undated: 'No due date',
};

/** "This week" is the six days after `currentDate`, whose due labels name a weekday. */
const thisWeekDayCount = 6;

export function getDueGroup(dueDate: CalendarDate | null, currentDate: CalendarDate): DueGroup {
  if (dueDate === null) return 'undated';
  if (dueDate < currentDate) return 'overdue';
  if (dueDate === currentDate) return 'today';
  return dueDate <= addDays(currentDate, thisWeekDayCount) ? 'thisWeek' : 'later';
}

export function createOverdueFilter(currentDate: CalendarDate): FindingFilter {
  return { state: 'open', dueRange: { lastDate: addDays(currentDate, -1) } };
}
