import type { AuditDetails } from '../../domain/audit-data';
import { CancelledError } from '../../domain/errors';
import { reportProgress, type JobOptions } from '../files/job-progress';
import { canKeepReducedCopies } from '../files/reduced-copies';
import { createImageSelector, isOversized } from '../photos/photo-reduction';
import type { ServiceContext } from '../service-context';
import { readReport } from './export-report';
import { maxReportPhotoEdgePx, planReport } from './plan-report';

/** An auditee seldom exports a report, and a closed audit is mostly opened for reading. */
export function needsReportPreparation({ audit, photos }: AuditDetails): boolean {
  if (audit.origin === 'received' || audit.status === 'closed') return false;
  return photos.some((photo) => isOversized(photo, maxReportPhotoEdgePx));
}

/**
 * Writes the reduced copies that the report of `auditId` will embed, so that its export only has
 * to print. Resolves early if it is cancelled or space is short.
 */
export async function prepareReportPhotos(
  context: ServiceContext,
  auditId: string,
  options: JobOptions = {},
): Promise<void> {
  if (!(await canKeepReducedCopies(context))) return;
  try {
    const report = await readReport(context, auditId);
    const { reduction } = await planReport(context.platform, report, options);
    const selectImage = createImageSelector(context, reduction);
    for (const [index, { path }] of reduction.images.entries()) {
      await reportProgress(options, index / reduction.images.length);
      await selectImage(path);
    }
  } catch (error) {
    if (!(error instanceof CancelledError)) throw error;
  }
}
