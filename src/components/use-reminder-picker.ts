import { maxReminderDays } from '../domain/limits';
import { formatCount } from '../domain/text';
import { useDialogs } from '../ui/use-dialogs';

export function formatReminderDays(daysBefore: number | null): string {
  if (daysBefore === null) return 'No reminder';
  return daysBefore === 0 ? 'On the due date' : `${formatCount(daysBefore, 'day')} before`;
}

const options = [null, ...Array.from({ length: maxReminderDays + 1 }, (_, days) => days)].map(
  (value) => ({ value, label: formatReminderDays(value) }),
);

/** Resolves with null for "No reminder", and with undefined when dismissed. */
export function useReminderPicker(): (
  title: string,
  selectedValue: number | null,
) => Promise<number | null | undefined> {
  const { chooseOption } = useDialogs();
  return (title, selectedValue) => chooseOption({ title, options, selectedValue });
}
