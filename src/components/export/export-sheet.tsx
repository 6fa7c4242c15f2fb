import { useState, type ReactElement } from 'react';

import { LowStorageError } from '../../domain/errors';
import { toInlineLabel, type FindingLabels } from '../../domain/text';
import { ButtonRow } from '../../ui/button-row';
import { ChoiceGroup, ChoiceTile } from '../../ui/choice-tile';
import { Sheet } from '../../ui/sheet';
import { MissingPhotosBanner } from '../missing-photos-banner';
import { ExportSizeBanner } from './export-size-banner';
import { useExportActions } from './use-export-actions';
import { useExportEstimate, type ExportFormat } from '../../hooks/use-export-estimate';

interface ExportSheetProps {
  auditId: string;
  labels: FindingLabels;
  onClose: () => void;
}

export function ExportSheet({ auditId, labels, onClose }: ExportSheetProps): ReactElement {
  const [format, setFormat] = useState<ExportFormat>('pdf');
  const estimate = useExportEstimate(auditId, format);
  const actions = useExportActions(auditId);
  const exportedReport = format === 'pdf' ? actions.exportedReport : null;
  const summary = exportedReport ?? estimate.data;
  const error = exportedReport ? null : estimate.error;
  const missingNumbers = summary?.missingPhotoFindingNumbers ?? [];
  const isDisabled = error instanceof LowStorageError;

  const footer =
    format === 'pdf' ? (
      <ButtonRow
        secondary={{ label: 'Preview', icon: 'eye', isDisabled, onPress: actions.previewPdf }}
        primary={{ label: 'Share PDF', icon: 'share', isDisabled, onPress: actions.sharePdf }}
      />
    ) : (
      <ButtonRow
        primary={{
          label: 'Share Excel',
          icon: 'share',
          isDisabled,
          isLoading: actions.isPending,
          onPress: actions.shareExcel,
        }}
      />
    );

  return (
    <Sheet title="Export" onClose={onClose} footer={footer}>
      <ChoiceGroup label="Format">
        <ChoiceTile
          label="PDF report"
          description="Photos and signatures"
          icon="file-text"
          isSelected={format === 'pdf'}
          onPress={() => setFormat('pdf')}
        />
        <ChoiceTile
          label="Excel"
          description={`One row per ${toInlineLabel(labels.findingLabel)}`}
          icon="file-spreadsheet"
          isSelected={format === 'excel'}
          onPress={() => setFormat('excel')}
        />
      </ChoiceGroup>
      <ExportSizeBanner
        sizeBytes={summary?.sizeBytes}
        fileCount={exportedReport?.paths.length}
        error={error}
        onRetry={() => void estimate.refetch()}
      />
      <MissingPhotosBanner findingNumbers={missingNumbers} labels={labels} />
    </Sheet>
  );
}
