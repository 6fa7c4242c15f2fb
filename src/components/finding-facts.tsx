import type { ReactElement } from 'react';

import { getFindingState, isOpen } from '../domain/finding-state';
import type { Finding } from '../domain/records/finding';
import type { SeverityLevel } from '../domain/records/severity';
import { Chip, type ChipProps } from '../ui/chip';
import { Row } from '../ui/stack';
import { Text } from '../ui/text';
import { DueLabel } from './due-label';
import { SeverityLabel } from './severity-label';
import { FindingStateChip } from './status-chip';

export const awaitingReviewChip: ChipProps = {
  label: 'Awaiting review',
  icon: 'inbox',
  tone: 'info',
};
export const repeatChip: ChipProps = { label: 'Repeat', icon: 'repeat', tone: 'warning' };

export interface FindingFactsProps {
  finding: Pick<Finding, 'hazardCode' | 'dueDate' | 'reviewState' | 'withdrawnAt' | 'isSuperseded'>;
  level: SeverityLevel;
  /** Shown after the state. Entries that are false are skipped. */
  chips?: readonly (ChipProps | false)[];
}

/** One wrapping line: severity, hazard code, due date, and the state unless it is "Open". */
export function FindingFacts({ finding, level, chips = [] }: FindingFactsProps): ReactElement {
  const state = getFindingState(finding);
  return (
    <Row wrap gap="sm" style={{ rowGap: 4 }}>
      <SeverityLabel level={level} />
      {finding.hazardCode !== '' && (
        <Text variant="caption" color="secondary">
          {finding.hazardCode}
        </Text>
      )}
      {isOpen(finding) && finding.dueDate !== null && <DueLabel dueDate={finding.dueDate} />}
      {state !== 'open' && <FindingStateChip state={state} />}
      {chips.map((chip) => chip && <Chip key={chip.label} {...chip} />)}
    </Row>
  );
}
