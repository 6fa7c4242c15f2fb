import type { Point } from './records/markup';

/** The positions of one drag, in order. A tap has one point. */
export type Stroke = Point[];

export interface Size {
  width: number;
  height: number;
}

export function getBounds(points: readonly Point[]): Point & Size {
  const xValues = points.map(({ x }) => x);
  const yValues = points.map(({ y }) => y);
  const x = Math.min(...xValues);
  const y = Math.min(...yValues);
  return { x, y, width: Math.max(...xValues) - x, height: Math.max(...yValues) - y };
}

/** Returns the diagonal of the bounding box of `points`. */
export function getExtent(points: readonly Point[]): number {
  const { width, height } = getBounds(points);
  return Math.hypot(width, height);
}

/** Returns the largest factor by which `content` can be scaled and still fit in `container`. */
export function getFitScale(content: Size, container: Size): number {
  return Math.min(container.width / content.width, container.height / content.height);
}

export function scaleSize({ width, height }: Size, scale: number): Size {
  return { width: width * scale, height: height * scale };
}

/** Converts a position in a view of `viewSize` to the nearest point of the content that fills it. */
export function toContentPoint(position: Point, viewSize: Size, contentSize: Size): Point {
  function convertAxis(offset: number, viewLength: number, contentLength: number): number {
    const fraction = Math.min(Math.max(offset / viewLength, 0), 1);
    // One decimal keeps stored markup small.
    return Math.round(fraction * contentLength * 10) / 10;
  }
  return {
    x: convertAxis(position.x, viewSize.width, contentSize.width),
    y: convertAxis(position.y, viewSize.height, contentSize.height),
  };
}

export function formatPathPoint({ x, y }: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

/**
 * Returns SVG path data of quadratic curves that join the midpoints of the segments of `stroke`.
 * A single point gives a zero-length line, which a round line cap draws as a dot.
 */
export function createSmoothPath(stroke: Stroke): string {
  const commands = stroke.map((point, index) => {
    const nextPoint = stroke[index + 1];
    if (!nextPoint) return `L${formatPathPoint(point)}`;
    const midpoint = { x: (point.x + nextPoint.x) / 2, y: (point.y + nextPoint.y) / 2 };
    return `Q${formatPathPoint(point)} ${formatPathPoint(midpoint)}`;
  });
  return stroke[0] ? `M${formatPathPoint(stroke[0])}${commands.join('')}` : '';
}
