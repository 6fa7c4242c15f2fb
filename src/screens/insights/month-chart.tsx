import { scaleLinear } from 'd3-scale';
import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { formatDate } from '../../domain/format-date';
import { useSettings } from '../../hooks/use-settings';
import type { MonthCounts } from '../../storage/insights';
import { Card } from '../../ui/card';
import { Row, Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { sizes, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

const minBarHeight = 2;
const maxBarHeight = 116;
const maxLabeledMonthCount = 12;

function LegendEntry({ label, color }: { label: string; color: string }): ReactElement {
  return (
    <Row gap="xs">
      <View style={[styles.swatch, { backgroundColor: color }]} />
      <Text variant="caption" color="secondary">
        {label}
      </Text>
    </Row>
  );
}

function Bar(props: { count: number; height: number; color: string }): ReactElement {
  const { count, height, color } = props;
  const { colors } = useTheme();
  return (
    <Stack gap="none" align="center">
      <Text variant="caption" color="secondary" maxFontSizeMultiplier={1.2}>
        {count}
      </Text>
      <View style={[styles.bar, { height, backgroundColor: count > 0 ? color : colors.divider }]} />
    </Stack>
  );
}

interface MonthChartProps {
  months: readonly MonthCounts[];
  onSelectMonth: (month: MonthCounts) => void;
}

/** One bar is too narrow for a gloved finger, so each month is one target. */
export function MonthChart({ months, onSelectMonth }: MonthChartProps): ReactElement {
  const { chart } = useTheme();
  const { settings } = useSettings();
  const scrollRef = useRef<ScrollView>(null);
  const counts = months.flatMap(({ raisedCount, closedCount }) => [raisedCount, closedCount]);
  const getBarHeight = scaleLinear([0, Math.max(1, ...counts)], [minBarHeight, maxBarHeight]);
  // Beyond a year, month names repeat.
  const showsYear = months.length > maxLabeledMonthCount;

  return (
    <Card gap="sm">
      <Row wrap justify="space-between">
        <Text variant="heading" isHeading>
          {settings.findingLabelPlural} by month
        </Text>
        <Row wrap>
          <LegendEntry label="Raised" color={chart.primary} />
          <LegendEntry label="Closed" color={chart.secondary} />
        </Row>
      </Row>
      <ScrollView
        ref={scrollRef}
        horizontal
        alwaysBounceHorizontal={false}
        onContentSizeChange={() => scrollRef.current?.scrollToEnd({ animated: false })}
        style={styles.plot}
        contentContainerStyle={styles.columns}
      >
        {months.map((month) => {
          const { monthStartDate, raisedCount, closedCount } = month;
          return (
            <Touchable
              key={monthStartDate}
              label={`${formatDate(monthStartDate, 'monthYear')}: ${raisedCount} raised, ${closedCount} closed`}
              onPress={() => onSelectMonth(month)}
              style={styles.column}
            >
              <Row align="flex-end" style={styles.barPair}>
                <Bar count={raisedCount} height={getBarHeight(raisedCount)} color={chart.primary} />
                <Bar
                  count={closedCount}
                  height={getBarHeight(closedCount)}
                  color={chart.secondary}
                />
              </Row>
              <Text variant="caption" color="secondary" align="center">
                {formatDate(monthStartDate, 'month')}
                {showsYear && `\n${monthStartDate.slice(0, 4)}`}
              </Text>
            </Touchable>
          );
        })}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 12, height: 12, borderRadius: 3 },
  plot: { marginHorizontal: -spacing.lg },
  columns: { flexGrow: 1 },
  column: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
  },
  barPair: { gap: 2 },
  bar: { width: 16, borderTopLeftRadius: 5, borderTopRightRadius: 5 },
});
