import type { ReactElement, ReactNode } from 'react';

import { getFindingState, isOpen } from '../domain/finding-state';
import type { Finding } from '../domain/records/finding';
import type { SeverityLevel } from '../domain/records/severity';
import { Row } from '../ui/stack';
import { Text } from '../ui/text';
import { DueLabel } from './due-label';
import { SeverityLabel } from './severity-label';
import { FindingStateChip } from './status-chip';

export interface FindingFactsProps {
  finding: Pick<Finding, 'hazardCode' | 'dueDate' | 'reviewState' | 'withdrawnAt' | 'isSuperseded'>;
  level: SeverityLevel;
  /** Further chips. */
  children?: ReactNode;
}

/** One wrapping line: severity, hazard code, due date, and the state unless it is "Open". */
export function FindingFacts({ finding, level, children }: FindingFactsProps): ReactElement {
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
      {children}
    </Row>
  );
}
