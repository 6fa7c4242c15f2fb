import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

/** `YYYY-MM-DD` without a time zone. Two values compare correctly as strings. */
export type CalendarDate = string;

/** An ISO 8601 instant in UTC with milliseconds. Two values compare correctly as strings. */
export type Timestamp = string;

const calendarDateFormat = 'YYYY-MM-DD';

export function toTimestamp(epochMs: number): Timestamp {
  return new Date(epochMs).toISOString();
}

/** Returns the date of `instant` in the device's time zone. */
export function toLocalDate(instant: number | Timestamp): CalendarDate {
  return dayjs(instant).format(calendarDateFormat);
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return dayjs.utc(date).add(dayCount, 'day').format(calendarDateFormat);
}

/** Returns a negative number if `endDate` is before `startDate`. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return dayjs.utc(endDate).diff(dayjs.utc(startDate), 'day');
}

/** Returns the instant of `hour`:00 on `date` in the device's time zone. */
export function toLocalEpochMs(date: CalendarDate, hour = 0): number {
  return dayjs(date).hour(hour).valueOf();
}

/** Returns the first day of the month that is `monthOffset` months after the month of `date`. */
export function getMonthStart(date: CalendarDate, monthOffset: number): CalendarDate {
  return dayjs.utc(date).startOf('month').add(monthOffset, 'month').format(calendarDateFormat);
}
