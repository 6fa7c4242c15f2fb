import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import type { DatePickerProps } from '../device';

/** Uses local noon, because a daylight saving transition can skip midnight. */
function parseCalendarDate(calendarDate: string): Date {
  return dayjs(`${calendarDate}T12:00`).toDate();
}

function formatCalendarDate(date: Date): string {
  return dayjs(date).format('YYYY-MM-DD');
}

function InlineDatePicker({
  value,
  colorScheme,
  accentColor,
  onSelect,
}: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      value={parseCalendarDate(value)}
      themeVariant={colorScheme}
      accentColor={accentColor}
      onValueChange={(_event, date) => onSelect(formatCalendarDate(date))}
    />
  );
}

/** The library's Android component reopens its dialog whenever a callback prop changes. */
function DialogDatePicker({ value, onSelect, onDismiss }: DatePickerProps): null {
  const selectDate = useEffectEvent(onSelect);
  const dismissDialog = useEffectEvent(onDismiss);
  const getInitialDate = useEffectEvent(() => parseCalendarDate(value));

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: getInitialDate(),
      onValueChange: (_event, date) => selectDate(formatCalendarDate(date)),
      onDismiss: () => dismissDialog(),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}

export function DatePicker(props: DatePickerProps): ReactElement {
  return Platform.OS === 'android' ? (
    <DialogDatePicker {...props} />
  ) : (
    <InlineDatePicker {...props} />
  );
}
