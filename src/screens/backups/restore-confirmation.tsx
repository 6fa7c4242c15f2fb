import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { RecordCounts } from '../../domain/backup-rules';
import { formatDateTime } from '../../domain/format-date';
import { formatCount } from '../../domain/text';
import type { StagedBackup } from '../../services/backups/stage-backup';
import { Banner } from '../../ui/banner';
import { ButtonRow } from '../../ui/button-row';
import { Dialog } from '../../ui/dialog';
import { Divider } from '../../ui/group';
import { Row, Stack } from '../../ui/stack';
import { Text } from '../../ui/text';

const comparedCounts: { label: string; field: keyof RecordCounts }[] = [
  { label: 'Audits', field: 'auditCount' },
  { label: 'Photos', field: 'photoCount' },
  { label: 'Locations', field: 'locationCount' },
  { label: 'Contacts', field: 'contactCount' },
];

const maxTableFontScale = 1.3;

function CountComparison({ backupCounts, currentCounts }: StagedBackup): ReactElement {
  const cellProps = { align: 'right', style: styles.cell } as const;
  return (
    <Stack gap="sm">
      <Row justify="flex-end" aria-hidden>
        {['Now', 'After'].map((title) => (
          <Text
            key={title}
            variant="captionStrong"
            color="secondary"
            maxFontSizeMultiplier={maxTableFontScale}
            {...cellProps}
          >
            {title}
          </Text>
        ))}
      </Row>
      {comparedCounts.map(({ label, field }) => (
        <Stack key={field} gap="sm">
          <Divider />
          <Row
            accessible
            role="group"
            aria-label={`${label}: ${currentCounts[field]} now, ${backupCounts[field]} after`}
          >
            <Text maxFontSizeMultiplier={maxTableFontScale} style={styles.label}>
              {label}
            </Text>
            <Text color="secondary" maxFontSizeMultiplier={maxTableFontScale} {...cellProps}>
              {currentCounts[field]}
            </Text>
            <Text variant="heading" maxFontSizeMultiplier={maxTableFontScale} {...cellProps}>
              {backupCounts[field]}
            </Text>
          </Row>
        </Stack>
      ))}
    </Stack>
  );
}

interface RestoreConfirmationProps {
  staged: StagedBackup;
  onClose: (isConfirmed: boolean) => void;
}

export function RestoreConfirmation({ staged, onClose }: RestoreConfirmationProps): ReactElement {
  const { createdAt, unlockedAuditCount, missingImageCount } = staged;
  return (
    <Dialog
      title="Restore this backup?"
      message={`Your audits, settings and drafts are replaced by the backup of ${formatDateTime(createdAt)}. This cannot be undone.`}
      actions={
        <ButtonRow
          secondary={{ label: 'Cancel', onPress: () => onClose(false) }}
          primary={{ label: 'Replace all data', variant: 'danger', onPress: () => onClose(true) }}
        />
      }
    >
      <CountComparison {...staged} />
      {unlockedAuditCount > 0 && (
        <Banner
          tone="warning"
          icon="unlock"
          text={`This phone has no PIN, so ${formatCount(unlockedAuditCount, 'locked audit')} will be unlocked.`}
        />
      )}
      {missingImageCount > 0 && (
        <Banner
          tone="warning"
          icon="image-off"
          text={`The backup lacks ${formatCount(missingImageCount, 'image')} that had been lost before it was made.`}
        />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  label: { flexGrow: 1 },
  cell: { minWidth: 56, flexShrink: 0, fontVariant: ['tabular-nums'] },
});
