import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from './theme';
import { radii } from './tokens';

interface ProgressBarProps {
  /** Accessible name. */
  label: string;
  /** From 0 to `max`. */
  value: number;
  /** Defaults to 1. */
  max?: number;
  /** Draws one segment per unit of `max`, unless `max` exceeds maxSegmentCount. */
  isSegmented?: boolean;
}

const maxSegmentCount = 20;

export function ProgressBar({
  label,
  value,
  max = 1,
  isSegmented = false,
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percent = max > 0 ? Math.round(Math.min(Math.max(value / max, 0), 1) * 100) : 0;
  const hasSegments = isSegmented && max >= 1 && max <= maxSegmentCount;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.bar}
    >
      {hasSegments ? (
        Array.from({ length: max }, (_, index) => (
          <View key={index} style={[styles.track, index < value && styles.fill]} />
        ))
      ) : (
        <View style={styles.track}>
          <View style={[styles.fill, { width: `${percent}%` }]} />
        </View>
      )}
    </View>
  );
}

const barHeight = 6;

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { flexDirection: 'row', gap: 3 },
  track: { flex: 1, height: barHeight, borderRadius: radii.pill, backgroundColor: colors.divider },
  fill: { height: barHeight, borderRadius: radii.pill, backgroundColor: colors.accent },
}));
