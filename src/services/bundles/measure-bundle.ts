import type { OutgoingBundle } from '../../domain/exchange/bundle';
import {
  getFindingNumbersOfPhotos,
  omitMissingImages,
  type PreparedSend,
} from '../../domain/exchange/outgoing-records';
import { getBase64Length } from '../../formats/bundle/image-data';
import { measureBundleRecords } from '../../formats/bundle/write-bundle';
import type { JobOptions } from '../files/job-progress';
import { readIntactImageSizes } from '../files/intact-image-sizes';
import { maxEmailBytes, planPhotoReduction, type ReductionPlan } from '../photos/photo-reduction';
import type { ServiceContext } from '../service-context';

export interface BundleExportOptions extends JobOptions {
  /** Sends the photos unchanged, whatever the file's size. */
  isFullSize?: boolean;
}

export interface MeasuredBundle {
  /** Without the images whose files are missing. */
  bundle: OutgoingBundle;
  reduction: ReductionPlan;
  estimatedByteCount: number;
  fullByteCount: number;
  missingPhotoFindingNumbers: number[];
}

/** Decides how far the photos of `prepared.bundle` are reduced, and estimates the file's size. */
export async function measureBundle(
  context: ServiceContext,
  prepared: PreparedSend,
  options: BundleExportOptions,
): Promise<MeasuredBundle> {
  const { signatures, photos } = prepared.bundle;
  const signaturePaths = signatures.map(({ image }) => image.path);
  const signatureSizes = await readIntactImageSizes(context, signaturePaths);
  const fixedByteCount = [...signatureSizes.values()].reduce(
    (sum, byteCount) => sum + getBase64Length(byteCount),
    measureBundleRecords(prepared.bundle),
  );
  // Base64 takes 4 bytes for 3, and pads each photo with up to 2 more.
  const photoBudgetBytes = (maxEmailBytes - fixedByteCount) * 0.75 - 2 * photos.length;
  const reduction = await planPhotoReduction(
    context,
    {
      images: photos.map(({ image }) => image),
      budgetBytes: options.isFullSize ? Infinity : photoBudgetBytes,
    },
    options,
  );
  const missingPaths = [
    ...reduction.missingPaths,
    ...signaturePaths.filter((path) => !signatureSizes.has(path)),
  ];
  const bundle = omitMissingImages(prepared.bundle, new Set(missingPaths));
  return {
    bundle,
    reduction,
    estimatedByteCount: fixedByteCount + getBase64Length(reduction.estimatedBytes),
    fullByteCount: fixedByteCount + getBase64Length(reduction.originalBytes),
    missingPhotoFindingNumbers: getFindingNumbersOfPhotos(
      prepared.sentData,
      bundle.omittedPhotoIds,
    ),
  };
}
