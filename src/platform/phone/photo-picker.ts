import {
  getPendingResultAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import type { PhotoPicker, PhotoPickerResult } from '../images';
import { hasErrorCode } from './error-code';
import { deleteExpiredDirectory, type PickedFileStore } from './picked-file-store';

// Below quality 1 the picker decodes and compresses the photo at full resolution.
const pickerOptions: ImagePickerOptions = { mediaTypes: ['images'], quality: 1 };

export function createPhotoPicker(pickedFileStore: PickedFileStore): PhotoPicker {
  async function convertResult(result: ImagePickerResult): Promise<PhotoPickerResult> {
    if (result.canceled) return { status: 'cancelled' };
    const files = await pickedFileStore.moveFiles(result.assets.map((asset) => asset.uri));
    // Android returns a copy of a camera photo and leaves the original, with its GPS tags.
    await deleteExpiredDirectory('cache/ImagePicker');
    return { status: 'picked', files };
  }

  return {
    async takePhoto() {
      const permission = await requestCameraPermissionsAsync();
      if (!permission.granted) return { status: 'permissionDenied' };
      try {
        return await convertResult(await launchCameraAsync(pickerOptions));
      } catch (error) {
        // Android 9 and earlier also ask for the storage permission when the camera launches.
        if (hasErrorCode(error, 'ERR_USER_REJECTED_PERMISSIONS')) {
          return { status: 'permissionDenied' };
        }
        throw error;
      }
    },

    async pickPhotos(selectionLimit) {
      // The picker interprets 0 as unlimited.
      if (selectionLimit < 1) throw new RangeError(`selectionLimit ${selectionLimit} is below 1`);
      const result = await launchImageLibraryAsync({
        ...pickerOptions,
        allowsMultipleSelection: selectionLimit > 1,
        orderedSelection: true,
        selectionLimit,
      });
      return convertResult(result);
    },

    async getPendingPhotos() {
      const pendingResult = await getPendingResultAsync();
      if (pendingResult === null) return [];
      if ('code' in pendingResult) {
        throw new Error(
          `Pending picker result has code ${pendingResult.code}: ${pendingResult.message}`,
        );
      }
      const result = await convertResult(pendingResult);
      return result.status === 'picked' ? result.files : [];
    },
  };
}
