import type { FilePath } from '../../domain/file-path';
import { getDisplayPath } from '../../domain/owned-photos';
import type { Report } from '../../formats/report/report';
import type { Platform } from '../../platform/platform';
import type { JobOptions } from '../files/job-progress';
import {
  maxEmailBytes,
  planPhotoReduction,
  type ReductionPlan,
  type SourceImage,
} from '../photos/photo-reduction';

/** Android's WebView encodes a document as base64, and drops it if that exceeds 20 MiB. */
export const maxHtmlBytes = 15_000_000;
/** Images are base64 in the HTML, so this many bytes fit both an email and a single PDF. */
const maxReportBytes = Math.min(maxEmailBytes, maxHtmlBytes * 0.75);
export const maxReportPhotoEdgePx = 1024;
/** What a PDF needs besides its images: fonts, and the text and shapes of each block. */
const documentOverheadBytes = 60_000;
const blockOverheadBytes = 4_000;

export interface ReportPlan {
  report: Report;
  reduction: ReductionPlan;
  estimate: ReportEstimate;
}

export interface ReportEstimate {
  sizeBytes: number;
  /** The findings that have a photo whose file is missing. */
  missingPhotoFindingNumbers: number[];
}

/** Returns the logo and the signatures, which are embedded as they are stored. */
export function getUnreducedPaths({ logoPath, details }: Report): FilePath[] {
  return [...(logoPath ? [logoPath] : []), ...details.signatures.map(({ imagePath }) => imagePath)];
}

function getSourceImages({ coverPhoto, findings }: Report): SourceImage[] {
  return [...(coverPhoto ? [coverPhoto] : []), ...findings.flatMap(({ photos }) => photos)].map(
    (photo) => ({ ...photo, path: getDisplayPath(photo) }),
  );
}

async function estimateOverheadBytes(platform: Platform, report: Report): Promise<number> {
  const blockCount = report.findings.reduce((total, { entries }) => total + 1 + entries.length, 0);
  let overheadBytes = documentOverheadBytes + blockCount * blockOverheadBytes;
  for (const path of getUnreducedPaths(report)) {
    overheadBytes += (await platform.fileSystem.getFileSize(path)) ?? 0;
  }
  return overheadBytes;
}

export async function planReport(
  platform: Platform,
  report: Report,
  options: JobOptions,
): Promise<ReportPlan> {
  const overheadBytes = await estimateOverheadBytes(platform, report);
  const request = {
    images: getSourceImages(report),
    budgetBytes: maxReportBytes - overheadBytes,
    maxEdgePx: maxReportPhotoEdgePx,
  };
  const reduction = await planPhotoReduction({ platform }, request, options);
  const missingPaths = new Set(reduction.missingPaths);
  const missingPhotoFindingNumbers = report.findings
    .filter(({ photos }) => photos.some((photo) => missingPaths.has(getDisplayPath(photo))))
    .map(({ finding }) => finding.findingNumber);
  const sizeBytes = reduction.estimatedBytes + overheadBytes;
  return { report, reduction, estimate: { sizeBytes, missingPhotoFindingNumbers } };
}
