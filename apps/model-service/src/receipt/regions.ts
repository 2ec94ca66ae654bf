import type { DraftFields, ExtractedFieldName, ImagePoint } from '@expense-tracker/domain';

import type { TextSegment } from '../layout/text-page';
import type { Selection } from './selection';

// For each corner, clockwise from the top left: how far a box extends in that direction on the upright page.
const CORNER_EXTENTS: ((segment: TextSegment) => number)[] = [
  ({ box }) => -box.left - box.top,
  ({ box }) => box.right - box.top,
  ({ box }) => box.right + box.bottom,
  ({ box }) => box.bottom - box.left,
];

/** Returns the quadrilateral around `segments` in the original image, whatever its rotation. */
function outlineSegments(segments: TextSegment[]): ImagePoint[] {
  return CORNER_EXTENTS.flatMap((getExtent, cornerIndex) => {
    const [outermost] = segments.toSorted((first, second) => getExtent(second) - getExtent(first));
    return outermost?.corners?.[cornerIndex] ?? [];
  });
}

export function buildRegions(
  selections: Partial<Record<ExtractedFieldName, Selection<string> | null>>,
): DraftFields['regions'] {
  const outlines = Object.entries(selections).map(
    ([field, selection]) => [field, outlineSegments(selection?.segments ?? [])] as const,
  );
  return Object.fromEntries(outlines.filter(([, corners]) => corners.length === CORNER_EXTENTS.length));
}
