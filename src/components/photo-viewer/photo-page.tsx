import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { FilePath } from '../../domain/file-path';
import { getFitScale, scaleSize, type Size } from '../../domain/stroke-geometry';
import { usePlatform } from '../../hooks/use-service-context';
import { EmptyState } from '../../ui/empty-state';

interface PhotoPageProps {
  path: FilePath;
  photoSize: Size;
  viewportSize: Size;
  /** Accessible name. */
  label: string;
  isMissing: boolean;
  onError: () => void;
}

export function PhotoPage({
  path,
  photoSize,
  viewportSize,
  label,
  isMissing,
  onError,
}: PhotoPageProps): ReactElement {
  const { fileSystem } = usePlatform();
  if (isMissing) {
    return (
      <View style={{ width: viewportSize.width }}>
        <EmptyState
          icon="image-off"
          tone="neutral"
          title="This photo is missing"
          text="Its file is no longer on this phone. A backup may still have it."
        />
      </View>
    );
  }
  return (
    <Image
      source={{ uri: fileSystem.getImageUri(path) }}
      // An image that is decoded at the size of its view blurs when zoomed.
      allowDownscaling={false}
      cachePolicy="none"
      contentFit="contain"
      accessible
      accessibilityLabel={label}
      onError={onError}
      style={scaleSize(photoSize, getFitScale(photoSize, viewportSize))}
    />
  );
}
