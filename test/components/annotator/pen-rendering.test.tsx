import { act } from '@testing-library/react-native';
import { Profiler, type ComponentType } from 'react';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { MarkupShape } from '../../../src/domain/records/markup';
import { drawDiagonal, openAnnotator } from '../../support/photo-screens';

const mockRenderedIds: string[] = [];

function mockWithProfiler<Props extends object>(
  Component: ComponentType<Props>,
  getId: (props: Props) => string,
) {
  return (props: Props) => (
    <Profiler id={getId(props)} onRender={(id) => mockRenderedIds.push(id)}>
      <Component {...props} />
    </Profiler>
  );
}

jest.mock('../../../src/components/annotator/markup-layer', () => ({
  MarkupLayer: mockWithProfiler<{ markup: MarkupShape[] }>(
    jest.requireActual('../../../src/components/annotator/markup-layer').MarkupLayer,
    ({ markup }) => `layer of ${markup.map(({ tool }) => tool).join()}`,
  ),
}));

jest.mock('../../../src/components/annotator/markup-toolbar', () => ({
  MarkupToolbar: mockWithProfiler(
    jest.requireActual('../../../src/components/annotator/markup-toolbar').MarkupToolbar,
    () => 'toolbar',
  ),
}));

/** fireGestureHandler always ends the gesture, so this sends one event of an unfinished one. */
async function movePen(x: number) {
  const { handlerTag } = getByGestureTestId('Drawing area');
  const event = { handlerTag, state: State.ACTIVE, x, y: 100 };
  await act(async () => DeviceEventEmitter.emit('onGestureHandlerEvent', event));
}

it('re-renders only the stroke being drawn when the pen moves', async () => {
  const { app } = await openAnnotator();
  await drawDiagonal(app);
  await app.press('Pen');
  expect(mockRenderedIds).toEqual(expect.arrayContaining(['toolbar', 'layer of arrow']));
  mockRenderedIds.length = 0;

  for (const x of [100, 110, 120]) await movePen(x);

  expect(mockRenderedIds).toEqual(['layer of pen', 'layer of pen', 'layer of pen']);
});
