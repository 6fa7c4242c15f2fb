import type { ReactElement } from 'react';

import type { CalendarDate } from '../domain/calendar-date';
import { formatDueDate } from '../domain/format-date';
import { useCurrentDate } from '../hooks/use-current-date';
import { Icon } from '../ui/icon';
import { Row } from '../ui/stack';
import { Text } from '../ui/text';

/** The due date of something that is still open. It is red, with an icon, once overdue. */
export function DueLabel({ dueDate }: { dueDate: CalendarDate }): ReactElement {
  const currentDate = useCurrentDate();
  const label = formatDueDate(dueDate, currentDate);
  if (dueDate >= currentDate) {
    return (
      <Text variant="caption" color="secondary">
        {label}
      </Text>
    );
  }
  return (
    <Row gap="xs" style={{ flexShrink: 1 }}>
      <Icon name="circle-alert" size={15} color="danger" />
      <Text variant="captionStrong" color="danger">
        {label}
      </Text>
    </Row>
  );
}
