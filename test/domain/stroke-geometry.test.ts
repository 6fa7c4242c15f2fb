import { createSmoothPath, getFitScale, toContentPoint } from '../../src/domain/stroke-geometry';

const viewSize = { width: 400, height: 200 };
const photoSize = { width: 2048, height: 1024 };

it('converts a position in the view to pixels of the photo', () => {
  expect(toContentPoint({ x: 100, y: 150 }, viewSize, photoSize)).toEqual({ x: 512, y: 768 });
});

it('clamps a position outside the view to the edge of the photo', () => {
  expect(toContentPoint({ x: -30, y: 260 }, viewSize, photoSize)).toEqual({ x: 0, y: 1024 });
});

it('fits a portrait photo by its height', () => {
  expect(getFitScale({ width: 1000, height: 2000 }, viewSize)).toBe(0.1);
});

it('curves through the midpoints of a stroke and ends at its last point', () => {
  const path = createSmoothPath([
    { x: 0, y: 0 },
    { x: 10, y: 20 },
    { x: 20, y: 0 },
  ]);

  expect(path).toBe('M0.0 0.0Q0.0 0.0 5.0 10.0Q10.0 20.0 15.0 10.0L20.0 0.0');
});

it('draws a tap as a zero-length line', () => {
  expect(createSmoothPath([{ x: 3, y: 4 }])).toBe('M3.0 4.0L3.0 4.0');
});
