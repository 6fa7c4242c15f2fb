import type { AuditData } from './audit-data';
import { UserFacingError } from './errors';
import type { FilePath } from './file-path';
import { maxPhotosPerOwner } from './limits';
import { groupRecords, indexById, sortByOrder } from './record-list';
import { photoContentSchema, type Photo, type PhotoContent } from './records/photo';
import { getNextRevision } from './revision';

type PhotoOwner = Pick<Photo, 'ownerType' | 'ownerId'>;

/** Returns the annotated image if there is one. */
export function getDisplayPath(photo: Pick<PhotoContent, 'filePath' | 'annotatedPath'>): FilePath {
  return photo.annotatedPath ?? photo.filePath;
}

export function getOwnedPhotos(data: AuditData, ownerId: string): Photo[] {
  return sortByOrder(data.photos.filter((photo) => photo.ownerId === ownerId));
}

export function groupPhotosByOwnerId(data: AuditData): Map<string, Photo[]> {
  return groupRecords(sortByOrder(data.photos), ({ ownerId }) => ownerId);
}

/** Image files are immutable, so equal paths mean equal images. */
export function arePhotosEqual(
  first: readonly PhotoContent[],
  second: readonly PhotoContent[],
): boolean {
  return first.map(getDisplayPath).join() === second.map(getDisplayPath).join();
}

export function replaceOwnedPhotos(
  data: AuditData,
  owner: PhotoOwner,
  contents: readonly PhotoContent[],
  epochMs: number,
): AuditData {
  if (contents.length > maxPhotosPerOwner) {
    throw new UserFacingError('Too many photos', `Keep at most ${maxPhotosPerOwner} photos.`);
  }
  const storedPhotosById = indexById(getOwnedPhotos(data, owner.ownerId));
  const photos = contents.map((content, sortOrder): Photo => {
    const stored = storedPhotosById.get(content.id);
    if (stored && arePhotosEqual([stored], [content])) return { ...stored, sortOrder };
    return {
      ...photoContentSchema.parse(content),
      ...owner,
      auditId: data.audit.id,
      sortOrder,
      revision: getNextRevision(stored?.revision ?? 0, epochMs),
    };
  });
  const otherPhotos = data.photos.filter(({ ownerId }) => ownerId !== owner.ownerId);
  return { ...data, photos: [...otherPhotos, ...photos] };
}
