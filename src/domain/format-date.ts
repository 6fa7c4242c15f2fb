import { countDaysBetween, toLocalDate, type CalendarDate, type Timestamp } from './calendar-date';
import { formatCount } from './text';

const dateStyles = {
  dayMonth: { day: 'numeric', month: 'short' },
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  long: { day: 'numeric', month: 'long', year: 'numeric' },
  weekday: { weekday: 'long' },
  month: { month: 'short' },
  monthYear: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof dateStyles;

// Constructing an Intl.DateTimeFormat is too slow to repeat for each list row.
const formattersByStyle = new Map<DateStyle, Intl.DateTimeFormat>();

/** Formats `date` in the device's locale. */
export function formatDate(date: CalendarDate, style: DateStyle = 'medium'): string {
  const formatter =
    formattersByStyle.get(style) ??
    new Intl.DateTimeFormat(undefined, { ...dateStyles[style], timeZone: 'UTC' });
  formattersByStyle.set(style, formatter);
  return formatter.format(new Date(`${date}T12:00:00Z`));
}

/** Omits the year if it is the year of `currentDate`. */
export function formatShortDate(date: CalendarDate, currentDate: CalendarDate): string {
  return formatDate(date, date.slice(0, 4) === currentDate.slice(0, 4) ? 'dayMonth' : 'medium');
}

const relativeDayNames: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** Returns "Yesterday", "Today", "Tomorrow" or the short date. */
export function formatRelativeDate(date: CalendarDate, currentDate: CalendarDate): string {
  return (
    relativeDayNames[countDaysBetween(currentDate, date)] ?? formatShortDate(date, currentDate)
  );
}

/** Returns, for example, "3 days overdue", "Due today", "Due Thursday" or "Due 5 Feb". */
export function formatDueDate(dueDate: CalendarDate, currentDate: CalendarDate): string {
  const remainingDays = countDaysBetween(currentDate, dueDate);
  if (remainingDays < 0) return `${formatCount(-remainingDays, 'day')} overdue`;
  if (remainingDays === 0) return 'Due today';
  if (remainingDays === 1) return 'Due tomorrow';
  if (remainingDays < 7) return `Due ${formatDate(dueDate, 'weekday')}`;
  return `Due ${formatShortDate(dueDate, currentDate)}`;
}

function formatTime(timestamp: Timestamp): string {
  return new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' }).format(
    new Date(timestamp),
  );
}

/** Returns, for example, "6 Jan 2027, 15:20". */
export function formatDateTime(timestamp: Timestamp): string {
  return `${formatDate(toLocalDate(timestamp))}, ${formatTime(timestamp)}`;
}

/** Returns, for example, "Today, 9:12" or "6 Jan, 15:20". */
export function formatRelativeDateTime(timestamp: Timestamp, currentDate: CalendarDate): string {
  return `${formatRelativeDate(toLocalDate(timestamp), currentDate)}, ${formatTime(timestamp)}`;
}
