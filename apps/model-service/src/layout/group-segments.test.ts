import { describe, expect, it } from 'vitest';

import { groupSegmentsIntoLines } from './group-segments';

function buildSegment(text, left, top, height = 20) {
  return { text, box: { left, top, right: left + 100, bottom: top + height }, confidence: 1 };
}

function groupTexts(...segments) {
  return groupSegmentsIntoLines(segments).map(({ text }) => text);
}

describe('groupSegmentsIntoLines', () => {
  it('orders lines from top to bottom', () => {
    expect(groupTexts(buildSegment('Cash', 0, 30), buildSegment('Total', 0, 0))).toEqual(['Total', 'Cash']);
  });

  it('joins a row from left to right', () => {
    expect(groupTexts(buildSegment('9.50', 300, 0), buildSegment('Total', 0, 6))).toEqual(['Total 9.50']);
  });

  it('joins a label to a taller amount on its baseline', () => {
    expect(groupTexts(buildSegment('Total', 0, 20), buildSegment('9.50', 300, 0, 40))).toEqual(['Total 9.50']);
  });

  it('keeps apart two rows beside a tall logo', () => {
    const segments = [buildSegment('LOGO', 0, 0, 44), buildSegment('Bakery', 200, 0), buildSegment('Main St', 200, 24)];

    expect(groupTexts(...segments)).toEqual(['LOGO Bakery', 'Main St']);
  });

  it('gives a line the bounding box of its segments', () => {
    const [line] = groupSegmentsIntoLines([buildSegment('Total', 10, 6), buildSegment('9.50', 300, 2)]);

    expect(line.box).toEqual({ left: 10, top: 2, right: 400, bottom: 26 });
  });
});
