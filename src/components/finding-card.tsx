import type { ReactElement, ReactNode } from 'react';

import type { AuditDetails } from '../domain/audit-data';
import { getSeverityLevel } from '../domain/finding-state';
import { getOwnedPhotos } from '../domain/owned-photos';
import type { Finding } from '../domain/records/finding';
import { toInlineLabel } from '../domain/text';
import { Card } from '../ui/card';
import { Chip } from '../ui/chip';
import { Divider } from '../ui/group';
import { Row, Stack } from '../ui/stack';
import { Text } from '../ui/text';
import { fontFamilies } from '../ui/tokens';
import { FindingFacts } from './finding-facts';
import { PhotoPreview } from './photos/photo-preview';

interface FindingCardProps {
  details: AuditDetails;
  finding: Finding;
  /** Shown below a divider. */
  children?: ReactNode;
}

/** The optional fields of a finding that have a value. */
export function FindingFields({ finding }: { finding: Finding }): ReactElement | null {
  const fields = [
    { label: 'Required action', value: finding.requiredAction, width: '100%' as const },
    { label: 'Area', value: finding.siteArea },
    { label: 'Assignee', value: finding.assigneeName },
  ].filter(({ value }) => value !== '');
  if (fields.length === 0) return null;
  return (
    <Row wrap align="flex-start">
      {fields.map(({ label, value, width }) => (
        <Stack key={label} gap="none" accessible style={{ flexGrow: 1, maxWidth: '100%', width }}>
          <Text variant="caption" color="secondary">
            {label}
          </Text>
          <Text variant="bodySmall">{value}</Text>
        </Stack>
      ))}
    </Row>
  );
}

/** A finding in full, read-only. */
export function FindingCard({ details, finding, children }: FindingCardProps): ReactElement {
  return (
    <Card padding="none" gap="none">
      <PhotoPreview
        photos={getOwnedPhotos(details, finding.id)}
        ownerName={toInlineLabel(details.profile.findingLabel)}
      />
      <Stack padding="lg" gap="sm">
        <Text>
          <Text style={{ fontFamily: fontFamilies.bold }}>{finding.findingNumber}. </Text>
          {finding.description || 'Not received yet'}
        </Text>
        <FindingFacts finding={finding} level={getSeverityLevel(finding, details.severities)}>
          {finding.previousFindingId !== null && (
            <Chip label="Repeat" icon="repeat" tone="warning" />
          )}
        </FindingFacts>
        <FindingFields finding={finding} />
      </Stack>
      {!!children && (
        <>
          <Divider />
          <Stack padding="lg">{children}</Stack>
        </>
      )}
    </Card>
  );
}
