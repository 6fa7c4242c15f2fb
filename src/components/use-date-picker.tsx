import { useCallback, useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { addDays, type CalendarDate } from '../domain/calendar-date';
import { formatShortDate } from '../domain/format-date';
import { useCurrentDate } from '../hooks/use-current-date';
import { usePlatform } from '../hooks/use-service-context';
import { Button } from '../ui/button';
import { ChoiceGroup, ChoiceTile } from '../ui/choice-tile';
import { useOverlay } from '../ui/overlay';
import { Sheet } from '../ui/sheet';
import { useTheme } from '../ui/theme';

export interface DatePickerRequest {
  title: string;
  value: CalendarDate | null;
  /** `due` offers future dates and "No due date"; `audit` offers today and yesterday. */
  purpose: 'due' | 'audit';
}

const presetsByPurpose = {
  due: [
    { label: 'Today', dayOffset: 0 },
    { label: 'Tomorrow', dayOffset: 1 },
    { label: 'In 3 days', dayOffset: 3 },
    { label: 'In 1 week', dayOffset: 7 },
    { label: 'In 2 weeks', dayOffset: 14 },
    { label: 'In 30 days', dayOffset: 30 },
  ],
  audit: [
    { label: 'Today', dayOffset: 0 },
    { label: 'Yesterday', dayOffset: -1 },
  ],
};

/** At fontScale 1. The width scales with the text, so that large text gives fewer columns. */
const presetWidth = 104;
const presetHeight = 72;

interface DateSheetProps extends DatePickerRequest {
  onClose: (date?: CalendarDate | null) => void;
}

function DateSheet({ title, value, purpose, onClose }: DateSheetProps): ReactElement {
  const { DatePicker } = usePlatform();
  const { scheme, colors } = useTheme();
  const currentDate = useCurrentDate();
  const { fontScale } = useWindowDimensions();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  return (
    <Sheet title={title} onClose={() => onClose()}>
      <ChoiceGroup label={title}>
        {presetsByPurpose[purpose].map(({ label, dayOffset }) => {
          const date = addDays(currentDate, dayOffset);
          return (
            <ChoiceTile
              key={label}
              label={label}
              description={formatShortDate(date, currentDate)}
              isSelected={date === value}
              onPress={() => onClose(date)}
              style={{ flexBasis: presetWidth * fontScale, minHeight: presetHeight }}
            />
          );
        })}
      </ChoiceGroup>
      {isCalendarOpen ? (
        <DatePicker
          value={value ?? currentDate}
          colorScheme={scheme}
          accentColor={colors.accent}
          onSelect={onClose}
          onDismiss={() => setIsCalendarOpen(false)}
        />
      ) : (
        <Button
          label="Choose another date"
          variant="tonal"
          icon="calendar"
          onPress={() => setIsCalendarOpen(true)}
        />
      )}
      {purpose === 'due' && (
        <Button label="No due date" variant="plain" onPress={() => onClose(null)} />
      )}
    </Sheet>
  );
}

/** Resolves with null for "No due date", and with undefined when dismissed. */
export function useDatePicker(): (
  request: DatePickerRequest,
) => Promise<CalendarDate | null | undefined> {
  const { showOverlay } = useOverlay();
  return useCallback(
    (request) =>
      showOverlay<CalendarDate | null>((close) => <DateSheet {...request} onClose={close} />),
    [showOverlay],
  );
}
