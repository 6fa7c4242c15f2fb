import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { Platform, Pressable, StyleSheet, Text, View } from 'react-native';

import { toLocalDate } from '../../domain/calendar-date';
import { formatDate } from '../../domain/format-date';
import type { DatePickerProps } from '../device';

/** Uses local noon, because a daylight saving transition can skip midnight. */
function parseCalendarDate(calendarDate: string): Date {
  return dayjs(`${calendarDate}T12:00`).toDate();
}

/**
 * `onSelect` waits for a confirmation, because `UIDatePicker` also reports a value change from its
 * month and year wheels, and reports none for a tap on the day that is already selected.
 */
function InlineDatePicker({
  value,
  colorScheme,
  accentColor,
  onSelect,
}: DatePickerProps): ReactElement {
  const [selectedDate, setSelectedDate] = useState(value);

  return (
    <View style={styles.container}>
      <DateTimePicker
        mode="date"
        display="inline"
        value={parseCalendarDate(selectedDate)}
        themeVariant={colorScheme}
        accentColor={accentColor}
        onValueChange={(_event, date) => setSelectedDate(toLocalDate(date.getTime()))}
        style={styles.calendar}
      />
      <Pressable
        role="button"
        onPress={() => onSelect(selectedDate)}
        style={({ pressed }) => [
          styles.button,
          { backgroundColor: accentColor },
          pressed && styles.pressed,
        ]}
      >
        <Text
          maxFontSizeMultiplier={2}
          style={[styles.label, { color: colorScheme === 'dark' ? 'black' : 'white' }]}
        >
          Use {formatDate(selectedDate, 'long')}
        </Text>
      </Pressable>
    </View>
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
      onValueChange: (_event, date) => selectDate(toLocalDate(date.getTime())),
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

const styles = StyleSheet.create({
  container: { gap: 8 },
  calendar: { alignSelf: 'center' },
  button: { minHeight: 56, justifyContent: 'center', padding: 8, borderRadius: 14 },
  pressed: { opacity: 0.65 },
  label: { fontSize: 17, fontWeight: '600', textAlign: 'center' },
});
