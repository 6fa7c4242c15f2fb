import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Image, StyleSheet, type View } from 'react-native';

import { UserFacingError } from '../../domain/errors';
import type { FilePath } from '../../domain/file-path';
import type { MarkupShape } from '../../domain/records/markup';
import type { PhotoContent } from '../../domain/records/photo';
import { usePlatform } from '../../hooks/use-service-context';
import { ExportView, getExportScale } from '../drawing/export-view';
import { MarkupLayer } from './markup-layer';

const loadTimeoutMs = 20_000;

interface ExportRequest {
  photo: PhotoContent;
  markup: readonly MarkupShape[];
  onReady: (view: View) => void;
  onError: (error: Error) => void;
}

interface MarkupCapture {
  /** Render it. It is null except during a capture, because it holds a full-size bitmap. */
  exportView: ReactElement | null;
  /** Writes the original of the photo with `markup` on top, at the photo's own size. */
  captureMarkup: (markup: readonly MarkupShape[], targetPath: FilePath) => Promise<void>;
}

function createLoadError(): UserFacingError {
  return new UserFacingError(
    'Could not open the photo',
    'Your markup is still here. Try saving again. If the photo is missing, remove it and take a new one.',
  );
}

function PhotoExportView({ photo, markup, onReady, onError }: ExportRequest): ReactElement {
  const { fileSystem } = usePlatform();
  const viewRef = useRef<View>(null);
  const [hasLayout, setHasLayout] = useState(false);
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    const timeoutId = setTimeout(() => onError(createLoadError()), loadTimeoutMs);
    return () => clearTimeout(timeoutId);
  }, [onError]);

  useEffect(() => {
    if (!hasLayout || !isLoaded) return;
    // The load event can precede the frame that draws the image.
    const frameId = requestAnimationFrame(() => viewRef.current && onReady(viewRef.current));
    return () => cancelAnimationFrame(frameId);
  }, [hasLayout, isLoaded, onReady]);

  return (
    <ExportView ref={viewRef} testID="export-view" size={photo} onLayout={() => setHasLayout(true)}>
      <Image
        testID="export-image"
        source={{ uri: fileSystem.getImageUri(photo.filePath) }}
        resizeMode="stretch"
        fadeDuration={0}
        onLoad={() => setIsLoaded(true)}
        onError={() => onError(createLoadError())}
        style={styles.image}
      />
      <MarkupLayer markup={markup} photoSize={photo} scale={getExportScale()} />
    </ExportView>
  );
}

export function useMarkupCapture(photo: PhotoContent): MarkupCapture {
  const { viewCapture } = usePlatform();
  const [request, setRequest] = useState<ExportRequest | null>(null);
  return {
    exportView: request && <PhotoExportView {...request} />,
    async captureMarkup(markup, targetPath) {
      try {
        const view = await new Promise<View>((onReady, onError) =>
          setRequest({ photo, markup, onReady, onError }),
        );
        const size = { width: photo.width, height: photo.height };
        await viewCapture.captureView(view, { targetPath, format: 'jpg', size });
      } finally {
        setRequest(null);
      }
    },
  };
}

const styles = StyleSheet.create({ image: { width: '100%', height: '100%' } });
