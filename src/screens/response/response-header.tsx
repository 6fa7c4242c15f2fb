import type { ReactElement } from 'react';

import { AuditHeading } from '../../components/audit-heading';
import { AuditStatusChip } from '../../components/status-chip';
import { countAnswers } from '../../domain/answer-state';
import type { AuditDetails } from '../../domain/audit-data';
import { formatFindingCount, joinDetails } from '../../domain/text';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Chip } from '../../ui/chip';
import { ProgressBar } from '../../ui/progress-bar';
import { Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { formatAnswerProgress } from './answer-labels';

interface ResponseHeaderProps {
  details: AuditDetails;
  /** Undefined if no finding needs an answer. */
  onAnswerNext?: () => void;
}

export function ResponseHeader({ details, onAnswerNext }: ResponseHeaderProps): ReactElement {
  const { audit, profile } = details;
  const counts = countAnswers(details);
  const progressLabel = formatAnswerProgress(counts);
  const isClosed = audit.status === 'closed';
  const senderText = (
    <Text variant="caption" color="secondary">
      {joinDetails([`From ${audit.auditorName}`, profile.companyName])}
    </Text>
  );
  return (
    <>
      <AuditHeading details={details} />
      <Card>
        <Row wrap>
          <AuditStatusChip audit={audit} />
          {audit.roundNumber > 1 && <Chip label={`Round ${audit.roundNumber}`} icon="repeat" />}
          {audit.lockedByPin && <Chip label="Locked" icon="lock" />}
          {isClosed && senderText}
        </Row>
        {isClosed ? (
          <Text variant="bodySmall">The auditor closed this audit. Nothing more is needed.</Text>
        ) : (
          <>
            <Row wrap justify="space-between" style={{ rowGap: 0 }}>
              <Text variant="label">{progressLabel}</Text>
              {senderText}
            </Row>
            {counts.requiredCount > 0 && (
              <ProgressBar
                label={progressLabel}
                value={counts.answeredCount}
                max={counts.requiredCount}
                isSegmented
              />
            )}
            {counts.notReceivedCount > 0 && (
              <Text variant="caption" color="secondary">
                {formatFindingCount(counts.notReceivedCount, profile)} not received yet. Ask the
                auditor to send the audit again.
              </Text>
            )}
          </>
        )}
        {onAnswerNext && (
          <Button
            label={counts.answeredCount === 0 ? 'Start answering' : 'Continue answering'}
            icon="reply"
            variant="tonal"
            onPress={onAnswerNext}
          />
        )}
      </Card>
    </>
  );
}
