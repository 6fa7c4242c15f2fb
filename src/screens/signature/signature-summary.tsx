import type { ReactElement } from 'react';

import { SeverityLabel } from '../../components/severity-label';
import { countAnswers } from '../../domain/answer-state';
import type { AuditDetails } from '../../domain/audit-data';
import { countFindingsBySeverity } from '../../domain/audit-summary';
import { formatDate } from '../../domain/format-date';
import { formatFindingCount, joinDetails, toInlineLabel } from '../../domain/text';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Row, Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { isolateDirection } from '../../ui/text-direction';

interface SummaryProps {
  details: AuditDetails;
}

function SeverityCounts({ details }: SummaryProps): ReactElement {
  const severityCounts = countFindingsBySeverity(details);
  if (severityCounts.length === 0) {
    return <Text variant="label">No {toInlineLabel(details.profile.findingLabelPlural)}</Text>;
  }
  return (
    <Row wrap gap="lg">
      {severityCounts.map(({ level, findingCount }) => (
        <Row key={level.name} gap="xs" accessible>
          <Text variant="bodySmall" color="secondary">
            {findingCount}
          </Text>
          <SeverityLabel level={level} variant="label" />
        </Row>
      ))}
    </Row>
  );
}

function AnsweredCount({ details }: SummaryProps): ReactElement {
  const { answeredCount, requiredCount, unansweredCount } = countAnswers(details);
  const isComplete = unansweredCount === 0;
  return (
    <Row>
      <Icon
        name={isComplete ? 'circle-check' : 'circle-dashed'}
        color={isComplete ? 'success' : 'secondary'}
        size={20}
      />
      <Text variant="label">
        {answeredCount} of {formatFindingCount(requiredCount, details.profile)} answered
      </Text>
    </Row>
  );
}

/** Shows what the signature stands for. */
export function SignatureSummary({ details }: SummaryProps): ReactElement {
  const { audit, profile } = details;
  return (
    <Card>
      <Stack gap="none">
        <Text variant="heading">{audit.title}</Text>
        <Text variant="bodySmall" color="secondary">
          {joinDetails([isolateDirection(profile.location.name), formatDate(audit.auditDate)])}
        </Text>
      </Stack>
      {audit.origin === 'owned' ? (
        <SeverityCounts details={details} />
      ) : (
        <AnsweredCount details={details} />
      )}
    </Card>
  );
}
