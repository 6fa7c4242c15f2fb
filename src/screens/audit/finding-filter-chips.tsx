import type { ReactElement } from 'react';

import type { AuditDetails } from '../../domain/audit-data';
import { listSiteAreas } from '../../domain/audit-finding-filter';
import type { AuditFindingFilter, StateCriterion } from '../../domain/audit-finding-filter';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { ChipRow, FilterChip } from '../../ui/filter-chip';
import type { Option } from '../../ui/option-sheet';
import { useDialogs } from '../../ui/use-dialogs';

export const stateLabels: Record<StateCriterion, string> = {
  open: 'Open',
  overdue: 'Overdue',
  awaitingReview: 'To review',
  flagged: 'Flagged',
  approved: 'Approved',
};

const states: StateCriterion[] = ['open', 'overdue', 'awaitingReview', 'flagged', 'approved'];

interface CriterionChipProps<Value> {
  name: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

function CriterionChip<Value>(props: CriterionChipProps<Value>): ReactElement {
  const { name, options, value, onChange } = props;
  const { chooseOption } = useDialogs();
  const selectedLabel = options.find((option) => option.value === value)?.label;

  async function chooseValue(): Promise<void> {
    const choice = await chooseOption<Value | null>({
      title: name,
      options: [{ value: null, label: 'All' }, ...options],
      selectedValue: value ?? null,
    });
    if (choice !== undefined) onChange(choice ?? undefined);
  }

  return (
    <FilterChip
      isDropdown
      label={selectedLabel ?? name}
      accessibilityLabel={`${name}: ${selectedLabel ?? 'All'}`}
      isSelected={value !== undefined}
      onPress={() => void chooseValue()}
    />
  );
}

interface FindingFilterChipsProps {
  details: AuditDetails;
  filter: AuditFindingFilter;
  onChange: (filter: AuditFindingFilter) => void;
}

export function FindingFilterChips(props: FindingFilterChipsProps): ReactElement {
  const { details, filter, onChange } = props;
  const siteAreas = listSiteAreas(details);
  return (
    <ChipRow>
      <CriterionChip
        name="State"
        options={states.map((value) => ({ value, label: stateLabels[value] }))}
        value={filter.state}
        onChange={(state) => onChange({ ...filter, state })}
      />
      <CriterionChip
        name="Severity"
        options={details.severities.map(({ id, name }) => ({ value: id, label: name })).reverse()}
        value={filter.severityId}
        onChange={(severityId) => onChange({ ...filter, severityId })}
      />
      {siteAreas.length > 0 && (
        <CriterionChip
          name="Area"
          options={siteAreas.map((value) => ({ value, label: value }))}
          value={filter.siteArea}
          onChange={(siteArea) => onChange({ ...filter, siteArea })}
        />
      )}
    </ChipRow>
  );
}

export function NoMatchingFindings({ onClear }: { onClear: () => void }): ReactElement {
  return (
    <EmptyState
      icon="search-x"
      title="Nothing matches these filters"
      actions={<Button label="Clear filters" variant="tonal" onPress={onClear} />}
    />
  );
}
