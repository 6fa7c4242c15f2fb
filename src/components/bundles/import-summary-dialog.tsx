import type { ReactElement } from 'react';

import { describeImport } from '../../domain/exchange/describe-import';
import type { ImportSummary } from '../../domain/exchange/import-summary';
import type { FindingLabels } from '../../domain/text';
import { Banner } from '../../ui/banner';
import { ButtonRow } from '../../ui/button-row';
import { Dialog } from '../../ui/dialog';
import { Icon } from '../../ui/icon';
import { Row, Stack } from '../../ui/stack';
import { Text } from '../../ui/text';

interface ImportSummaryDialogProps {
  summary: ImportSummary;
  labels: FindingLabels;
  onClose: (shouldOpenAudit: boolean) => void;
}

export function ImportSummaryDialog({
  summary,
  labels,
  onClose,
}: ImportSummaryDialogProps): ReactElement {
  const { title, changes, notices } = describeImport(summary, labels);
  return (
    <Dialog
      title={title}
      tone="success"
      message={
        summary.senderName
          ? `${summary.auditTitle}\nFrom ${summary.senderName}`
          : summary.auditTitle
      }
      actions={
        <ButtonRow
          secondary={{ label: 'Later', onPress: () => onClose(false) }}
          primary={{ label: 'Open audit', onPress: () => onClose(true) }}
        />
      }
    >
      <Stack gap="sm">
        {changes.map((change) => (
          <Row key={change}>
            <Icon name="check" size={18} color="success" />
            <Text variant="label">{change}</Text>
          </Row>
        ))}
      </Stack>
      {notices.map((notice) => (
        <Banner key={notice} tone="warning" text={notice} />
      ))}
    </Dialog>
  );
}
