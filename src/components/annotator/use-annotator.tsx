import { createRef } from 'react';

import type { PhotoContent } from '../../domain/records/photo';
import { useOverlay } from '../../ui/overlay';
import { Annotator, type AnnotatorHandle } from './annotator';

/** The returned function resolves with the changed photo, or with undefined if it is unchanged. */
export function useAnnotator(): (photo: PhotoContent) => Promise<PhotoContent | undefined> {
  const { showOverlay } = useOverlay();
  return (photo) => {
    const annotatorRef = createRef<AnnotatorHandle>();
    return showOverlay<PhotoContent>(
      (close) => <Annotator ref={annotatorRef} photo={photo} onClose={close} />,
      { confirmDismiss: async () => annotatorRef.current?.confirmClose() ?? true },
    );
  };
}
