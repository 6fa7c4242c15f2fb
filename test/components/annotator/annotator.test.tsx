import { act, fireEventAsync } from '@testing-library/react-native';

import {
  drawStroke,
  findExportElement,
  loadExportView,
  saveAnnotation,
} from '../../support/drawing';
import { drawDiagonal, openAnnotator } from '../../support/photo-screens';

function waitForFrames() {
  return act(
    () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );
}

it('stores a box in pixels of the photo, in the chosen color', async () => {
  const { app, saveAndReadPhotos } = await openAnnotator();
  await app.press('Box');
  await app.press('Yellow');
  await drawDiagonal(app);

  await saveAnnotation(app);
  await app.press('Close');

  const [photo] = await saveAndReadPhotos();
  expect(photo?.markup).toEqual([
    { tool: 'rectangle', color: 'yellow', start: { x: 16, y: 12 }, end: { x: 48, y: 36 } },
  ]);
});

it('adds typed text where the photo was tapped', async () => {
  const { app, saveAndReadPhotos } = await openAnnotator();
  await app.press('Text');
  await drawStroke(app, 'Drawing area', [[0.5, 0.25]]);
  await app.type('Text on the photo', ' No barrier ');
  await app.press('Add');

  await saveAnnotation(app);
  await app.press('Close');

  const [photo] = await saveAndReadPhotos();
  expect(photo?.markup).toMatchObject([{ text: 'No barrier', position: { x: 32, y: 12 } }]);
});

it.each([
  ['layout', 'export-view', 'load', 'export-image'],
  ['load', 'export-image', 'layout', 'export-view'],
] as const)(
  'does not capture after only the %s event',
  async (firstEvent, firstTestId, secondEvent, secondTestId) => {
    const { app } = await openAnnotator();
    await drawDiagonal(app);
    await app.press('Save');

    await fireEventAsync(await findExportElement(app, firstTestId), firstEvent);
    await waitForFrames();
    expect(app.device.viewCaptures).toEqual([]);

    await fireEventAsync(await findExportElement(app, secondTestId), secondEvent);
    await app.findByLabelText('Annotated photo 1');
    expect(app.device.viewCaptures).toMatchObject([
      { format: 'jpg', size: { width: 64, height: 48 } },
    ]);
  },
);

describe('after a failed capture', () => {
  async function failCapture() {
    const fixture = await openAnnotator();
    const { app } = fixture;
    const previousPaths = app.device.fileSystem.listFiles('documents/images');
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    jest
      .spyOn(app.device.platform.viewCapture, 'captureView')
      .mockImplementationOnce(async (_view, { targetPath }) => {
        app.device.fileSystem.writeFile(targetPath, new Uint8Array(8));
        throw new Error('The capture stopped after a partial write');
      });
    await drawDiagonal(app);
    await app.press('Save');
    await loadExportView(app);
    await app.findByText('Could not save the markup');
    await app.press('OK');
    return { ...fixture, previousPaths };
  }

  it('stores nothing', async () => {
    const { app, previousPaths } = await failCapture();

    expect(app.device.fileSystem.listFiles('documents/images')).toEqual(previousPaths);
  });

  it('keeps the strokes for another attempt', async () => {
    const { app, saveAndReadPhotos } = await failCapture();

    await saveAnnotation(app);
    await app.press('Close');

    expect(await saveAndReadPhotos()).toMatchObject([{ markup: [{ tool: 'arrow' }] }]);
  });
});

it('reports an original that cannot be loaded instead of capturing a blank image', async () => {
  const { app } = await openAnnotator();
  await drawDiagonal(app);
  await app.press('Save');

  await fireEventAsync(await findExportElement(app, 'export-image'), 'error');

  expect(await app.findByText('Could not open the photo')).toBeOnTheScreen();
  expect(app.device.viewCaptures).toEqual([]);
});

it('removes the annotation when cleared markup is saved', async () => {
  const { app, saveAndReadPhotos } = await openAnnotator();
  await drawDiagonal(app);
  await saveAnnotation(app);

  await app.press('Annotate');
  await app.press('Clear');
  await app.press('Save');
  await app.findByLabelText('Photo 1');
  await app.press('Close');

  expect(await saveAndReadPhotos()).toMatchObject([{ annotatedPath: null, markup: [] }]);
});

it('asks before the back button discards markup', async () => {
  const { app } = await openAnnotator();
  await drawDiagonal(app);

  await app.pressAndroidBack();
  await app.press('Keep editing');

  expect(app.getByRole('button', { name: 'Undo' })).toBeEnabled();
});

it('closes without a question once every change is undone', async () => {
  const { app } = await openAnnotator();
  await drawDiagonal(app);
  await app.press('Undo');

  await app.press('Close');

  expect(await app.findByRole('button', { name: 'Annotate' })).toBeOnTheScreen();
});
