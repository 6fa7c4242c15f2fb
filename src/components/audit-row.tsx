import type { ReactElement } from 'react';

import { getStatusLabel } from '../domain/audit-status';
import { formatDueDate, formatRelativeDate } from '../domain/format-date';
import { joinDetails } from '../domain/text';
import { useCurrentDate } from '../hooks/use-current-date';
import { useOpenAudit } from '../hooks/use-open-audit';
import type { AuditListRow } from '../storage/audit-list';
import { Icon } from '../ui/icon';
import { PressableRow } from '../ui/pressable-row';
import { Row, Stack } from '../ui/stack';
import { Text } from '../ui/text';
import { isolateDirection } from '../ui/text-direction';
import { spacing } from '../ui/tokens';
import { DueLabel } from './due-label';
import { AuditStatusChip } from './status-chip';
import { Thumbnail } from './thumbnail';

function formatProgress({ openCount, approvedCount }: AuditListRow): string {
  if (openCount > 0) return `${openCount} open`;
  return approvedCount > 0 ? `${approvedCount} approved` : 'Nothing open';
}

/** A row of a `Group` that opens the audit. */
export function AuditRow({ audit }: { audit: AuditListRow }): ReactElement {
  const currentDate = useCurrentDate();
  const openAudit = useOpenAudit();
  const dateLabel = formatRelativeDate(audit.auditDate, currentDate);
  const label = [
    audit.title,
    audit.locationName,
    dateLabel,
    getStatusLabel(audit),
    formatProgress(audit),
    audit.nextDueDate && formatDueDate(audit.nextDueDate, currentDate),
    audit.lockedByPin && 'Locked',
  ]
    .filter(Boolean)
    .join(', ');
  return (
    <PressableRow label={label} onPress={() => openAudit(audit)}>
      <Row gap="md" align="flex-start" flex={1}>
        <Thumbnail path={audit.thumbnailPath} size={60} emptyIcon="clipboard-check" />
        <Stack gap="none" flex={1}>
          <Row justify="space-between">
            <Text variant="heading" numberOfLines={3}>
              {audit.title}
            </Text>
            {audit.lockedByPin && <Icon name="lock" size={17} color="secondary" />}
          </Row>
          <Text variant="bodySmall" color="secondary" numberOfLines={2}>
            {joinDetails([isolateDirection(audit.locationName), dateLabel])}
          </Text>
          <Row wrap style={{ marginTop: spacing.sm, rowGap: spacing.xs }}>
            <AuditStatusChip audit={audit} />
            <Text variant="captionStrong" color="secondary">
              {formatProgress(audit)}
            </Text>
            {audit.nextDueDate !== null && <DueLabel dueDate={audit.nextDueDate} />}
          </Row>
        </Stack>
      </Row>
    </PressableRow>
  );
}
