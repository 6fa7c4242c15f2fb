import { scaleLinear } from 'd3-scale';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { formatFindingCount } from '../../domain/text';
import { useSettings } from '../../hooks/use-settings';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { createThemedStyles } from '../../ui/theme';
import { radii, sizes, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

export interface BreakdownBar {
  label: string;
  /** Replaces the visible `label`. */
  content?: ReactNode;
  count: number;
  color?: string;
  onPress: () => void;
}

const initialBarCount = 6;
const additionalBarCount = 20;

/** A horizontal bar chart. Each bar shows its label and count as text. */
export function BreakdownCard({
  title,
  bars,
}: {
  title: string;
  bars: readonly BreakdownBar[];
}): ReactElement | null {
  const styles = useStyles();
  const { settings } = useSettings();
  const [visibleCount, setVisibleCount] = useState(initialBarCount);
  if (bars.length === 0) return null;
  const visibleBars = bars.slice(0, visibleCount);
  const getWidthPercentage = scaleLinear(
    [0, Math.max(...visibleBars.map(({ count }) => count))],
    [0, 100],
  );
  return (
    <Card gap="xs" style={styles.card}>
      <Text variant="heading" isHeading>
        {title}
      </Text>
      {visibleBars.map(({ label, content, count, color, onPress }, index) => (
        <Touchable
          key={index}
          label={`${label}: ${formatFindingCount(count, settings)}`}
          onPress={onPress}
          style={styles.row}
        >
          <Row justify="space-between" gap="md">
            {content ?? <Text variant="bodySmall">{label}</Text>}
            <Text variant="label" style={styles.count}>
              {count}
            </Text>
          </Row>
          <View
            style={[
              styles.bar,
              { width: `${getWidthPercentage(count)}%` },
              color !== undefined && { backgroundColor: color },
            ]}
          />
        </Touchable>
      ))}
      {bars.length > visibleCount && (
        <Button
          variant="plain"
          size="compact"
          label="Show more"
          accessibilityLabel={`Show more: ${title}`}
          onPress={() => setVisibleCount(visibleCount + additionalBarCount)}
        />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ chart }) => ({
  card: { paddingBottom: spacing.md },
  row: { justifyContent: 'center', gap: spacing.xs, minHeight: sizes.touchTarget },
  count: { flexShrink: 0 },
  bar: { height: 8, minWidth: 8, borderRadius: radii.pill, backgroundColor: chart.primary },
}));
