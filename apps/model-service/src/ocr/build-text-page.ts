import { groupSegmentsIntoLines } from '../layout/group-segments';
import type { TextPage, TextSegment } from '../layout/text-page';
import type { GrayImage } from './gray-image';
import type { Recognition } from './recognize-text';
import { getRegionCorners, rotatePoint } from './text-region';

/** The page is the bounding box of the text, so that a receipt fills it however small it is in the photo. */
export function buildTextPage(recognitions: Recognition[], image: GrayImage): TextPage {
  const angles = recognitions.map(({ region }) => region.angle).sort((first, second) => first - second);
  const pageAngle = angles[Math.floor(angles.length / 2)] ?? 0;
  const boxes = recognitions.map((recognition) => {
    const { center, width, height } = recognition.region;
    const { x, y } = rotatePoint(center, -pageAngle);
    return { recognition, left: x - width / 2, top: y - height / 2, right: x + width / 2, bottom: y + height / 2 };
  });
  const originX = Math.min(...boxes.map(({ left }) => left));
  const originY = Math.min(...boxes.map(({ top }) => top));
  const segments = boxes.map(
    ({ recognition: { text, confidence, region }, left, top, right, bottom }): TextSegment => ({
      text,
      confidence,
      box: { left: left - originX, top: top - originY, right: right - originX, bottom: bottom - originY },
      corners: getRegionCorners(region).map(({ x, y }) => ({ x: x / image.width, y: y / image.height })),
    }),
  );
  return {
    width: Math.max(0, ...segments.map(({ box }) => box.right)),
    height: Math.max(0, ...segments.map(({ box }) => box.bottom)),
    lines: groupSegmentsIntoLines(segments),
  };
}
