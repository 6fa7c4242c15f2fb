import { useEffect, useState } from 'react';

import { useAction } from '../../hooks/use-action';
import { useProgressDialog } from '../../hooks/use-progress-dialog';
import { useServiceContext } from '../../hooks/use-service-context';
import { shareAuditWorkbook } from '../../services/exports/export-audit-workbook';
import {
  exportReport,
  shareReport,
  type ExportedReport,
} from '../../services/exports/export-report';
import { useDialogs } from '../../ui/use-dialogs';

export interface ExportActions {
  /** The report that Preview or Share has written, until the audit changes. */
  exportedReport: ExportedReport | null;
  isPending: boolean;
  previewPdf: () => void;
  sharePdf: () => void;
  shareExcel: () => void;
}

/** The three actions share one `useAction`, so only one of them runs at a time. */
export function useExportActions(auditId: string): ExportActions {
  const context = useServiceContext();
  const { runAction, isPending } = useAction();
  const runWithProgress = useProgressDialog();
  const { chooseOption } = useDialogs();
  const [exportedReport, setExportedReport] = useState<ExportedReport | null>(null);
  useEffect(() => context.storage.subscribeToCommits(() => setExportedReport(null)), [context]);

  async function getReport(): Promise<ExportedReport> {
    if (exportedReport) return exportedReport;
    const report = await runWithProgress('Creating the PDF', (options) =>
      exportReport(context, auditId, options),
    );
    setExportedReport(report);
    return report;
  }

  async function previewReport(): Promise<void> {
    const { paths } = await getReport();
    const options = paths.map((path, index) => ({ value: path, label: `Part ${index + 1}` }));
    const path =
      paths.length === 1 ? paths[0] : await chooseOption({ title: 'Preview which part?', options });
    if (path) await context.platform.printer.previewPdf(path);
  }

  return {
    exportedReport,
    isPending,
    previewPdf: () => void runAction(previewReport, 'Could not preview the PDF'),
    sharePdf: () =>
      void runAction(
        async () => shareReport(context, await getReport()),
        'Could not share the PDF',
      ),
    shareExcel: () =>
      void runAction(() => shareAuditWorkbook(context, auditId), 'Could not share the Excel file'),
  };
}
