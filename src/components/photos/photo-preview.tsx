import type { ReactElement } from 'react';

import { getDisplayPath } from '../../domain/owned-photos';
import type { PhotoContent } from '../../domain/records/photo';
import { Row } from '../../ui/stack';
import { Touchable } from '../../ui/touchable';
import { StoredImage } from '../stored-image';
import { PhotoBadge, Thumbnail } from '../thumbnail';
import { usePhotoViewer } from './use-photo-viewer';

interface PhotosProps {
  photos: readonly PhotoContent[];
  /** Names the photos' owner for screen readers, such as "response". */
  ownerName: string;
}

/** The first photo at full width. It is not cropped, because markup can be anywhere on it. */
export function PhotoPreview({
  photos,
  ownerName,
  aspectRatio = 4 / 3,
}: PhotosProps & { aspectRatio?: number }): ReactElement | null {
  const showPhotos = usePhotoViewer();
  const [firstPhoto] = photos;
  if (!firstPhoto) return null;
  return (
    <Touchable
      label={`View ${ownerName} photos`}
      onPress={() => showPhotos({ photos, initialIndex: 0 })}
    >
      <StoredImage path={getDisplayPath(firstPhoto)} contentFit="contain" style={{ aspectRatio }} />
      {photos.length > 1 && <PhotoBadge label={`1/${photos.length}`} />}
    </Touchable>
  );
}

export function PhotoStrip({ photos, ownerName }: PhotosProps): ReactElement | null {
  const showPhotos = usePhotoViewer();
  if (photos.length === 0) return null;
  return (
    <Row wrap>
      {photos.map((photo, index) => (
        <Touchable
          key={photo.id}
          label={`View ${ownerName} photo ${index + 1}`}
          onPress={() => showPhotos({ photos, initialIndex: index })}
        >
          <Thumbnail path={photo.thumbnailPath} />
        </Touchable>
      ))}
    </Row>
  );
}
