import { addNativeFile, cacheUri, nativeFiles } from './native-file-system';

import { createPhotoPicker } from '../../../src/platform/phone/photo-picker';
import { createPickedFileStore } from '../../../src/platform/phone/picked-file-store';

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
}));

const nativePicker = jest.requireMock('expo-image-picker');

function createPicker() {
  return createPhotoPicker(createPickedFileStore());
}

function buildNativeResult(...firstBytes: number[]) {
  const assets = firstBytes.map((byte) => ({
    uri: addNativeFile(`${cacheUri}/ImagePicker/${byte}.jpg`, [byte]),
  }));
  return { canceled: false, assets };
}

function readFirstBytes(files: { uri: string }[]) {
  return files.map(({ uri }) => nativeFiles.get(uri)?.[0]);
}

it('does not open the camera without permission', async () => {
  nativePicker.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });

  expect(await createPicker().takePhoto()).toEqual({ status: 'permissionDenied' });
  expect(nativePicker.launchCameraAsync).not.toHaveBeenCalled();
});

it('reports a storage permission that is refused at camera launch', async () => {
  nativePicker.launchCameraAsync.mockRejectedValueOnce({ code: 'ERR_USER_REJECTED_PERMISSIONS' });

  expect(await createPicker().takePhoto()).toEqual({ status: 'permissionDenied' });
});

it('reports a cancelled camera', async () => {
  nativePicker.launchCameraAsync.mockResolvedValueOnce({ canceled: true, assets: null });

  expect(await createPicker().takePhoto()).toEqual({ status: 'cancelled' });
});

it("deletes the camera's original file", async () => {
  const originalUri = addNativeFile(`${cacheUri}/ImagePicker/original.jpg`);
  nativePicker.launchCameraAsync.mockResolvedValueOnce(buildNativeResult(1));

  await createPicker().takePhoto();

  expect(nativeFiles.has(originalUri)).toBe(false);
});

it('returns a content URI from the gallery unchanged', async () => {
  const assets = [{ uri: 'content://media/1' }];
  nativePicker.launchImageLibraryAsync.mockResolvedValueOnce({ canceled: false, assets });

  expect(await createPicker().pickPhotos(1)).toEqual({ status: 'picked', files: assets });
});

it('returns gallery photos in selection order', async () => {
  nativePicker.launchImageLibraryAsync.mockResolvedValueOnce(buildNativeResult(3, 1, 2));

  const result = await createPicker().pickPhotos(3);

  expect(result.status === 'picked' && readFirstBytes(result.files)).toEqual([3, 1, 2]);
});

it('rejects a selectionLimit of 0, which the picker treats as unlimited', async () => {
  await expect(createPicker().pickPhotos(0)).rejects.toThrow(RangeError);
});

it('recovers a photo that was pending at process termination', async () => {
  nativePicker.getPendingResultAsync.mockResolvedValueOnce(buildNativeResult(7));

  expect(readFirstBytes(await createPicker().getPendingPhotos())).toEqual([7]);
});

it('returns no photos when no result is pending', async () => {
  nativePicker.getPendingResultAsync.mockResolvedValueOnce(null);

  expect(await createPicker().getPendingPhotos()).toEqual([]);
});

it('rejects when the pending result is an error', async () => {
  nativePicker.getPendingResultAsync.mockResolvedValueOnce({ code: 'ERR_READ', message: 'failed' });

  await expect(createPicker().getPendingPhotos()).rejects.toThrow('ERR_READ');
});
