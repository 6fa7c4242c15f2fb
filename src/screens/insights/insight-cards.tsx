import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { SeverityLabel } from '../../components/severity-label';
import type { FindingFilter } from '../../domain/finding-filter';
import { formatDate } from '../../domain/format-date';
import { getHazardCodeTitle } from '../../domain/hazard-codes';
import { createInsightFilters, createMonthFilters } from '../../domain/insight-filters';
import { formatFindingCount, joinDetails } from '../../domain/text';
import { useSettings } from '../../hooks/use-settings';
import type { Insights, MonthCounts } from '../../storage/insights';
import { Card } from '../../ui/card';
import { getLevelColor } from '../../ui/level-indicator';
import { Stat, StatRow } from '../../ui/stat';
import { useTheme } from '../../ui/theme';
import { useDialogs } from '../../ui/use-dialogs';
import { BreakdownCard } from './breakdown-card';
import { MonthChart } from './month-chart';

const missingValue = '–';

interface InsightCardsProps {
  insights: Insights;
  /** Null for all locations. */
  locationName: string | null;
}

export function InsightCards({ insights, locationName }: InsightCardsProps): ReactElement {
  const { scope, overdueCount, closedOnTimePercentage, medianDaysToClose } = insights;
  const navigation = useNavigation();
  const theme = useTheme();
  const { settings } = useSettings();
  const { chooseOption } = useDialogs();
  const filters = createInsightFilters(scope);
  const periodLabel = scope.period.label;

  function openList(title: string, filter: FindingFilter, detail?: string): void {
    const subtitle = joinDetails([detail, locationName]);
    navigation.navigate('FindingList', { title, subtitle, filter });
  }

  function openRaisedList(title: string, filter: FindingFilter): void {
    openList(title, { ...filters.raised, ...filter }, periodLabel);
  }

  async function openMonth({
    monthStartDate,
    raisedCount,
    closedCount,
  }: MonthCounts): Promise<void> {
    const monthName = formatDate(monthStartDate, 'monthYear');
    const series = await chooseOption<'raised' | 'closed'>({
      title: monthName,
      options: [
        {
          value: 'raised',
          icon: 'flag',
          label: `${formatFindingCount(raisedCount, settings)} raised`,
        },
        {
          value: 'closed',
          icon: 'circle-check',
          label: `${formatFindingCount(closedCount, settings)} closed`,
        },
      ],
    });
    if (!series) return;
    const title = `${series === 'raised' ? 'Raised' : 'Closed'} in ${monthName}`;
    openList(title, createMonthFilters(scope.location, monthStartDate)[series]);
  }

  function openClosedOnTime(): void {
    const detail = joinDetails([`${insights.closedCount} closed in total`, periodLabel]);
    openList('Closed on time', filters.closedOnTime, detail);
  }

  return (
    <>
      <Card>
        <StatRow>
          <Stat
            label="Open"
            value={insights.openCount}
            onPress={() => openList('Open', filters.open)}
          />
          <Stat
            label="Overdue"
            value={overdueCount}
            color={overdueCount > 0 ? 'danger' : undefined}
            onPress={() => openList('Overdue', filters.overdue)}
          />
          <Stat
            label="On time"
            value={closedOnTimePercentage === null ? missingValue : `${closedOnTimePercentage}%`}
            onPress={openClosedOnTime}
          />
          <Stat
            label="To close"
            value={
              medianDaysToClose === null ? missingValue : `${medianDaysToClose.toLocaleString()} d`
            }
            onPress={() => openList('Closed', filters.closed, periodLabel)}
          />
        </StatRow>
      </Card>
      <MonthChart months={insights.months} onSelectMonth={(month) => void openMonth(month)} />
      <BreakdownCard
        title="Most frequent hazards"
        bars={insights.hazardCodes.map(({ value: hazardCode, count }) => {
          const label = [hazardCode, getHazardCodeTitle(hazardCode)].filter(Boolean).join(' ');
          return { label, count, onPress: () => openRaisedList(label, { hazardCode }) };
        })}
      />
      <BreakdownCard
        title="By severity"
        bars={insights.severities.map(({ value: level, count }) => ({
          label: level.name,
          content: <SeverityLabel level={level} variant="bodySmall" />,
          count,
          color: getLevelColor(theme, level.index + 1, level.count),
          onPress: () => openRaisedList(level.name, { severityName: level.name }),
        }))}
      />
      {locationName === null && (
        <BreakdownCard
          title="By location"
          bars={insights.locations.map(({ value: { name, filter }, count }) => ({
            label: filter.senderLocationName === undefined ? name : `${name} (received)`,
            count,
            onPress: () => openRaisedList(name, filter),
          }))}
        />
      )}
    </>
  );
}
