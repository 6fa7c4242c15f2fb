import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { useDatePicker } from '../../components/use-date-picker';
import { formatReminderDays, useReminderPicker } from '../../components/use-reminder-picker';
import type { CalendarDate } from '../../domain/calendar-date';
import { formatRelativeDate, formatShortDate } from '../../domain/format-date';
import { useCurrentDate } from '../../hooks/use-current-date';
import { ListRow } from '../../ui/list-row';
import type { FindingFieldProps } from './finding-field-props';

/** Returns, for example, "Tomorrow, 11 Jan" or "17 Jan". */
function formatDayAndDate(date: CalendarDate, currentDate: CalendarDate): string {
  const shortDate = formatShortDate(date, currentDate);
  const relativeDate = formatRelativeDate(date, currentDate);
  return relativeDate === shortDate ? shortDate : `${relativeDate}, ${shortDate}`;
}

export function DueDateRow({ form }: FindingFieldProps): ReactElement {
  const pickDate = useDatePicker();
  const currentDate = useCurrentDate();
  const [dueDate, isDueDateManual] = useWatch({
    control: form.control,
    name: ['dueDate', 'isDueDateManual'],
  });
  const emptyLabel = isDueDateManual ? 'None' : 'Follows severity';

  async function chooseDate(): Promise<void> {
    const date = await pickDate({ title: 'Due date', value: dueDate, purpose: 'due' });
    if (date === undefined) return;
    form.setValue('dueDate', date);
    form.setValue('isDueDateManual', true);
  }

  return (
    <ListRow
      title="Due date"
      value={dueDate ? formatDayAndDate(dueDate, currentDate) : emptyLabel}
      valueColor={dueDate ? 'primary' : 'secondary'}
      onPress={() => void chooseDate()}
    />
  );
}

export function ReminderRow({ form }: FindingFieldProps): ReactElement {
  const pickReminder = useReminderPicker();
  const [daysBefore, dueDate, isDueDateManual] = useWatch({
    control: form.control,
    name: ['reminderDaysBefore', 'dueDate', 'isDueDateManual'],
  });
  const hasNoDueDate = dueDate === null && isDueDateManual;

  async function chooseReminder(): Promise<void> {
    const days = await pickReminder('Reminder', daysBefore);
    if (days !== undefined) form.setValue('reminderDaysBefore', days);
  }

  return (
    <ListRow
      title="Reminder"
      value={hasNoDueDate ? 'Needs a due date' : formatReminderDays(daysBefore)}
      valueColor={hasNoDueDate || daysBefore === null ? 'secondary' : 'primary'}
      isDisabled={hasNoDueDate}
      onPress={() => void chooseReminder()}
    />
  );
}
