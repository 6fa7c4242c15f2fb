import { LowStorageError } from '../../domain/errors';
import type { PhotoContent } from '../../domain/records/photo';
import type { ExternalFile } from '../../platform/file-system';
import type { ServiceContext } from '../service-context';
import { createPhoto } from './create-photo';

export interface PickedPhotoCounts {
  addedCount: number;
  /** Files that could not be decoded. */
  unreadableCount: number;
  /** Files that were skipped because `capacity` was reached. */
  excessCount: number;
  /** Files that were skipped because the disk is full. */
  unstoredCount: number;
}

/**
 * Stores at most `capacity` of `files` and passes each to `onPhoto`. Files are decoded one at a
 * time, so that memory holds a single full-size bitmap. A failed file does not affect the others.
 */
export async function addPickedPhotos(
  context: ServiceContext,
  files: readonly ExternalFile[],
  capacity: number,
  onPhoto: (photo: PhotoContent) => void,
): Promise<PickedPhotoCounts> {
  const counts = { addedCount: 0, unreadableCount: 0, excessCount: 0, unstoredCount: 0 };
  for (const file of files) {
    if (counts.addedCount >= capacity) {
      counts.excessCount += 1;
      continue;
    }
    try {
      onPhoto(await createPhoto(context, file));
      counts.addedCount += 1;
    } catch (error) {
      if (error instanceof LowStorageError) counts.unstoredCount += 1;
      else counts.unreadableCount += 1;
    }
  }
  return counts;
}
