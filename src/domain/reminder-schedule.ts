import { addDays, toLocalDate, toLocalEpochMs, type CalendarDate } from './calendar-date';
import { formatDueDate } from './format-date';
import { formatFindingCount, truncateLine, type FindingLabels } from './text';

/** The findings whose reminders fall on one date. */
export interface ReminderDate {
  date: CalendarDate;
  findingCount: number;
  /** The earliest due date of these findings. */
  dueDate: CalendarDate;
  /** The description of a finding with that due date. */
  description: string;
  /** How many of these findings are due on `date` itself. */
  dueTodayCount: number;
}

/** iOS keeps at most 64 pending notifications. */
export const maxReminderDateCount = 60;

const reminderHour = 9;
const maxDescriptionLength = 100;

export function getReminderEpochMs(date: CalendarDate): number {
  return toLocalEpochMs(date, reminderHour);
}

/** Returns the first date whose reminder time is after `epochMs`. */
export function getFirstReminderDate(epochMs: number): CalendarDate {
  const currentDate = toLocalDate(epochMs);
  return getReminderEpochMs(currentDate) > epochMs ? currentDate : addDays(currentDate, 1);
}

/** The text is relative to the date on which the notification fires. */
export function formatReminder(
  { date, findingCount, dueDate, dueTodayCount, description }: ReminderDate,
  labels: FindingLabels,
): { title: string; body: string } {
  const dueText = dueTodayCount === findingCount ? 'today' : 'soon';
  const otherFindings = findingCount > 1 ? ` (and ${findingCount - 1} more)` : '';
  return {
    title: `${formatFindingCount(findingCount, labels)} due ${dueText}`,
    body: `${formatDueDate(dueDate, date)}: ${truncateLine(description, maxDescriptionLength)}${otherFindings}`,
  };
}
