import { fireEventAsync } from '@testing-library/react-native';

import { saveAnnotation } from '../../support/drawing';
import { drawDiagonal, openAnnotator, openFindingWithPhotos } from '../../support/photo-screens';

it('opens at the pressed photo and pages to the next one', async () => {
  const { app } = await openFindingWithPhotos(3);
  await app.press('Photo 2 of 3');

  await app.press('Next photo');

  expect(await app.findByRole('heading', { name: '3 of 3' })).toBeOnTheScreen();
  expect(app.getByRole('button', { name: 'Next photo' })).toBeDisabled();
});

it('switches an annotated photo to its original', async () => {
  const { app } = await openAnnotator();
  await drawDiagonal(app);
  await saveAnnotation(app);
  const annotatedUri = (await app.findByLabelText('Annotated photo 1')).props.source.uri;

  await app.press('Original');

  expect(app.getByLabelText('Photo 1').props.source.uri).not.toBe(annotatedUri);
});

it('shows a placeholder for a missing file, which cannot be annotated', async () => {
  const { app } = await openFindingWithPhotos(1);
  await app.press('Photo 1 of 1');

  await fireEventAsync(await app.findByLabelText('Photo 1'), 'error');

  expect(app.getByText('This photo is missing')).toBeOnTheScreen();
  expect(app.getByRole('button', { name: 'Annotate' })).toBeDisabled();
});

it('shows the previous photo after the last one is removed', async () => {
  const { app } = await openFindingWithPhotos(3);
  await app.press('Photo 3 of 3');

  await app.press('Remove');
  await app.press('Remove photo');

  expect(await app.findByRole('heading', { name: '2 of 2' })).toBeOnTheScreen();
});

it('returns to the editor after the only photo is removed', async () => {
  const { app, saveAndReadPhotos } = await openFindingWithPhotos(1);
  await app.press('Photo 1 of 1');

  await app.press('Remove');
  await app.press('Remove photo');

  expect(await saveAndReadPhotos()).toEqual([]);
});

it('closes on the back button and leaves the editor open', async () => {
  const { app } = await openFindingWithPhotos(1);
  await app.press('Photo 1 of 1');

  await app.pressAndroidBack();

  expect(await app.findByRole('button', { name: 'Camera' })).toBeOnTheScreen();
});
