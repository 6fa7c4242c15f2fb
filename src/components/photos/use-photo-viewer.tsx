import { useCallback } from 'react';

import { useOverlay } from '../../ui/overlay';
import { PhotoViewer, type PhotoViewerRequest } from '../photo-viewer/photo-viewer';

export function usePhotoViewer(): (request: PhotoViewerRequest) => void {
  const { showOverlay } = useOverlay();
  return useCallback(
    (request) => void showOverlay((close) => <PhotoViewer {...request} onClose={() => close()} />),
    [showOverlay],
  );
}
