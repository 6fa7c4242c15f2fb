import type { ReactElement, ReactNode } from 'react';

import type { AuditDetails } from '../domain/audit-data';
import { getDisplayDescription, getSeverityLevel } from '../domain/finding-state';
import { getOwnedPhotos } from '../domain/owned-photos';
import type { Finding } from '../domain/records/finding';
import { toInlineLabel } from '../domain/text';
import { Card } from '../ui/card';
import { Divider } from '../ui/group';
import { Icon } from '../ui/icon';
import { Row, Stack } from '../ui/stack';
import { Text } from '../ui/text';
import { fontFamilies, spacing } from '../ui/tokens';
import { FindingFacts, repeatChip } from './finding-facts';
import { PhotoPreview } from './photos/photo-preview';

interface FindingCardProps {
  details: AuditDetails;
  finding: Finding;
  /** Shown below a divider. */
  children?: ReactNode;
}

/** The optional fields of a finding that have a value. */
function FindingFields({ finding }: { finding: Finding }): ReactElement {
  const fields = [
    { label: 'Area', icon: 'map-pin' as const, value: finding.siteArea },
    { label: 'Assignee', icon: 'user' as const, value: finding.assigneeName },
  ].filter(({ value }) => value !== '');
  return (
    <>
      {finding.requiredAction !== '' && (
        <Text variant="bodySmall">
          <Text variant="label">Required action: </Text>
          {finding.requiredAction}
        </Text>
      )}
      {fields.length > 0 && (
        <Row wrap style={{ columnGap: spacing.lg }}>
          {fields.map(({ label, icon, value }) => (
            <Row
              key={label}
              gap="xs"
              accessible
              role="group"
              aria-label={`${label}: ${value}`}
              style={{ flexShrink: 1 }}
            >
              <Icon name={icon} size={16} color="secondary" />
              <Text variant="bodySmall" color="secondary">
                {value}
              </Text>
            </Row>
          ))}
        </Row>
      )}
    </>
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
          {getDisplayDescription(finding)}
        </Text>
        <FindingFacts
          finding={finding}
          level={getSeverityLevel(finding, details.severities)}
          chips={[finding.previousFindingId !== null && repeatChip]}
        />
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
