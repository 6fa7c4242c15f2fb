import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { ActivityIndicator, useWindowDimensions, View } from 'react-native';

import { maxPhotosPerOwner } from '../../domain/limits';
import { useOpenSystemSettings } from '../../hooks/use-open-system-settings';
import { Banner } from '../../ui/banner';
import { Icon } from '../../ui/icon';
import type { IconName } from '../../ui/icons';
import { Row, Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { createThemedStyles, useTheme } from '../../ui/theme';
import { radii, sizes, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { Thumbnail } from '../thumbnail';
import { usePhotoPicking, type PhotoPickingOptions } from './use-photo-picking';
import { usePhotoViewer } from './use-photo-viewer';

export interface PhotoFieldProps extends PhotoPickingOptions {
  /** On mount, `camera` opens the camera, and `recover` attaches the picker's pending result. */
  initialAction?: 'camera' | 'recover';
}

const minTileSize = 64;
const maxTileSize = 96;
const sourceTileWidth = 64;
/** `Text` grows no further than this. */
const maxFontScale = 2;

/** Returns the largest size up to `maxTileSize` at which whole tiles fill `rowWidth`. */
function getTileSize(rowWidth: number): number {
  const columnCount = Math.ceil((rowWidth + spacing.sm) / (maxTileSize + spacing.sm));
  return Math.max(minTileSize, Math.floor((rowWidth + spacing.sm) / columnCount - spacing.sm));
}

/** The photos of one record. Give it that record's id as `key` if the record can change. */
export function PhotoField({ initialAction, ...options }: PhotoFieldProps): ReactElement {
  const { photos, onChange } = options;
  const styles = useStyles();
  const { colors } = useTheme();
  const openViewer = usePhotoViewer();
  const openSettings = useOpenSystemSettings();
  const { pickPhotos, isPicking, processingCount, notice } = usePhotoPicking(options);
  const { width: windowWidth, fontScale } = useWindowDimensions();
  // A common starting width keeps both tiles equal, whatever their labels.
  const sourceWidth = sourceTileWidth * Math.min(fontScale, maxFontScale);
  const [rowWidth, setRowWidth] = useState(windowWidth - 2 * spacing.lg);
  const tileSize = getTileSize(rowWidth);
  // Without a flexBasis, Yoga measures a row of growing tiles at full width, so it always wraps.
  const sourcesSize = { minHeight: tileSize, flexBasis: 2 * sourceWidth + spacing.sm };
  const isFull = photos.length + processingCount >= maxPhotosPerOwner;

  const runInitialAction = useEffectEvent(() => initialAction && pickPhotos(initialAction));
  useEffect(() => {
    runInitialAction();
  }, []);

  const actionsByRemedy = {
    openCamera: { label: 'Take it again', onPress: () => pickPhotos('camera') },
    openSettings: { label: 'Open settings', onPress: openSettings },
  };

  return (
    <Stack gap="sm">
      <Row
        wrap
        align="stretch"
        // A covered screen reports a width of 0.
        onLayout={({ nativeEvent }) => setRowWidth(nativeEvent.layout.width || rowWidth)}
      >
        {photos.map((photo, index) => (
          <Touchable
            key={photo.id}
            label={`Photo ${index + 1} of ${photos.length}`}
            // The viewer returns a whole list, which would omit a photo that is still processing.
            isDisabled={isPicking}
            onPress={() => openViewer({ photos, initialIndex: index, onChange })}
          >
            <Thumbnail path={photo.thumbnailPath} size={tileSize} />
          </Touchable>
        ))}
        {Array.from({ length: processingCount }, (_, index) => (
          <View key={index} style={[styles.placeholder, { width: tileSize, height: tileSize }]}>
            <ActivityIndicator aria-label="Adding photo" color={colors.accent} />
          </View>
        ))}
        {!isFull && (
          <Row align="stretch" style={[styles.sources, sourcesSize]}>
            <SourceTile
              icon="camera"
              label="Camera"
              width={sourceWidth}
              isDisabled={isPicking}
              onPress={() => pickPhotos('camera')}
            />
            <SourceTile
              icon="image"
              label="Gallery"
              width={sourceWidth}
              isDisabled={isPicking}
              onPress={() => pickPhotos('gallery')}
            />
          </Row>
        )}
      </Row>
      {isFull && !notice && (
        <Text variant="caption" color="secondary">
          {`${maxPhotosPerOwner} photos is the limit. Remove one to add another.`}
        </Text>
      )}
      {notice && (
        <Banner
          tone="warning"
          title={notice.title}
          text={notice.text}
          action={notice.remedy && actionsByRemedy[notice.remedy]}
        />
      )}
    </Stack>
  );
}

interface SourceTileProps {
  icon: IconName;
  label: string;
  width: number;
  isDisabled: boolean;
  onPress: () => void;
}

function SourceTile({ icon, label, width, isDisabled, onPress }: SourceTileProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      isDisabled={isDisabled}
      onPress={onPress}
      style={[styles.sourceTile, { width }]}
    >
      <Icon name={icon} size={24} color="info" />
      <Text variant="captionStrong" color="info">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.photo,
    backgroundColor: tones.neutral.fill,
  },
  sources: { flexGrow: 1 },
  sourceTile: {
    flexGrow: 1,
    minWidth: sizes.primaryTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.photo,
    backgroundColor: tones.info.fill,
  },
}));
