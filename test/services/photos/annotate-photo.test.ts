import type { FilePath } from '../../../src/domain/file-path';
import type { MarkupShape } from '../../../src/domain/records/markup';
import { annotatePhoto } from '../../../src/services/photos/annotate-photo';
import { seedPhoto, startServices } from '../../support/seed-records';
import { createTestImage } from '../../support/test-images';

const markup: MarkupShape[] = [{ tool: 'pen', color: 'red', points: [{ x: 1, y: 1 }] }];

async function createFixture() {
  const phone = await startServices();
  const { fileSystem } = phone.device;
  const writeImage = async (path: FilePath) => fileSystem.writeFile(path, await createTestImage());
  return { context: phone.context, fileSystem, writeImage, photo: await seedPhoto(phone) };
}

it('keeps the original file unchanged', async () => {
  const { context, fileSystem, photo, writeImage } = await createFixture();
  const originalBytes = fileSystem.readFile(photo.filePath);

  const { filePath } = await annotatePhoto(context, { photo, markup, writeImage });

  expect(fileSystem.readFile(filePath)).toEqual(originalBytes);
});

it('restores the thumbnail of the original when the markup is empty', async () => {
  const { context, fileSystem, photo, writeImage } = await createFixture();
  const annotatedPhoto = await annotatePhoto(context, { photo, markup, writeImage });

  const { thumbnailPath } = await annotatePhoto(context, {
    photo: annotatedPhoto,
    markup: [],
    writeImage,
  });

  expect(fileSystem.readFile(thumbnailPath)).toEqual(fileSystem.readFile(photo.thumbnailPath));
});

it('leaves no new file when the captured image cannot be decoded', async () => {
  const { context, fileSystem, photo } = await createFixture();
  const expectedPaths = fileSystem.listFiles('documents/images');
  const writeImage = async (path: FilePath) => fileSystem.writeFile(path, new Uint8Array(8));

  await expect(annotatePhoto(context, { photo, markup, writeImage })).rejects.toBeDefined();

  expect(fileSystem.listFiles('documents/images')).toEqual(expectedPaths);
});
