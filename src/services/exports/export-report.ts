import { toTimestamp } from '../../domain/calendar-date';
import type { FilePath } from '../../domain/file-path';
import { createReport, type Report } from '../../formats/report/report';
import { readSettings } from '../../storage/settings-records';
import { getAuditDetails } from '../audits/change-audit';
import { assertFreeSpace } from '../files/free-space';
import { reportProgress, scaleProgress, type JobOptions } from '../files/job-progress';
import { runFileJob } from '../files/run-file-job';
import type { ServiceContext } from '../service-context';
import { planReport, type ReportEstimate, type ReportPlan } from './plan-report';
import { printReport } from './print-report';

/** The print engine writes temporary files besides the PDF. */
const freeSpaceMarginBytes = 5_000_000;

export interface ExportedReport extends ReportEstimate {
  /** One PDF, or the numbered parts in order. */
  paths: FilePath[];
  subject: string;
}

export async function readReport(context: ServiceContext, auditId: string): Promise<Report> {
  const details = await getAuditDetails(context, auditId);
  const settings = await readSettings(context.storage);
  return createReport(details, settings, toTimestamp(context.platform.clock.getEpochMs()));
}

async function planExport(
  context: ServiceContext,
  auditId: string,
  options: JobOptions,
): Promise<ReportPlan> {
  const report = await readReport(context, auditId);
  const plan = await planReport(context.platform, report, options);
  await assertFreeSpace(context, plan.estimate.sizeBytes + freeSpaceMarginBytes);
  return plan;
}

/** Rejects with a LowStorageError if the PDF would not fit. */
export function estimateReport(
  context: ServiceContext,
  auditId: string,
  options: JobOptions = {},
): Promise<ReportEstimate> {
  return runFileJob(context, async () => (await planExport(context, auditId, options)).estimate);
}

/** Writes the audit's PDF report. The files stay until the next launch. */
export function exportReport(
  context: ServiceContext,
  auditId: string,
  options: JobOptions = {},
): Promise<ExportedReport> {
  const { platform } = context;
  const planOptions = scaleProgress(options, 0, 0.1);
  const printOptions = scaleProgress(options, 0.1, 0.9);
  return runFileJob(context, async (workDirectoryPath) => {
    const plan = await planExport(context, auditId, planOptions);
    const paths = await printReport(platform, plan, workDirectoryPath, printOptions);
    await reportProgress(options, 1);
    const { audit, profile } = plan.report.details;
    return {
      paths,
      subject: `${profile.reportHeadings.title}: ${audit.title}`,
      sizeBytes: await platform.fileSystem.getDirectorySize(workDirectoryPath),
      missingPhotoFindingNumbers: plan.estimate.missingPhotoFindingNumbers,
    };
  });
}

export function shareReport(
  context: ServiceContext,
  { paths, subject }: ExportedReport,
): Promise<void> {
  return context.platform.shareSheet.shareFiles({ paths, mimeType: 'application/pdf', subject });
}
