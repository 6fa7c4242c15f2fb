import { useState, type ReactElement } from 'react';

import { ExportFindingsButton } from '../../components/finding-list/export-findings-button';
import {
  allLocations,
  LocationFilterChip,
} from '../../components/finding-list/location-filter-chip';
import { QueryPlaceholder } from '../../components/query-placeholder';
import {
  createInsightFilters,
  defaultInsightPeriod,
  insightPeriods,
} from '../../domain/insight-filters';
import { toInlineLabel } from '../../domain/text';
import { useCurrentDate } from '../../hooks/use-current-date';
import { useInsights, useLocationCounts } from '../../hooks/use-finding-counts';
import { useSettings } from '../../hooks/use-settings';
import { EmptyState } from '../../ui/empty-state';
import { ChipRow, FilterChip } from '../../ui/filter-chip';
import { Screen } from '../../ui/screen';
import { useDialogs } from '../../ui/use-dialogs';
import { InsightCards } from './insight-cards';

export function InsightsScreen(): ReactElement {
  const currentDate = useCurrentDate();
  const pluralLabel = toInlineLabel(useSettings().settings.findingLabelPlural);
  const { chooseOption } = useDialogs();
  const [period, setPeriod] = useState(defaultInsightPeriod);
  const [location, setLocation] = useState(allLocations);
  const scope = { period, location: location.filter, currentDate };
  const locationQuery = useLocationCounts({});
  const insightsQuery = useInsights(scope);
  const { data: locationCounts } = locationQuery;
  const { data: insights } = insightsQuery;

  async function choosePeriod(): Promise<void> {
    const options = insightPeriods.map((value) => ({ value, label: value.label }));
    const chosenPeriod = await chooseOption({ title: 'Period', options, selectedValue: period });
    if (chosenPeriod) setPeriod(chosenPeriod);
  }

  if (!insights || !locationCounts) {
    return (
      <Screen title="Insights" isTab>
        <QueryPlaceholder query={insights ? locationQuery : insightsQuery} />
      </Screen>
    );
  }

  if (locationCounts.length === 0) {
    return (
      <Screen title="Insights" isTab>
        <EmptyState
          illustration="chart"
          title="No insights yet"
          text={`Record ${pluralLabel} in an audit to see what comes up most, and how fast it gets fixed.`}
        />
      </Screen>
    );
  }

  const hasFindings = insights.openCount + insights.raisedCount + insights.closedCount > 0;
  const exportButton = (
    <ExportFindingsButton
      title={`${location.name}, ${period.label}`}
      filter={createInsightFilters(scope).all}
    />
  );

  return (
    <Screen title="Insights" isTab actions={hasFindings && exportButton}>
      <ChipRow>
        <FilterChip
          isDropdown
          label={period.label}
          accessibilityLabel={`Period: ${period.label}`}
          isSelected={period !== defaultInsightPeriod}
          onPress={() => void choosePeriod()}
        />
        <LocationFilterChip
          locations={locationCounts.map(({ value }) => value)}
          value={location}
          onChange={setLocation}
        />
      </ChipRow>
      {hasFindings ? (
        <InsightCards
          insights={insights}
          locationName={location === allLocations ? null : location.name}
        />
      ) : (
        <EmptyState
          icon="search-x"
          title="Nothing in this period"
          text={`No ${pluralLabel} were raised or closed, and none is open. Choose a longer period or another location.`}
        />
      )}
    </Screen>
  );
}
