// TEMPORARY: the owner replaces this file and keeps its exported API.
import type { PhotoContent } from '../../domain/records/photo';

export interface PhotoFieldProps {
  photos: readonly PhotoContent[];
  onChange: (photos: PhotoContent[]) => void;
  /** Awaited with true before a picker opens, and with false after `onChange` or a cancel. */
  onAwaitingPhotoChange: (isAwaitingPhoto: boolean) => Promise<void>;
  /** On mount, `camera` opens the camera, and `recover` attaches the picker's pending result. */
  initialAction?: 'camera' | 'recover';
}

export function PhotoField(_props: PhotoFieldProps): null {
  return null;
}
