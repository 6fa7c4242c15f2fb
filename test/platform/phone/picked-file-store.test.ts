import { addNativeFile, cacheUri, nativeFiles } from './native-file-system';

import {
  createPickedFileStore,
  type PickedFileStore,
} from '../../../src/platform/phone/picked-file-store';

function pickFile(store: PickedFileStore) {
  return store.moveFile(addNativeFile(`${cacheUri}/ImagePicker/a.heic`));
}

async function pickFiles(store: PickedFileStore, batchCount: number) {
  for (let index = 0; index < batchCount; index++) await pickFile(store);
}

it('leaves no copy in the picker directory', async () => {
  const file = await pickFile(createPickedFileStore());

  expect([...nativeFiles.keys()]).toEqual([file.uri]);
});

it('keeps the file extension', async () => {
  expect((await pickFile(createPickedFileStore())).uri).toMatch(/\.heic$/);
});

it('keeps a file while 4 newer batches arrive', async () => {
  const store = createPickedFileStore();
  const file = await pickFile(store);

  await pickFiles(store, 4);

  expect(nativeFiles.has(file.uri)).toBe(true);
});

it('deletes a file after 5 newer batches', async () => {
  const store = createPickedFileStore();
  const file = await pickFile(store);

  await pickFiles(store, 5);

  expect(nativeFiles.has(file.uri)).toBe(false);
});

it('deletes the files of the previous launch', async () => {
  const file = await pickFile(createPickedFileStore());

  createPickedFileStore();

  expect(nativeFiles.has(file.uri)).toBe(false);
});
