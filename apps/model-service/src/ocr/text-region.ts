export type Point = { x: number; y: number };

/** A rotated rectangle around a run of text, in image pixels. */
export type TextRegion = {
  center: Point;
  /** The extent along the reading direction. */
  width: number;
  height: number;
  /** The reading direction in radians, clockwise from the image's x axis. */
  angle: number;
};

/** Rotates `point` clockwise about the origin by `angle` radians. */
export function rotatePoint({ x, y }: Point, angle: number): Point {
  return { x: x * Math.cos(angle) - y * Math.sin(angle), y: x * Math.sin(angle) + y * Math.cos(angle) };
}

/** Returns the smallest rectangle at `angle` that contains `points`. */
export function fitRegion(points: Point[], angle: number): TextRegion {
  const alignedPoints = points.map((point) => rotatePoint(point, -angle));
  const xValues = alignedPoints.map(({ x }) => x);
  const yValues = alignedPoints.map(({ y }) => y);
  const [left, right] = [Math.min(...xValues), Math.max(...xValues)];
  const [top, bottom] = [Math.min(...yValues), Math.max(...yValues)];
  const center = rotatePoint({ x: (left + right) / 2, y: (top + bottom) / 2 }, angle);
  return { center, width: right - left, height: bottom - top, angle };
}

/** Returns the corners clockwise from the start of the text's top edge. */
export function getRegionCorners({ center, width, height, angle }: TextRegion): Point[] {
  const offsets = [
    { x: -width / 2, y: -height / 2 },
    { x: width / 2, y: -height / 2 },
    { x: width / 2, y: height / 2 },
    { x: -width / 2, y: height / 2 },
  ];
  return offsets.map((offset) => rotatePoint(offset, angle)).map(({ x, y }) => ({ x: center.x + x, y: center.y + y }));
}
