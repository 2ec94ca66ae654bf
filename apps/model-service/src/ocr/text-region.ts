import { calculateMedian } from './statistics';

export type Point = { x: number; y: number };

/** A rotated rectangle around a run of text, in image pixels. */
export type TextRegion = {
  center: Point;
  /** The extent along the reading direction. */
  width: number;
  height: number;
  /** The reading direction in radians, clockwise from the image's x axis. */
  angle: number;
  /** On bent paper, the line's centre lies `curvature * distance ** 2` lower at a distance from `center`. */
  curvature: number;
};

/** Rotates `point` clockwise about the origin by `angle` radians. */
export function rotatePoint({ x, y }: Point, angle: number): Point {
  return { x: x * Math.cos(angle) - y * Math.sin(angle), y: x * Math.sin(angle) + y * Math.cos(angle) };
}

/** Returns the smallest rectangle at `angle` that contains `points`. */
export function fitRegion(points: Point[], angle: number): TextRegion {
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of points) {
    const alignedX = x * cosine + y * sine;
    const alignedY = y * cosine - x * sine;
    left = Math.min(left, alignedX);
    right = Math.max(right, alignedX);
    top = Math.min(top, alignedY);
    bottom = Math.max(bottom, alignedY);
  }
  const center = rotatePoint({ x: (left + right) / 2, y: (top + bottom) / 2 }, angle);
  return { center, width: right - left, height: bottom - top, angle, curvature: 0 };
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

/** Returns the reading direction of the page that `regions` are on. */
export function getPageAngle(regions: TextRegion[]): number {
  return calculateMedian(regions.map(({ angle }) => angle));
}
