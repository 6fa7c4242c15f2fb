import { maxPhotosPerOwner } from '../../domain/limits';
import { formatCount } from '../../domain/text';
import type { PickedPhotoCounts } from '../../services/photos/add-picked-photos';

export type PhotoSource = 'camera' | 'gallery' | 'recover';

/** Explains why a photo was not added. */
export interface PhotoNotice {
  title: string;
  text: string;
  remedy?: 'openSettings' | 'openCamera';
}

/** The notice for a source that is denied or, for `recover`, has no pending photo. */
export const unavailableSourceNotices: Record<PhotoSource, PhotoNotice> = {
  camera: {
    title: 'Camera access is off',
    text: 'Allow the camera in your phone’s settings to take photos here.',
    remedy: 'openSettings',
  },
  gallery: {
    title: 'Photo access is off',
    text: 'Allow photos in your phone’s settings to choose them from the gallery.',
    remedy: 'openSettings',
  },
  recover: {
    title: 'Please add your last photo again',
    text: 'The app was closed before the photo arrived.',
    remedy: 'openCamera',
  },
};

/** Returns null if every picked file was added. */
export function describeSkippedPhotos(counts: PickedPhotoCounts): PhotoNotice | null {
  const { addedCount, unreadableCount, excessCount, unstoredCount } = counts;
  const skippedCount = unreadableCount + excessCount + unstoredCount;
  if (skippedCount === 0) return null;
  const reasons = [
    excessCount > 0 && `The limit is ${maxPhotosPerOwner} photos.`,
    unreadableCount > 0 &&
      `${formatCount(unreadableCount, 'picture')} could not be read. Try another one.`,
    unstoredCount > 0 && 'This phone is out of space. Free some up and try again.',
  ];
  return {
    title:
      addedCount === 0
        ? 'No photo was added'
        : `Added ${addedCount} of ${addedCount + skippedCount} photos`,
    text: reasons.filter(Boolean).join(' '),
  };
}
