import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './icon';
import type { IconName } from './icons';
import { Row } from './stack';
import { Text } from './text';
import { useTheme } from './theme';
import { radii, spacing, type Tone } from './tokens';

export interface ChipProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
}

/** A tinted, non-interactive status. Place it in a `Row` so that it does not stretch. */
export function Chip({ label, icon, tone = 'neutral' }: ChipProps): ReactElement {
  const backgroundColor = useTheme().tones[tone].fill;
  return (
    <Row gap="xs" style={[styles.chip, { backgroundColor }]}>
      {icon && <Icon name={icon} size={15} color={tone} />}
      <Text variant="captionStrong" color={tone}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
});
