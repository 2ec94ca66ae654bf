import { describe, expect, it } from 'vitest';

import { calculatePhotoLayout } from './photo-framing';

const FRAME = { width: 300, height: 200 };

function buildRegion(top, bottom) {
  return [
    { x: 0, y: top },
    { x: 1, y: bottom },
  ];
}

describe('calculatePhotoLayout', () => {
  it('shows the top of a photo without regions', () => {
    expect(calculatePhotoLayout(0.5, FRAME, [])).toEqual({ width: 300, height: 600, left: 0, top: 0 });
  });

  it('shrinks the photo so that all regions are visible', () => {
    const layout = calculatePhotoLayout(0.75, FRAME, [buildRegion(0.7, 0.75), buildRegion(0.25, 0.3)]);

    expect(layout).toEqual({ width: 258, height: 344, left: 21, top: -72 });
  });

  it('centres the first region of a long receipt', () => {
    const layout = calculatePhotoLayout(0.125, FRAME, [buildRegion(0.74, 0.76), buildRegion(0.02, 0.04)]);

    expect(layout).toEqual({ width: 300, height: 2400, left: 0, top: -1700 });
  });
});
