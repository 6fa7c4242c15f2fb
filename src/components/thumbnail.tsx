import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { FilePath } from '../domain/file-path';
import { Icon } from '../ui/icon';
import type { IconName } from '../ui/icons';
import { Text } from '../ui/text';
import { createThemedStyles } from '../ui/theme';
import { photoColors, radii, spacing } from '../ui/tokens';
import { StoredImage } from './stored-image';

interface ThumbnailProps {
  /** With null, `emptyIcon` is shown. */
  path: FilePath | null;
  size?: number;
  /** Shown in a corner if above 1. */
  photoCount?: number;
  emptyIcon?: IconName;
}

export function Thumbnail({
  path,
  size = 68,
  photoCount = 0,
  emptyIcon = 'camera',
}: ThumbnailProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.frame, { width: size, height: size }]}>
      {path ? (
        <StoredImage path={path} style={styles.image} />
      ) : (
        <Icon name={emptyIcon} color="secondary" />
      )}
      {photoCount > 1 && <PhotoBadge label={String(photoCount)} />}
    </View>
  );
}

/** A label in the bottom right corner of the photo that contains it. */
export function PhotoBadge({ label }: { label: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      <Text variant="captionStrong" maxFontSizeMultiplier={1.3} style={styles.badgeText}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.photo,
    backgroundColor: tones.neutral.fill,
  },
  image: { width: '100%', height: '100%' },
  badge: {
    position: 'absolute',
    right: spacing.xs,
    bottom: spacing.xs,
    paddingHorizontal: 6,
    borderRadius: radii.pill,
    backgroundColor: photoColors.badgeFill,
  },
  badgeText: { color: photoColors.badgeText },
}));
