import { act, fireEventAsync, waitFor } from '@testing-library/react-native';
import { State, type PanGesture } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { RenderedApp } from './render-app';

/** Fractions of the surface's width and height. */
type RelativePoint = readonly [x: number, y: number];
type SurfaceLabel = 'Signature pad' | 'Drawing area';

const layout = { x: 0, y: 0, width: 400, height: 400 };

/** Drags through `points` on the signature pad or in the annotator. One point is a tap. */
export async function drawStroke(app: RenderedApp, label: SurfaceLabel, points: RelativePoint[]) {
  await fireEventAsync(await app.findByLabelText(label), 'layout', { nativeEvent: { layout } });
  const positions = points.map(([x, y]) => ({ x: x * layout.width, y: y * layout.height }));
  const [start, ...moves] = positions;
  // Gesture Handler registers a gesture and its latest callbacks after the render.
  await act(() => new Promise((resolve) => setImmediate(resolve)));
  const gesture = await waitFor(() => getByGestureTestId(label));
  await act(async () =>
    fireGestureHandler<PanGesture>(gesture, [
      { state: State.BEGAN, ...start },
      ...[start, ...moves].map((position) => ({ state: State.ACTIVE, ...position })),
      { state: State.END, ...positions.at(-1) },
    ]),
  );
}

export function drawSignature(app: RenderedApp) {
  return drawStroke(app, 'Signature pad', [
    [0.1, 0.6],
    [0.3, 0.3],
    [0.5, 0.6],
    [0.9, 0.4],
  ]);
}

/** On the open signature screen: draws, confirms, and waits until the screen has closed. */
export async function signAndConfirm(app: RenderedApp) {
  await drawSignature(app);
  await app.press('Confirm');
  await waitFor(() => {
    if (app.queryByLabelText('Signature pad')) throw new Error('The signature screen is open');
  });
}

/** Waits for the annotator's export view, which Save mounts. */
export function findExportElement(app: RenderedApp, testId: 'export-view' | 'export-image') {
  return app.findByTestId(testId, { includeHiddenElements: true });
}

/** Sends the layout and image load events that a phone sends to the annotator's export view. */
export async function loadExportView(app: RenderedApp) {
  await fireEventAsync(await findExportElement(app, 'export-view'), 'layout');
  await fireEventAsync(await findExportElement(app, 'export-image'), 'load');
}

/** In the open annotator: saves non-empty markup, and waits until the annotator has closed. */
export async function saveAnnotation(app: RenderedApp) {
  await app.press('Save');
  await loadExportView(app);
  await waitFor(() => {
    if (app.queryByLabelText('Drawing area')) throw new Error('The annotator is open');
  });
}
