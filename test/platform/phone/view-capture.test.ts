import { addNativeFile, cacheUri, nativeFiles } from './native-file-system';

import type { View } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';

import { viewCapture } from '../../../src/platform/phone/view-capture';
import { setPlatform } from './set-platform';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(), releaseCapture: jest.fn() }));

const view = {} as View;
const size = { width: 2048, height: 878 };
const options = { targetPath: 'cache/a.jpg', format: 'jpg', size } as const;

beforeEach(() => {
  jest.mocked(captureRef).mockResolvedValue(addNativeFile('file:///tmp/capture.jpg'));
});

it('passes the pixel size on Android', async () => {
  setPlatform('android');

  await viewCapture.captureView(view, options);

  expect(captureRef).toHaveBeenCalledWith(view, expect.objectContaining(size));
});

it('renders the layer at its layout size on iOS', async () => {
  setPlatform('ios');

  await viewCapture.captureView(view, options);

  expect(captureRef).toHaveBeenCalledWith(view, {
    format: 'jpg',
    quality: 0.85,
    result: 'tmpfile',
    useRenderInContext: true,
  });
});

it('copies a capture that is returned as a plain path', async () => {
  jest.mocked(captureRef).mockResolvedValue('/tmp/capture.jpg');

  await viewCapture.captureView(view, options);

  expect(nativeFiles.has(`${cacheUri}/a.jpg`)).toBe(true);
});

it('releases the capture when the copy fails', async () => {
  await expect(
    viewCapture.captureView(view, { ...options, targetPath: 'cache/missing/a.jpg' }),
  ).rejects.toThrow();

  expect(releaseCapture).toHaveBeenCalledWith('file:///tmp/capture.jpg');
});
