import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { AuditDetails } from '../domain/audit-data';
import { formatDate } from '../domain/format-date';
import { joinDetails } from '../domain/text';
import { Button } from '../ui/button';
import { Icon } from '../ui/icon';
import { Row, Stack } from '../ui/stack';
import { Text } from '../ui/text';
import { isolateDirection } from '../ui/text-direction';
import { sizes, spacing } from '../ui/tokens';

interface AuditHeadingProps {
  details: AuditDetails;
  /** Undefined while the audit is read-only. */
  onEdit?: () => void;
}

export function AuditHeading({ details, onEdit }: AuditHeadingProps): ReactElement {
  const { audit, profile } = details;
  return (
    <Stack gap="none">
      <Text variant="title" isHeading>
        {audit.title}
      </Text>
      <Row style={styles.detailsLine}>
        <Row flex={1} gap="xs" style={styles.location}>
          <Icon name="map-pin" size={16} color="secondary" />
          <Text variant="bodySmall" color="secondary">
            {joinDetails([isolateDirection(profile.location.name), formatDate(audit.auditDate)])}
          </Text>
        </Row>
        {onEdit && (
          <Button
            label="Edit"
            variant="plain"
            size="compact"
            onPress={onEdit}
            style={styles.editButton}
          />
        )}
      </Row>
      {audit.summaryText !== '' && (
        <Text variant="bodySmall" numberOfLines={4} style={styles.summary}>
          {audit.summaryText}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  // The negative margins absorb the part of the button's touch target that has no text.
  detailsLine: { minHeight: sizes.touchTarget, marginTop: -spacing.xs, marginBottom: -spacing.md },
  location: { paddingVertical: spacing.md },
  editButton: { marginRight: -spacing.sm },
  summary: { marginTop: spacing.sm },
});
