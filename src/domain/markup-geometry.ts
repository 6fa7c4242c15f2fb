import type { MarkupColor, MarkupShape, Point } from './records/markup';
import {
  createSmoothPath,
  formatPathPoint,
  getExtent,
  type Size,
  type Stroke,
} from './stroke-geometry';

export type MarkupTool = MarkupShape['tool'];
export type LabelShape = Extract<MarkupShape, { tool: 'text' }>;
export type LineShape = Exclude<MarkupShape, LabelShape>;

/** In pixels of the photo. */
export interface MarkupMetrics {
  lineWidth: number;
  /** The width of the contrasting line beneath each line. */
  outlineWidth: number;
  arrowheadLength: number;
  fontSize: number;
}

const arrowheadAngle = Math.PI / 6;

/** Proportional to the photo's long edge, so that markup looks alike at any resolution. */
export function getMarkupMetrics({ width, height }: Size): MarkupMetrics {
  const longEdge = Math.max(width, height);
  return {
    lineWidth: longEdge * 0.01,
    outlineWidth: longEdge * 0.017,
    arrowheadLength: longEdge * 0.06,
    fontSize: longEdge * 0.042,
  };
}

/** Returns null for an arrow or rectangle shorter than `outlineWidth`, such as from a tap. */
export function createLineShape(
  { tool, color }: { tool: LineShape['tool']; color: MarkupColor },
  stroke: Stroke,
  photoSize: Size,
): LineShape | null {
  const start = stroke.at(0);
  const end = stroke.at(-1);
  if (!start || !end) return null;
  if (tool === 'pen') return { tool, color, points: stroke };
  if (getExtent([start, end]) < getMarkupMetrics(photoSize).outlineWidth) return null;
  return { tool, color, start, end };
}

function createArrowPath(start: Point, end: Point, maxHeadLength: number): string {
  const headLength = Math.min(maxHeadLength, getExtent([start, end]) / 2);
  const shaftAngle = Math.atan2(end.y - start.y, end.x - start.x);
  const formatHeadCorner = (angle: number): string =>
    formatPathPoint({
      x: end.x - headLength * Math.cos(shaftAngle + angle),
      y: end.y - headLength * Math.sin(shaftAngle + angle),
    });
  const tip = formatPathPoint(end);
  const head = `M${formatHeadCorner(arrowheadAngle)}L${tip}L${formatHeadCorner(-arrowheadAngle)}`;
  return `M${formatPathPoint(start)}L${tip}${head}`;
}

/** Returns SVG path data in pixels of the photo. */
export function createShapePath(shape: LineShape, photoSize: Size): string {
  switch (shape.tool) {
    case 'pen':
      return createSmoothPath(shape.points);
    case 'arrow':
      return createArrowPath(shape.start, shape.end, getMarkupMetrics(photoSize).arrowheadLength);
    case 'rectangle':
      return `M${formatPathPoint(shape.start)}H${shape.end.x}V${shape.end.y}H${shape.start.x}Z`;
  }
}
