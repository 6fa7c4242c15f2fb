import type { ReactElement } from 'react';

import type { DatePickerProps } from '../../src/platform/device';

export function DateInput({
  value,
  colorScheme,
  accentColor,
  onSelect,
}: DatePickerProps): ReactElement {
  return (
    <input
      type="date"
      aria-label="Date"
      defaultValue={value}
      onChange={({ target }) => {
        // The value is empty or has a year below 1000 while the user is still typing.
        if (target.value >= '1000') onSelect(target.value);
      }}
      style={{
        colorScheme,
        height: 56,
        padding: '0 16px',
        border: `2px solid ${accentColor}`,
        borderRadius: 12,
        background: 'transparent',
        font: '17px system-ui',
      }}
    />
  );
}
