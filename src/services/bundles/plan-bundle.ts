import { describeBundle, type BundleDescription } from '../../domain/exchange/bundle-log';
import { countUnreviewedFindings } from '../../domain/exchange/prepare-request';
import { prepareSend } from '../../domain/exchange/prepare-send';
import type { SendPurpose } from '../../domain/exchange/send-availability';
import { getAuditDetails } from '../audits/change-audit';
import type { JobOptions } from '../files/job-progress';
import { runFileJob } from '../files/run-file-job';
import { createChangeContext, type ServiceContext } from '../service-context';
import { measureBundle } from './measure-bundle';

/** `purpose` is what the file will be; a resend repeats one of the four. */
export interface BundlePlan extends Omit<BundleDescription, 'bundleId'> {
  /** Open findings that a new request leaves without a decision. 0 for any other send. */
  unreviewedCount: number;
  photoCount: number;
  /** An estimate if the photos are reduced. */
  defaultByteCount: number;
  fullByteCount: number;
  /** False if the default is already full size. */
  isReduced: boolean;
  missingPhotoFindingNumbers: number[];
}

/** Describes the file that the send action `purpose` would write. Changes nothing. */
export function planBundle(
  context: ServiceContext,
  auditId: string,
  purpose: SendPurpose,
  options: JobOptions = {},
): Promise<BundlePlan> {
  return runFileJob(context, async () => {
    const details = await getAuditDetails(context, auditId);
    const prepared = prepareSend(details, purpose, createChangeContext(context));
    const measured = await measureBundle(context, prepared, options);
    const { bundleId: _bundleId, ...description } = describeBundle(measured.bundle);
    return {
      ...description,
      unreviewedCount: purpose === 'request' ? countUnreviewedFindings(details) : 0,
      photoCount: measured.bundle.photos.length,
      defaultByteCount: measured.estimatedByteCount,
      fullByteCount: measured.fullByteCount,
      isReduced: measured.reduction.edgePx !== null,
      missingPhotoFindingNumbers: measured.missingPhotoFindingNumbers,
    };
  });
}
