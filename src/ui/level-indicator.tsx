import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from './theme';
import type { Theme } from './tokens';

interface LevelIndicatorProps {
  /** From 1 (lowest) to `levelCount` (highest). */
  level: number;
  /** From 2 to 6. */
  levelCount: number;
}

const minBarHeight = 6;
const maxBarHeight = 15;

export function getLevelColor(theme: Theme, level: number, levelCount: number): string {
  if (level >= levelCount) return theme.severity.highest;
  return level <= 1 ? theme.severity.lowest : theme.severity.middle;
}

/** Ascending bars. Decorative: show the name of the level beside it. */
export function LevelIndicator({ level, levelCount }: LevelIndicatorProps): ReactElement {
  const theme = useTheme();
  const color = getLevelColor(theme, level, levelCount);
  const heightStep = (maxBarHeight - minBarHeight) / Math.max(levelCount - 1, 1);
  return (
    <View aria-hidden style={styles.bars}>
      {Array.from({ length: levelCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            { height: minBarHeight + index * heightStep },
            index < level
              ? { backgroundColor: color }
              : { backgroundColor: theme.colors.controlBorder, opacity: 0.3 },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 1.5 },
  bar: { width: 4, borderRadius: 1 },
});
