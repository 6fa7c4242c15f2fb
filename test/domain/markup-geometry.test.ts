import {
  createLineShape,
  createShapePath,
  getMarkupMetrics,
} from '../../src/domain/markup-geometry';

const photoSize = { width: 1000, height: 500 };
const color = 'red';

it('scales the line width with the long edge of the photo', () => {
  expect(getMarkupMetrics({ width: 2000, height: 900 }).lineWidth).toBe(20);
  expect(getMarkupMetrics({ width: 300, height: 500 }).lineWidth).toBe(5);
});

it('keeps only the ends of the stroke for an arrow', () => {
  const [start, end] = [
    { x: 10, y: 10 },
    { x: 200, y: 100 },
  ];

  const shape = createLineShape(
    { tool: 'arrow', color },
    [start, { x: 900, y: 400 }, end],
    photoSize,
  );

  expect(shape).toEqual({ tool: 'arrow', color, start, end });
});

it.each(['arrow', 'rectangle'] as const)('creates no %s from a tap', (tool) => {
  expect(createLineShape({ tool, color }, [{ x: 10, y: 10 }], photoSize)).toBeNull();
});

it('puts the arrowhead at the end of the drag', () => {
  const arrow = { tool: 'arrow', color, start: { x: 0, y: 100 }, end: { x: 400, y: 100 } } as const;

  expect(createShapePath(arrow, photoSize)).toBe(
    'M0.0 100.0L400.0 100.0M348.0 70.0L400.0 100.0L348.0 130.0',
  );
});

it('draws a rectangle that was dragged up and to the left', () => {
  const corners = { start: { x: 300, y: 200 }, end: { x: 100, y: 50 } };

  expect(createShapePath({ tool: 'rectangle', color, ...corners }, photoSize)).toBe(
    'M300.0 200.0H100V50H300Z',
  );
});
