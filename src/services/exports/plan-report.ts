import { toTimestamp } from '../../domain/calendar-date';
import type { FilePath } from '../../domain/file-path';
import { getDisplayPath } from '../../domain/owned-photos';
import { createReport, type Report } from '../../formats/report/report';
import { readSettings } from '../../storage/settings-records';
import { getAuditDetails } from '../audits/change-audit';
import { assertFreeSpace } from '../files/free-space';
import type { JobOptions } from '../files/job-progress';
import { runFileJob } from '../files/run-file-job';
import {
  maxEmailBytes,
  planPhotoReduction,
  type ReductionPlan,
  type SourceImage,
} from '../photos/photo-reduction';
import type { ServiceContext } from '../service-context';

const maxReportPhotoEdgePx = 1024;
/** What a PDF needs besides its images: fonts, and the text and shapes of each block. */
const documentOverheadBytes = 60_000;
const blockOverheadBytes = 4_000;
/** The print engine writes temporary files beside the PDF. */
const freeSpaceMarginBytes = 5_000_000;

export interface ReportPlan {
  report: Report;
  reduction: ReductionPlan;
  estimatedBytes: number;
}

export interface ReportEstimate {
  sizeBytes: number;
  /** The findings that have a photo whose file is missing. */
  missingPhotoFindingNumbers: number[];
}

/** Returns the logo and the signatures, which are embedded as they are stored. */
export function getUnreducedPaths({ logoPath, signatures }: Report): FilePath[] {
  return [...(logoPath ? [logoPath] : []), ...signatures.map(({ imagePath }) => imagePath)];
}

function getSourceImages({ coverPhoto, findings }: Report): SourceImage[] {
  const images = findings
    .flatMap(({ photos }) => photos)
    .map((photo) => ({ ...photo, path: getDisplayPath(photo) }));
  // The cover is cropped, so it shows the photo without markup.
  return coverPhoto ? [{ ...coverPhoto, path: coverPhoto.filePath }, ...images] : images;
}

async function estimateOverheadBytes(context: ServiceContext, report: Report): Promise<number> {
  const blockCount = report.findings.reduce((total, { entries }) => total + 1 + entries.length, 0);
  let overheadBytes = documentOverheadBytes + blockCount * blockOverheadBytes;
  for (const path of getUnreducedPaths(report)) {
    overheadBytes += (await context.platform.fileSystem.getFileSize(path)) ?? 0;
  }
  return overheadBytes;
}

/** Rejects with a LowStorageError if the PDF would not fit. */
export async function planReport(
  context: ServiceContext,
  auditId: string,
  workDirectoryPath: FilePath,
  options: JobOptions,
): Promise<ReportPlan> {
  const report = createReport(
    await getAuditDetails(context, auditId),
    await readSettings(context.storage),
    toTimestamp(context.platform.clock.getEpochMs()),
  );
  const overheadBytes = await estimateOverheadBytes(context, report);
  const request = {
    images: getSourceImages(report),
    budgetBytes: maxEmailBytes - overheadBytes,
    maxEdgePx: maxReportPhotoEdgePx,
    workDirectoryPath,
  };
  const reduction = await planPhotoReduction(context, request, options);
  const estimatedBytes = reduction.estimatedBytes + overheadBytes;
  await assertFreeSpace(context, estimatedBytes + freeSpaceMarginBytes);
  return { report, reduction, estimatedBytes };
}

export function getMissingPhotoFindingNumbers({ report, reduction }: ReportPlan): number[] {
  const missingPaths = new Set(reduction.missingPaths);
  return report.findings
    .filter(({ photos }) => photos.some((photo) => missingPaths.has(getDisplayPath(photo))))
    .map(({ finding }) => finding.findingNumber);
}

export function estimateReport(
  context: ServiceContext,
  auditId: string,
  options: JobOptions = {},
): Promise<ReportEstimate> {
  return runFileJob(context, async (workDirectoryPath) => {
    const plan = await planReport(context, auditId, workDirectoryPath, options);
    await context.platform.fileSystem.deleteEntry(workDirectoryPath);
    return {
      sizeBytes: plan.estimatedBytes,
      missingPhotoFindingNumbers: getMissingPhotoFindingNumbers(plan),
    };
  });
}
