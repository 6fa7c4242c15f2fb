// TEMPORARY: the owner replaces this file and keeps its exported API.
import type { PhotoContent } from '../../domain/records/photo';

export interface PhotoViewerRequest {
  photos: readonly PhotoContent[];
  initialIndex: number;
  /** Enables "Annotate" and "Remove". Receives the whole new list. */
  onChange?: (photos: PhotoContent[]) => void;
}

export function usePhotoViewer(): (request: PhotoViewerRequest) => void {
  return () => undefined;
}
