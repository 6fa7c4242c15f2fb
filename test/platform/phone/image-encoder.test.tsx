import { addNativeFile, cacheUri, documentUri, nativeFiles } from './native-file-system';

import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Image, PixelRatio, StyleSheet } from 'react-native';

import { imageEncoder } from '../../../src/platform/phone/image-encoder';
import { ImageFlattenerHost } from '../../../src/platform/phone/image-flattener';

jest.mock('expo-image', () => ({ Image: { loadAsync: jest.fn(), clearDiskCache: jest.fn() } }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(), releaseCapture: jest.fn() }));

const { loadAsync } = jest.requireMock('expo-image').Image;
const { manipulate } = jest.requireMock('expo-image-manipulator').ImageManipulator;
const { captureRef, releaseCapture } = jest.requireMock('react-native-view-shot');
const release = jest.fn();
const saveAsync = jest.fn();

const jpegBytes = [0xff, 0xd8, 0x00, 0xff, 0xd9];
const pngBytes = Buffer.from('\x89PNG', 'latin1');
const heicBytes = Buffer.from('\0\0\0\x18ftypheic', 'latin1');
const outputSize = { width: 2048, height: 1536 };
const sourceUri = `${cacheUri}/source`;
const targetUri = `${documentUri}/photo.jpg`;

function encodeSource(sourceBytes: ArrayLike<number>) {
  return imageEncoder.encodeJpeg({
    source: { uri: addNativeFile(sourceUri, sourceBytes) },
    targetPath: 'documents/photo.jpg',
    maxEdgePx: 2048,
    quality: 0.8,
  });
}

function saveOutput(format: string, bytes: ArrayLike<number>) {
  return {
    uri: addNativeFile(`${cacheUri}/ImageManipulator/output.${format}`, bytes),
    ...outputSize,
  };
}

beforeEach(() => {
  loadAsync.mockResolvedValue({ release });
  manipulate.mockReturnValue({ release, renderAsync: async () => ({ release, saveAsync }) });
  saveAsync.mockImplementation(async ({ format }) =>
    saveOutput(format, format === 'jpeg' ? jpegBytes : pngBytes),
  );
  captureRef.mockImplementation(async () => addNativeFile('file:///tmp/capture.png', pngBytes));
  releaseCapture.mockImplementation((uri: string) => nativeFiles.delete(uri));
});

describe('an opaque source', () => {
  it.each([
    ['JPEG', jpegBytes],
    ['HEIC', heicBytes],
  ])('is encoded from %s in one pass', async (_formatName, sourceBytes) => {
    await encodeSource(sourceBytes);

    expect(saveAsync.mock.calls).toEqual([[{ format: 'jpeg', compress: 0.8 }]]);
  });

  it('is downsampled while it is decoded', async () => {
    await encodeSource(jpegBytes);

    expect(loadAsync).toHaveBeenCalledWith(sourceUri, { maxWidth: 2048, maxHeight: 2048 });
  });

  it('yields the size of the output', async () => {
    expect(await encodeSource(jpegBytes)).toEqual(outputSize);
  });

  it('is rejected without leaving a file if the output is truncated', async () => {
    saveAsync.mockImplementationOnce(async () => saveOutput('jpeg', jpegBytes.slice(0, 3)));

    await expect(encodeSource(jpegBytes)).rejects.toThrow('end-of-image marker');
    expect([...nativeFiles.keys()]).toEqual([sourceUri]);
  });

  it('releases the three native objects after a failure', async () => {
    saveAsync.mockRejectedValueOnce(new Error('ENOSPC'));

    await expect(encodeSource(jpegBytes)).rejects.toThrow('ENOSPC');
    expect(release).toHaveBeenCalledTimes(3);
  });
});

describe('a PNG source', () => {
  async function startEncoding() {
    render(<ImageFlattenerHost />);
    const encoding = encodeSource(pngBytes);
    const image = await waitFor(() => screen.UNSAFE_getByType(Image));
    return { encoding, image };
  }

  it('is drawn on white at its pixel size', async () => {
    const { encoding, image } = await startEncoding();
    const canvasStyle = screen.root.props.style;
    fireEvent(image, 'load');
    await encoding;

    expect(StyleSheet.flatten(canvasStyle)).toMatchObject({
      backgroundColor: 'white',
      width: outputSize.width / PixelRatio.get(),
      height: outputSize.height / PixelRatio.get(),
    });
  });

  it('is encoded from the flattened capture', async () => {
    const { encoding, image } = await startEncoding();
    fireEvent(image, 'load');
    await encoding;

    expect(loadAsync).toHaveBeenLastCalledWith(
      expect.stringContaining('flattened'),
      expect.anything(),
    );
  });

  it('leaves no intermediate file', async () => {
    const { encoding, image } = await startEncoding();
    fireEvent(image, 'load');
    await encoding;

    expect([...nativeFiles.keys()]).toEqual([sourceUri, targetUri]);
  });

  it('is rejected without a capture if the image fails to load', async () => {
    const { encoding, image } = await startEncoding();
    fireEvent(image, 'error');

    await expect(encoding).rejects.toThrow('failed to load');
    expect(captureRef).not.toHaveBeenCalled();
  });
});
