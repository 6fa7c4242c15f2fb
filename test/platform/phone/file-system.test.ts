import {
  addNativeFile,
  cacheUri,
  legacyModule,
  nativeFiles,
  nativeHandle,
} from './native-file-system';

import { fileSystem } from '../../../src/platform/phone/file-system';

it('lists a missing directory as empty', async () => {
  expect(await fileSystem.listDirectory('documents/images')).toEqual([]);
});

it('lists unencoded entry names', async () => {
  await fileSystem.createDirectory('cache/exports');
  await fileSystem.appendBytes('cache/exports/Bay #3.pdf', Uint8Array.of(1));

  expect(await fileSystem.listDirectory('cache/exports')).toEqual(['Bay #3.pdf']);
});

it('returns null as the size of a missing file', async () => {
  expect(await fileSystem.getFileSize('cache/missing')).toBeNull();
});

it('returns 0 as the size of a missing directory', async () => {
  expect(await fileSystem.getDirectorySize('cache/missing')).toBe(0);
});

it('reads a byte range', async () => {
  addNativeFile(`${cacheUri}/a`, [1, 2, 3, 4]);

  expect([...(await fileSystem.readBytes('cache/a', 1, 2))]).toEqual([2, 3]);
});

it('appends to an existing file', async () => {
  await fileSystem.appendBytes('cache/a', Uint8Array.of(1));
  await fileSystem.appendBytes('cache/a', Uint8Array.of(2));

  expect(nativeFiles.get(`${cacheUri}/a`)).toEqual(Uint8Array.of(1, 2));
});

it('rejects an append that wrote fewer bytes than it was given', async () => {
  nativeHandle.writeBytes.mockImplementationOnce(() => undefined);

  await expect(fileSystem.appendBytes('cache/a', Uint8Array.of(1))).rejects.toThrow('expected 1');
});

it('closes the handle after a failed append', async () => {
  nativeHandle.writeBytes.mockImplementationOnce(() => {
    throw new Error('ENOSPC');
  });

  await expect(fileSystem.appendBytes('cache/a', Uint8Array.of(1))).rejects.toThrow('ENOSPC');
  expect(nativeHandle.close).toHaveBeenCalledTimes(1);
});

describe.each(['copyFile', 'moveFile'] as const)('%s', (methodName) => {
  beforeEach(() => {
    addNativeFile(`${cacheUri}/source`, [1]);
  });

  it('does not overwrite an existing target', async () => {
    const targetUri = addNativeFile(`${cacheUri}/target`, [2]);

    await expect(fileSystem[methodName]('cache/source', 'cache/target')).rejects.toThrow(
      'already exists',
    );
    expect(nativeFiles.get(targetUri)).toEqual(Uint8Array.of(2));
  });

  it('rejects a target whose parent directory is missing', async () => {
    await expect(fileSystem[methodName]('cache/source', 'cache/missing/target')).rejects.toThrow(
      'parent directory',
    );
  });
});

it('copies an external file from its unchanged URI', async () => {
  const uri = addNativeFile('content://mail/part%2F1', [7]);

  await fileSystem.copyFile({ uri }, 'cache/target');

  expect(nativeFiles.get(`${cacheUri}/target`)).toEqual(Uint8Array.of(7));
});

it('deletes the partial target of a failed copy', async () => {
  legacyModule.copyAsync.mockImplementationOnce(async ({ to }) => {
    addNativeFile(to);
    throw new Error('ENOSPC');
  });

  await expect(fileSystem.copyFile('cache/source', 'cache/target')).rejects.toThrow('ENOSPC');
  expect(nativeFiles.size).toBe(0);
});
