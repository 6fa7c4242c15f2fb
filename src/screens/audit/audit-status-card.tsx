import type { ReactElement } from 'react';

import { AuditStatusChip } from '../../components/status-chip';
import type { AuditDetails } from '../../domain/audit-data';
import type { StateCriterion } from '../../domain/audit-finding-filter';
import { getLastEvent } from '../../domain/audit-last-event';
import type { FindingCounts } from '../../domain/audit-summary';
import { formatRelativeDateTime } from '../../domain/format-date';
import { auditStatuses } from '../../domain/records/audit';
import { joinDetails } from '../../domain/text';
import { useCurrentDate } from '../../hooks/use-current-date';
import { Card } from '../../ui/card';
import { Chip } from '../../ui/chip';
import { ProgressBar } from '../../ui/progress-bar';
import { Row } from '../../ui/stack';
import { Stat, StatRow } from '../../ui/stat';
import { Text } from '../../ui/text';
import { stateLabels } from './finding-filter-chips';

interface AuditStatusCardProps {
  details: AuditDetails;
  counts: FindingCounts;
  onSelectState: (state: StateCriterion) => void;
}

export function AuditStatusCard(props: AuditStatusCardProps): ReactElement {
  const { details, counts, onSelectState } = props;
  const { audit } = details;
  const currentDate = useCurrentDate();
  const lastEvent = getLastEvent(details);
  const stepNumber = auditStatuses.indexOf(audit.status) + 1;
  const countsByState: [StateCriterion, number][] = [
    ['open', counts.openCount],
    ['overdue', counts.overdueCount],
    ['awaitingReview', counts.awaitingReviewCount],
    ['approved', counts.approvedCount],
  ];
  return (
    <Card>
      <Row wrap>
        <AuditStatusChip audit={audit} />
        {audit.lockedByPin && <Chip label="Locked" icon="lock" />}
        <Text variant="caption" color="secondary">
          {joinDetails([
            lastEvent.label,
            formatRelativeDateTime(lastEvent.occurredAt, currentDate),
          ])}
        </Text>
      </Row>
      <ProgressBar
        isSegmented
        label={`Step ${stepNumber} of ${auditStatuses.length}`}
        value={stepNumber}
        max={auditStatuses.length}
      />
      {details.findings.length > 0 && (
        <StatRow>
          {countsByState.map(([state, count]) => (
            <Stat
              key={state}
              label={stateLabels[state]}
              value={count}
              color={state === 'overdue' && count > 0 ? 'danger' : undefined}
              onPress={count > 0 ? () => onSelectState(state) : undefined}
            />
          ))}
        </StatRow>
      )}
    </Card>
  );
}
