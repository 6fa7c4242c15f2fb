// TEMPORARY: the owner replaces this file and keeps its exported API.
import type { CalendarDate } from '../domain/calendar-date';

export interface DatePickerRequest {
  title: string;
  value: CalendarDate | null;
  /** `due` offers future dates and "No due date"; `audit` offers today and yesterday. */
  purpose: 'due' | 'audit';
}

/** Resolves with null for "No due date", and with undefined when dismissed. */
export function useDatePicker(): (
  request: DatePickerRequest,
) => Promise<CalendarDate | null | undefined> {
  return async () => undefined;
}
