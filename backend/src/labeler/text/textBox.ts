import { range } from 'es-toolkit';

export interface Point {
  x: number;
  y: number;
}

/** A rotated rectangle around one line of text. `width` runs along the line. */
export interface TextBox {
  center: Point;
  width: number;
  height: number;
  /** The reading direction in radians, clockwise from the image's x axis. */
  angle: number;
}

const CANDIDATE_ANGLES = range(-45, 45).map(degrees => (degrees * Math.PI) / 180);
/** A box that is this much taller than wide holds a vertical line, not a single character. */
const VERTICAL_MIN_ASPECT_RATIO = 2;

export function rotatePoint({ x, y }: Point, angle: number): Point {
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

function enclosePoints(points: Point[], angle: number): TextBox {
  const alignedPoints = points.map(point => rotatePoint(point, -angle));
  const xValues = alignedPoints.map(({ x }) => x);
  const yValues = alignedPoints.map(({ y }) => y);
  const [left, right] = [Math.min(...xValues), Math.max(...xValues)];
  const [top, bottom] = [Math.min(...yValues), Math.max(...yValues)];
  const center = rotatePoint({ x: (left + right) / 2, y: (top + bottom) / 2 }, angle);
  return { center, width: right - left, height: bottom - top, angle };
}

/** Returns the smallest box, to the nearest degree, that contains `points`. */
export function fitTextBox(points: Point[]): TextBox {
  const box = CANDIDATE_ANGLES.map(angle => enclosePoints(points, angle)).reduce((best, next) =>
    next.width * next.height < best.width * best.height ? next : best,
  );
  if (box.height < VERTICAL_MIN_ASPECT_RATIO * box.width) return box;
  return { ...box, width: box.height, height: box.width, angle: box.angle + Math.PI / 2 };
}

/** The position of `point` relative to the center of `box`: x along the line, y across it. */
export function getOffsetInBox(box: TextBox, point: Point): Point {
  return rotatePoint({ x: point.x - box.center.x, y: point.y - box.center.y }, -box.angle);
}

function containsPoint(box: TextBox, point: Point): boolean {
  const { x, y } = getOffsetInBox(box, point);
  return Math.abs(x) < box.width / 2 && Math.abs(y) < box.height / 2;
}

export function areBoxesOverlapping(first: TextBox, second: TextBox): boolean {
  return containsPoint(first, second.center) || containsPoint(second, first.center);
}

export function listBoxCorners({ center, width, height, angle }: TextBox): Point[] {
  return [-width / 2, width / 2]
    .flatMap(x => [-height / 2, height / 2].map(y => rotatePoint({ x, y }, angle)))
    .map(({ x, y }) => ({ x: center.x + x, y: center.y + y }));
}
