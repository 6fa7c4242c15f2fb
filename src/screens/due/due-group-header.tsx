import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { dueGroupLabels, type DueGroup } from '../../domain/due-groups';
import { Chip } from '../../ui/chip';
import { Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';

interface DueGroupHeaderProps {
  group: DueGroup;
  /** Undefined while loading. */
  count: number | undefined;
  isFirst: boolean;
}

export function DueGroupHeader({ group, count, isFirst }: DueGroupHeaderProps): ReactElement {
  const label = dueGroupLabels[group];
  const isOverdue = group === 'overdue';
  return (
    <Row
      accessible
      role="heading"
      aria-label={count === undefined ? label : `${label}, ${count}`}
      style={[styles.header, !isFirst && styles.belowGroup]}
    >
      <Text variant="heading" color={isOverdue ? 'danger' : 'primary'}>
        {label}
      </Text>
      {count !== undefined && (
        <Chip label={String(count)} tone={isOverdue ? 'danger' : 'neutral'} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  belowGroup: { paddingTop: spacing.xl },
});
