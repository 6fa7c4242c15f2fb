import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServiceContext } from './use-service-context';
import { measureAuditWorkbook } from '../services/exports/export-audit-workbook';
import { estimateReport } from '../services/exports/export-report';
import type { ReportEstimate } from '../services/exports/plan-report';

export type ExportFormat = 'pdf' | 'excel';

/** Estimates again after each commit. Closing the sheet cancels the estimate. */
export function useExportEstimate(
  auditId: string,
  format: ExportFormat,
): UseQueryResult<ReportEstimate> {
  const context = useServiceContext();
  return useQuery({
    queryKey: ['exportEstimate', auditId, format],
    queryFn: async ({ signal }): Promise<ReportEstimate> => {
      if (format === 'pdf') return estimateReport(context, auditId, { signal });
      const sizeBytes = await measureAuditWorkbook(context, auditId);
      return { sizeBytes, missingPhotoFindingNumbers: [] };
    },
  });
}
