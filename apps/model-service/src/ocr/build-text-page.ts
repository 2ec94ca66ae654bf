import { clamp } from 'es-toolkit';

import { groupSegmentsIntoLines } from '../layout/group-segments';
import type { TextPage, TextSegment } from '../layout/text-page';
import { createPageFlattener } from './flatten-page';
import { getMeanConfidence, getText, type Recognition } from './recognition/recognition';
import { getRegionCorners } from './text-region';

const MIN_SEGMENT_CONFIDENCE = 0.5;

/** The page is the bounding box of the text, so that a receipt fills it however small it is in the photo. */
export function buildTextPage(recognitions: Recognition[], imageSize: { width: number; height: number }): TextPage {
  const flattenRegion = createPageFlattener(recognitions.map(({ region }) => region));
  const segments = recognitions.map(({ region, glyphs }) => ({
    text: getText(glyphs),
    box: flattenRegion(region),
    confidence: getMeanConfidence(glyphs),
    corners: getRegionCorners(region).map(({ x, y }) => ({
      x: clamp(x / imageSize.width, 0, 1),
      y: clamp(y / imageSize.height, 0, 1),
    })),
  }));
  const legibleSegments = moveToOrigin(segments.filter(({ confidence }) => confidence >= MIN_SEGMENT_CONFIDENCE));
  return {
    width: Math.max(0, ...legibleSegments.map(({ box }) => box.right)),
    height: Math.max(0, ...legibleSegments.map(({ box }) => box.bottom)),
    lines: groupSegmentsIntoLines(legibleSegments),
  };
}

function moveToOrigin(segments: TextSegment[]): TextSegment[] {
  const left = Math.min(...segments.map(({ box }) => box.left));
  const top = Math.min(...segments.map(({ box }) => box.top));
  return segments.map(({ box, ...segment }) => ({
    ...segment,
    box: { left: box.left - left, top: box.top - top, right: box.right - left, bottom: box.bottom - top },
  }));
}
