import './native-file-system';

import { Platform } from 'react-native';
import { cancel, listContents, subscribe, unzip, zip } from 'react-native-zip-archive';

import { archiver } from '../../../src/platform/phone/archiver';

const mockSubscription = { remove: jest.fn() };
jest.mock('react-native-zip-archive', () => ({
  NO_COMPRESSION: 0,
  cancel: jest.fn(),
  listContents: jest.fn(),
  subscribe: jest.fn(() => mockSubscription),
  unzip: jest.fn(),
  zip: jest.fn(),
}));

it('zips unencoded paths without compression', async () => {
  await archiver.createArchive(['documents/a #1.jpg'], 'cache/50%.zip');

  expect(zip).toHaveBeenCalledWith(
    ['/data/My App/documents/a #1.jpg'],
    '/data/My App/cache/50%.zip',
    0,
  );
});

it('reports zip progress in proportion to the files written', async () => {
  const nativeFractions = Platform.OS === 'android' ? [0, 1, 1, 1] : [0, 0.5, 1, 1];
  jest.mocked(zip).mockImplementationOnce(async () => {
    const listener = jest.mocked(subscribe).mock.lastCall?.[0];
    nativeFractions.forEach((progress) => listener?.({ progress, filePath: '' }));
    return '';
  });
  const onProgress = jest.fn();

  await archiver.createArchive(['documents/a', 'documents/b'], 'cache/a.zip', { onProgress });

  expect(onProgress.mock.calls.flat()).toEqual([0, 0.5, 1, 1]);
});

it('does not start a job whose signal is already aborted', async () => {
  const controller = new AbortController();
  controller.abort();

  const job = archiver.createArchive(['documents/a'], 'cache/a.zip', { signal: controller.signal });

  await expect(job).rejects.toThrow('aborted');
  expect(zip).not.toHaveBeenCalled();
});

it('rejects an aborted job only after the native work has stopped', async () => {
  const controller = new AbortController();
  const events: string[] = [];
  jest.mocked(unzip).mockImplementationOnce(async () => {
    controller.abort();
    await new Promise((resolve) => setTimeout(resolve));
    events.push('stopped');
    return '';
  });

  await archiver
    .extractArchive('cache/a.zip', 'cache/a', { signal: controller.signal })
    .catch(() => events.push('rejected'));

  expect(events).toEqual(['stopped', 'rejected']);
});

it('cancels the native job on abort', async () => {
  const controller = new AbortController();

  const job = archiver.extractArchive('cache/a.zip', 'cache/a', { signal: controller.signal });
  controller.abort();

  await expect(job).rejects.toThrow('aborted');
  expect(cancel).toHaveBeenCalledTimes(1);
});

it('unsubscribes from progress after a failure', async () => {
  jest.mocked(unzip).mockRejectedValueOnce(new Error('corrupt'));

  await expect(archiver.extractArchive('cache/a.zip', 'cache/a')).rejects.toThrow('corrupt');
  expect(mockSubscription.remove).toHaveBeenCalledTimes(1);
});

it('lists entries with their uncompressed sizes', async () => {
  jest
    .mocked(listContents)
    .mockResolvedValueOnce([
      { path: 'a.jpg', size: 900, compressedSize: 10, isDirectory: false, isEncrypted: false },
    ]);

  expect(await archiver.listEntries('cache/a.zip')).toEqual([{ name: 'a.jpg', sizeBytes: 900 }]);
});
