import { Image, type ImageContentFit } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { FilePath } from '../domain/file-path';
import { usePlatform } from '../hooks/use-service-context';
import { Icon } from '../ui/icon';
import { createThemedStyles } from '../ui/theme';

interface StoredImageProps {
  path: FilePath;
  /** Omit it if an enclosing control has the label. */
  label?: string;
  contentFit?: ImageContentFit;
  /** Must give the size. */
  style: StyleProp<ViewStyle>;
}

/** Shows a placeholder if the file is missing or unreadable. */
export function StoredImage({
  path,
  label,
  contentFit = 'cover',
  style,
}: StoredImageProps): ReactElement {
  const styles = useStyles();
  const { fileSystem } = usePlatform();
  // A recycled list row receives another path, which must not inherit the failure.
  const [failedPath, setFailedPath] = useState<FilePath | null>(null);
  return (
    <View style={[styles.frame, style]}>
      {failedPath === path ? (
        <View accessible role="img" aria-label="Missing photo">
          <Icon name="image-off" color="secondary" />
        </View>
      ) : (
        <Image
          source={{ uri: fileSystem.getImageUri(path) }}
          recyclingKey={path}
          cachePolicy="memory"
          contentFit={contentFit}
          accessible={label !== undefined}
          accessibilityLabel={label ?? ''}
          onError={() => setFailedPath(path)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: tones.neutral.fill,
  },
}));
