import { test, type FileChooser, type Locator } from '@playwright/test';

const restBeforeLiftMs = 200;

/** Drags one finger through `points`, which are fractions of the target's width and height. */
export async function dragTouch(
  target: Locator,
  points: readonly (readonly [x: number, y: number])[],
): Promise<void> {
  // A trial tap scrolls to the target and waits until it receives touches.
  await target.tap({ trial: true });
  const bounds = await target.boundingBox();
  if (bounds === null) throw new Error(`target ${target} is not visible`);
  const session = await target.page().context().newCDPSession(target.page());
  for (const [index, [x, y]] of points.entries()) {
    await session.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: bounds.x + x * bounds.width, y: bounds.y + y * bounds.height }],
    });
  }
  // Lifting a moving finger starts a fling, and Chromium discards the tap that interrupts one.
  await target.page().waitForTimeout(restBeforeLiftMs);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** Presses a button that opens the camera, the gallery or the document picker. */
export async function chooseFiles(
  button: Locator,
  files: Parameters<FileChooser['setFiles']>[0],
): Promise<void> {
  const [chooser] = await Promise.all([button.page().waitForEvent('filechooser'), button.click()]);
  await chooser.setFiles(files);
}

/** Presses a button that shares a file, and returns the path of the downloaded copy. */
export async function downloadFile(button: Locator): Promise<string> {
  const [download] = await Promise.all([button.page().waitForEvent('download'), button.click()]);
  const filePath = test.info().outputPath(download.suggestedFilename());
  await download.saveAs(filePath);
  return filePath;
}

/** Presses a button that previews or shares a PDF, and returns the HTML that was printed. */
export async function capturePrintedHtml(button: Locator): Promise<string> {
  const [frame] = await Promise.all([button.page().waitForEvent('frameattached'), button.click()]);
  const html = await (await frame.frameElement()).getAttribute('srcdoc');
  if (html === null) throw new Error('the print frame has no srcdoc attribute');
  return html;
}
