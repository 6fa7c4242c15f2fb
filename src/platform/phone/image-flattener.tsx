import { type ReactElement, useRef, useSyncExternalStore } from 'react';
import { Image, PixelRatio, StyleSheet, View } from 'react-native';

import type { FilePath } from '../../domain/file-path';
import type { ImageSize } from '../images';
import { viewCapture } from './view-capture';

const loadTimeoutMs = 20_000;

interface FlatteningJob {
  sourceUri: string;
  size: ImageSize;
  onLoad: (view: View) => void;
  onError: (error: Error) => void;
}

let activeJob: FlatteningJob | null = null;
const jobListeners = new Set<() => void>();

function setActiveJob(job: FlatteningJob | null): void {
  activeJob = job;
  jobListeners.forEach((listener) => listener());
}

function subscribeToJob(listener: () => void): () => void {
  jobListeners.add(listener);
  return () => jobListeners.delete(listener);
}

/**
 * Writes a PNG of the image on a white background. The image manipulator has no background option,
 * and Android encodes transparent pixels as black. `ImageFlattenerHost` must be mounted, and the
 * caller serializes calls.
 */
export async function flattenImage(
  sourceUri: string,
  size: ImageSize,
  targetPath: FilePath,
): Promise<void> {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  try {
    const view = await new Promise<View>((resolve, reject) => {
      timeoutId = setTimeout(
        () => reject(new Error(`sourceUri ${sourceUri} did not load within ${loadTimeoutMs} ms`)),
        loadTimeoutMs,
      );
      setActiveJob({ sourceUri, size, onLoad: resolve, onError: reject });
    });
    await viewCapture.captureView(view, { targetPath, format: 'png', size });
  } finally {
    clearTimeout(timeoutId);
    setActiveJob(null);
  }
}

/** Renders the image that `flattenImage` captures, outside the visible area. */
export function ImageFlattenerHost(): ReactElement | null {
  const job = useSyncExternalStore(subscribeToJob, () => activeJob);
  const viewRef = useRef<View>(null);
  if (job === null) return null;

  const layoutSize = {
    width: job.size.width / PixelRatio.get(),
    height: job.size.height / PixelRatio.get(),
  };

  return (
    <View
      key={job.sourceUri}
      ref={viewRef}
      collapsable={false}
      aria-hidden
      style={[styles.canvas, layoutSize]}
    >
      <Image
        source={{ uri: job.sourceUri }}
        style={layoutSize}
        resizeMode="stretch"
        fadeDuration={0}
        onLoad={() => viewRef.current && job.onLoad(viewRef.current)}
        onError={() => job.onError(new Error(`sourceUri ${job.sourceUri} failed to load`))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', top: 0, right: '100%', backgroundColor: 'white' },
});
