import type { AuditDetails } from '../../domain/audit-data';
import { backupReserveBytes } from '../../domain/backup-rules';
import { CancelledError } from '../../domain/errors';
import { reportProgress, type JobOptions } from '../files/job-progress';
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
 * Writes the reduced copies that the report of `details` will embed, so that its export only has
 * to print. Resolves early if it is cancelled, and leaves the space for a day's photos free.
 */
export async function prepareReportPhotos(
  context: ServiceContext,
  details: AuditDetails,
  options: JobOptions = {},
): Promise<void> {
  if ((await context.platform.fileSystem.getFreeBytes()) < backupReserveBytes) return;
  try {
    const report = await readReport(context, details);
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
