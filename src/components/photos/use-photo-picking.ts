import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { maxPhotosPerOwner } from '../../domain/limits';
import type { PhotoContent } from '../../domain/records/photo';
import { useAction } from '../../hooks/use-action';
import type { PhotoPicker, PhotoPickerResult } from '../../platform/images';
import { addPickedPhotos } from '../../services/photos/add-picked-photos';
import type { ServiceContext } from '../../services/service-context';
import { useToast } from '../../ui/toast';
import {
  describeSkippedPhotos,
  unavailableSourceNotices,
  type PhotoNotice,
  type PhotoSource,
} from './photo-notice';

export interface PhotoPickingOptions {
  photos: readonly PhotoContent[];
  onChange: (photos: PhotoContent[]) => void;
  /** Awaited with true before a picker opens, and with false after `onChange` or a cancel. */
  onAwaitingPhotoChange: (isAwaitingPhoto: boolean) => Promise<void>;
}

export interface PhotoPicking {
  pickPhotos: (source: PhotoSource) => void;
  /** True from the opening of a picker until its last photo is stored. */
  isPicking: boolean;
  processingCount: number;
  notice: PhotoNotice | null;
}

async function openSource(
  photoPicker: PhotoPicker,
  source: PhotoSource,
  capacity: number,
): Promise<PhotoPickerResult | { status: 'noPendingPhoto' }> {
  if (source === 'camera') return photoPicker.takePhoto();
  if (source === 'gallery') return photoPicker.pickPhotos(capacity);
  const files = await photoPicker.getPendingPhotos();
  return files.length > 0 ? { status: 'picked', files } : { status: 'noPendingPhoto' };
}

export function usePhotoPicking(options: PhotoPickingOptions): PhotoPicking {
  const { runAction, isPending } = useAction();
  const { showToast } = useToast();
  const [processingCount, setProcessingCount] = useState(0);
  const [notice, setNotice] = useState<PhotoNotice | null>(null);
  // The owner can re-render with new callbacks while a picker is open.
  const optionsRef = useRef(options);
  useEffect(() => {
    optionsRef.current = options;
  });

  async function addPhotos(context: ServiceContext, source: PhotoSource): Promise<void> {
    let { photos } = optionsRef.current;
    const capacity = maxPhotosPerOwner - photos.length;
    const result = await openSource(context.platform.photoPicker, source, capacity);
    if (result.status === 'cancelled') return;
    if (result.status !== 'picked') return setNotice(unavailableSourceNotices[source]);
    setProcessingCount(Math.min(result.files.length, capacity));
    const counts = await addPickedPhotos(context, result.files, capacity, (photo) => {
      photos = [...photos, photo];
      optionsRef.current.onChange([...photos]);
      setProcessingCount((count) => count - 1);
    });
    const skippedNotice = describeSkippedPhotos(counts);
    setNotice(skippedNotice);
    // A save that was waiting for these photos closes the editor, and the notice with it.
    if (skippedNotice) showToast(`${skippedNotice.title}. Check the photos.`, 'triangle-alert');
  }

  function pickPhotos(source: PhotoSource): void {
    if (source !== 'recover' && options.photos.length >= maxPhotosPerOwner) return;
    Keyboard.dismiss();
    void runAction(async (context) => {
      setNotice(null);
      try {
        await optionsRef.current.onAwaitingPhotoChange(true);
        await addPhotos(context, source);
      } finally {
        setProcessingCount(0);
        await optionsRef.current.onAwaitingPhotoChange(false);
      }
    }, 'Could not add the photo');
  }

  return { pickPhotos, isPicking: isPending, processingCount, notice };
}
