import type { AuditData } from '../audit-data';
import type { FilePath } from '../file-path';
import { indexById } from '../record-list';
import type { Photo } from '../records/photo';
import type { Signature } from '../records/signature';
import type { BundlePhoto, BundleSignature, IncomingImage } from './bundle';

/** The size in bytes of stored image files. A missing or damaged file has no entry. */
export type StoredFileSizes = ReadonlyMap<FilePath, number>;

function isPreferred(
  { revision, image, ownerType }: BundlePhoto<IncomingImage>,
  stored: Photo,
  fileSizes: StoredFileSizes,
): boolean {
  // Responses and reviews are immutable, so only a finding's photo has a later revision.
  if (revision !== stored.revision) return ownerType === 'finding' && revision > stored.revision;
  const storedByteCount = fileSizes.get(stored.filePath);
  if (storedByteCount === undefined) return true;
  const pixelDifference = image.width * image.height - stored.width * stored.height;
  return (pixelDifference || image.byteCount - storedByteCount) > 0;
}

/** Returns the union. Of two copies, the later revision wins, and then the larger image. */
export function mergePhotos(
  data: AuditData,
  incomingPhotos: readonly BundlePhoto<IncomingImage>[],
  fileSizes: StoredFileSizes,
): Photo[] {
  const photosById = indexById(data.photos);
  for (const incoming of incomingPhotos) {
    const stored = photosById.get(incoming.id);
    if (stored && !isPreferred(incoming, stored, fileSizes)) continue;
    const { order, image, ...fields } = incoming;
    photosById.set(incoming.id, {
      auditId: data.audit.id,
      sortOrder: stored?.sortOrder ?? order,
      filePath: image.path,
      annotatedPath: null,
      thumbnailPath: image.thumbnailPath,
      markup: [],
      width: image.width,
      height: image.height,
      // A leading spread would make V8 allocate a hidden class for each photo.
      ...fields,
    });
  }
  return [...photosById.values()];
}

/** Returns the union. A stored signature never changes, except that a missing file is restored. */
export function mergeSignatures(
  data: AuditData,
  incomingSignatures: readonly BundleSignature<IncomingImage>[],
  fileSizes: StoredFileSizes,
): Signature[] {
  const signaturesById = indexById(data.signatures);
  for (const { image, ...fields } of incomingSignatures) {
    const stored = signaturesById.get(fields.id);
    if (stored && fileSizes.has(stored.imagePath)) continue;
    signaturesById.set(fields.id, {
      ...(stored ?? fields),
      auditId: data.audit.id,
      imagePath: image.path,
    });
  }
  return [...signaturesById.values()];
}
