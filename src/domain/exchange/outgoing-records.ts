import type { AuditData } from '../audit-data';
import type { FilePath } from '../file-path';
import { getDisplayPath } from '../owned-photos';
import type { Signature } from '../records/signature';
import type {
  BundlePhoto,
  BundleSignature,
  OutgoingBundle,
  OutgoingImage,
  OutgoingPhotoImage,
} from './bundle';

/** A bundle, and the audit as it is to be stored once the bundle's file is complete. */
export interface PreparedSend {
  bundle: OutgoingBundle;
  sentData: AuditData;
}

export function selectOutgoingPhotos(
  data: AuditData,
  owners: readonly { id: string }[],
): BundlePhoto<OutgoingPhotoImage>[] {
  const ownerIds = new Set(owners.map(({ id }) => id));
  return data.photos
    .filter(({ ownerId }) => ownerIds.has(ownerId))
    .map((photo) => ({
      id: photo.id,
      ownerType: photo.ownerType,
      ownerId: photo.ownerId,
      order: photo.sortOrder,
      takenAt: photo.takenAt,
      revision: photo.revision,
      image: { path: getDisplayPath(photo), width: photo.width, height: photo.height },
    }));
}

export function toOutgoingSignature(signature: Signature): BundleSignature<OutgoingImage> {
  const { auditId: _auditId, imagePath, ...fields } = signature;
  return { ...fields, image: { path: imagePath } };
}

/** Removes the records whose image is in `missingPaths`, and the references to those signatures. */
export function omitMissingImages(
  bundle: OutgoingBundle,
  missingPaths: ReadonlySet<FilePath>,
): OutgoingBundle {
  const isMissing = ({ image }: { image: OutgoingImage }): boolean => missingPaths.has(image.path);
  const images = {
    omittedPhotoIds: bundle.photos.filter(isMissing).map(({ id }) => id),
    signatures: bundle.signatures.filter((signature) => !isMissing(signature)),
    photos: bundle.photos.filter((photo) => !isMissing(photo)),
  };
  const resolveSignatureId = (signatureId: string | null): string | null =>
    images.signatures.some(({ id }) => id === signatureId) ? signatureId : null;
  if (bundle.kind === 'request') {
    const auditorSignatureId = resolveSignatureId(bundle.audit.auditorSignatureId);
    return { ...bundle, ...images, audit: { ...bundle.audit, auditorSignatureId } };
  }
  const responses = bundle.responses.map((response) => ({
    ...response,
    signatureId: resolveSignatureId(response.signatureId),
  }));
  return { ...bundle, ...images, responses };
}

/** Returns the numbers, ascending, of the findings that show one of `photoIds`. */
export function getFindingNumbersOfPhotos(data: AuditData, photoIds: readonly string[]): number[] {
  const findingIdsByOwnerId = new Map(
    [...data.responses, ...data.reviews].map(({ id, findingId }) => [id, findingId]),
  );
  const findingIds = new Set(
    data.photos
      .filter(({ id }) => photoIds.includes(id))
      .map(({ ownerId }) => findingIdsByOwnerId.get(ownerId) ?? ownerId),
  );
  return data.findings
    .filter(({ id }) => findingIds.has(id))
    .map(({ findingNumber }) => findingNumber)
    .sort((first, second) => first - second);
}
