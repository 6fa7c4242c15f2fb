import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconTile } from '../ui/icon-tile';
import type { IconName } from '../ui/icons';
import { Row, Stack } from '../ui/stack';
import { Text } from '../ui/text';
import { spacing, type Tone } from '../ui/tokens';

export interface TimelineItemProps {
  icon: IconName;
  tone: Tone;
  title: string;
  caption: string;
  children?: ReactNode;
}

/** One event, as a row of a `Group`. */
export function TimelineItem({
  icon,
  tone,
  title,
  caption,
  children,
}: TimelineItemProps): ReactElement {
  return (
    <Row gap="md" align="flex-start" style={styles.item}>
      <IconTile icon={icon} tone={tone} />
      <Stack gap="sm" flex={1}>
        <Stack gap="none" accessible>
          <Text variant="heading">{title}</Text>
          <Text variant="caption" color="secondary">
            {caption}
          </Text>
        </Stack>
        {children}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
