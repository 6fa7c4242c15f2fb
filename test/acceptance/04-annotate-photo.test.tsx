import { within } from '@testing-library/react-native';
import { Image } from 'react-native';

import { saveAnnotation } from '../support/drawing';
import { drawDiagonal, openFindingWithPhotos } from '../support/photo-screens';
import { convertToJpeg } from '../support/test-images';

async function annotateCameraPhoto() {
  const { app, saveAndReadPhotos } = await openFindingWithPhotos(0);
  await app.press('Camera');
  await app.press('Photo 1 of 1');
  await app.press('Annotate');
  await app.press('Arrow');
  await drawDiagonal(app);
  await saveAnnotation(app);
  await app.press('Close');
  const tile = await app.findByRole('button', { name: 'Photo 1 of 1' });
  const shownUri = within(tile).UNSAFE_getByType(Image).props.source.uri;
  const [photo] = await saveAndReadPhotos();
  if (!photo?.annotatedPath) throw new Error('The stored photo has no annotatedPath');
  return { fileSystem: app.device.fileSystem, photo, annotatedPath: photo.annotatedPath, shownUri };
}

it('stores both the original and the annotated image of a camera photo', async () => {
  const { fileSystem, photo, annotatedPath } = await annotateCameraPhoto();

  expect(photo.markup).toMatchObject([{ tool: 'arrow' }]);
  expect(fileSystem.readFile(annotatedPath)).not.toEqual(fileSystem.readFile(photo.filePath));
});

it('shows a thumbnail of the annotated image', async () => {
  const { fileSystem, photo, annotatedPath, shownUri } = await annotateCameraPhoto();
  const expectedThumbnail = await convertToJpeg(fileSystem.readFile(annotatedPath), 400, 0.7);

  expect(shownUri).toBe(fileSystem.getImageUri(photo.thumbnailPath));
  expect([...fileSystem.readFile(photo.thumbnailPath)]).toEqual([...expectedThumbnail.bytes]);
});
