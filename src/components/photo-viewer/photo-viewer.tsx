import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import type { FilePath } from '../../domain/file-path';
import { getDisplayPath } from '../../domain/owned-photos';
import type { PhotoContent } from '../../domain/records/photo';
import { BottomBar } from '../../ui/bottom-bar';
import { IconButton } from '../../ui/icon-button';
import { SegmentedControl } from '../../ui/segmented-control';
import { spacing } from '../../ui/tokens';
import { useDialogs } from '../../ui/use-dialogs';
import { useAnnotator } from '../annotator/use-annotator';
import { PhotoScreen } from '../drawing/photo-screen';
import { PhotoPage } from './photo-page';

export interface PhotoViewerRequest {
  photos: readonly PhotoContent[];
  initialIndex: number;
  /** Enables "Annotate" and "Remove". Receives the whole new list. */
  onChange?: (photos: PhotoContent[]) => void;
}

interface PhotoViewerProps extends PhotoViewerRequest {
  onClose: () => void;
}

const versionOptions = [
  { value: 'annotated', label: 'Annotated' },
  { value: 'original', label: 'Original' },
] as const;

type PhotoVersion = (typeof versionOptions)[number]['value'];

export function PhotoViewer({
  photos: initialPhotos,
  initialIndex,
  onChange,
  onClose,
}: PhotoViewerProps): ReactElement | null {
  const { confirm } = useDialogs();
  const openAnnotator = useAnnotator();
  const galleryRef = useRef<GalleryRefType>(null);
  const [photos, setPhotos] = useState([...initialPhotos]);
  const [index, setIndex] = useState(initialIndex);
  const [version, setVersion] = useState<PhotoVersion>('annotated');
  const [missingPaths, setMissingPaths] = useState<FilePath[]>([]);
  const currentPhoto = photos[index];
  if (!currentPhoto) return null;

  function getShownPath(photo: PhotoContent): FilePath {
    return version === 'annotated' ? getDisplayPath(photo) : photo.filePath;
  }

  function showPhoto(nextIndex: number): void {
    setIndex(nextIndex);
    galleryRef.current?.setIndex(nextIndex);
  }

  function updatePhotos(nextPhotos: PhotoContent[]): void {
    setPhotos(nextPhotos);
    onChange?.(nextPhotos);
  }

  async function annotatePhoto(photo: PhotoContent): Promise<void> {
    const annotatedPhoto = await openAnnotator(photo);
    if (!annotatedPhoto) return;
    setVersion('annotated');
    updatePhotos(photos.map((candidate) => (candidate === photo ? annotatedPhoto : candidate)));
  }

  async function removePhoto(photo: PhotoContent): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Remove this photo?',
      message: photo.annotatedPath ? 'Its markup is removed with it.' : undefined,
      confirmLabel: 'Remove photo',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const remainingPhotos = photos.filter((candidate) => candidate !== photo);
    updatePhotos(remainingPhotos);
    if (remainingPhotos.length === 0) onClose();
    else setIndex(Math.min(index, remainingPhotos.length - 1));
  }

  const isOriginalMissing = missingPaths.includes(currentPhoto.filePath);
  const isAnnotated = currentPhoto.annotatedPath !== null;
  // The control stays while paging, so that the viewport keeps its size.
  const hasVersionControl = photos.some(({ annotatedPath }) => annotatedPath !== null);

  return (
    <PhotoScreen
      label="Photo viewer"
      title={`${index + 1} of ${photos.length}`}
      onClose={onClose}
      actions={
        photos.length > 1 && (
          <>
            <IconButton
              icon="chevron-left"
              label="Previous photo"
              isDisabled={index === 0}
              onPress={() => showPhoto(index - 1)}
            />
            <IconButton
              icon="chevron-right"
              label="Next photo"
              isDisabled={index === photos.length - 1}
              onPress={() => showPhoto(index + 1)}
            />
          </>
        )
      }
      bottomBar={
        (hasVersionControl || onChange) && (
          <BottomBar
            hint={onChange && isOriginalMissing ? 'A missing photo cannot be annotated' : undefined}
            secondary={
              onChange && {
                label: 'Remove',
                icon: 'trash',
                variant: 'danger',
                onPress: () => void removePhoto(currentPhoto),
              }
            }
            primary={
              onChange && {
                label: 'Annotate',
                icon: 'pen',
                isDisabled: isOriginalMissing,
                onPress: () => void annotatePhoto(currentPhoto),
              }
            }
          >
            {hasVersionControl && (
              <SegmentedControl
                label="Photo version"
                options={versionOptions}
                value={isAnnotated ? version : 'original'}
                isDisabled={!isAnnotated}
                onChange={setVersion}
              />
            )}
          </BottomBar>
        )
      }
    >
      {(viewportSize) => (
        <Gallery
          // Gallery keeps its scroll position when `data` shrinks, so a removal remounts it.
          key={photos.length}
          ref={galleryRef}
          data={photos}
          keyExtractor={({ id }) => id}
          initialIndex={index}
          onIndexChange={setIndex}
          windowSize={3}
          gap={spacing.lg}
          tapOnEdgeToItem={false}
          maxScale={4}
          renderItem={(photo, photoIndex) => {
            const path = getShownPath(photo);
            return (
              <View aria-hidden={photoIndex !== index}>
                <PhotoPage
                  path={path}
                  photoSize={photo}
                  viewportSize={viewportSize}
                  label={`${path === photo.filePath ? 'Photo' : 'Annotated photo'} ${photoIndex + 1}`}
                  isMissing={missingPaths.includes(path)}
                  onError={() => setMissingPaths((paths) => [...paths, path])}
                />
              </View>
            );
          }}
        />
      )}
    </PhotoScreen>
  );
}
