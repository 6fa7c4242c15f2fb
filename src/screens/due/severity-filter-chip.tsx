import type { ReactElement } from 'react';

import { useSeverityCounts } from '../../hooks/use-finding-counts';
import { FilterChip } from '../../ui/filter-chip';
import { useDialogs } from '../../ui/use-dialogs';

const allSeveritiesLabel = 'All severities';

interface SeverityFilterChipProps {
  /** Null selects every severity. */
  severityName: string | null;
  onChange: (severityName: string | null) => void;
}

/** Offers the severities of the open findings, including those that senders named. */
export function SeverityFilterChip({
  severityName,
  onChange,
}: SeverityFilterChipProps): ReactElement {
  const { chooseOption } = useDialogs();
  const { data: severityCounts = [] } = useSeverityCounts({ state: 'open' });
  const label = severityName ?? allSeveritiesLabel;

  async function chooseSeverity(): Promise<void> {
    const chosenName = await chooseOption<string | null>({
      title: 'Severity',
      selectedValue: severityName,
      options: [
        { value: null, label: allSeveritiesLabel },
        ...severityCounts.map(({ value: { name } }) => ({ value: name, label: name })),
      ],
    });
    if (chosenName !== undefined) onChange(chosenName);
  }

  return (
    <FilterChip
      isDropdown
      label={label}
      accessibilityLabel={`Severity: ${label}`}
      isSelected={severityName !== null}
      onPress={() => void chooseSeverity()}
    />
  );
}
