import { describe, expect, it } from 'vitest';

import { layoutBars, listBarTargets } from './bar-layout';
import { findNearestTarget } from './chart-target';

// 100 points remain for the bars below their labels.
const SIZE = { width: 200, height: 118 };

/** Each column is a list of bars, and each bar a list of values. A segment's title is its value. */
function layoutValues(columns, referenceValue?) {
  const buildBar = (values) => values.map((value) => ({ value, color: '#000000', details: { title: String(value) } }));
  return layoutBars(
    columns.map((bars) => ({ label: '', valueLabel: '', bars: bars.map(buildBar) })),
    SIZE,
    referenceValue,
  );
}

function listLengths({ columns }) {
  return columns.flatMap(({ bars }) => bars.flat().map(({ length }) => Math.round(length)));
}

describe('layoutBars', () => {
  it('scales bars in proportion to their values', () => {
    expect(listLengths(layoutValues([[[50]], [[200]]]))).toEqual([25, 100]);
  });

  it('keeps a small bar visible beside an outlier', () => {
    expect(listLengths(layoutValues([[[1]], [[1_000_000]]]))).toEqual([5, 100]);
  });

  it('leaves room for a reference value above every bar', () => {
    expect(listLengths(layoutValues([[[50]]], 200))).toEqual([25]);
  });

  it('raises the baseline above a negative bar', () => {
    expect(layoutValues([[[75]], [[-25]]]).baselineY).toBe(93);
  });
});

describe('listBarTargets', () => {
  it.each([
    ['the space above a short bar', { x: 20, y: 2 }, '10'],
    ['the second bar of a column', { x: 70, y: 100 }, '100'],
    ['the lower segment of a stack', { x: 120, y: 110 }, '30'],
    ['the upper segment of a stack', { x: 120, y: 80 }, '40'],
    ['a position beyond the right edge', { x: 260, y: 60 }, '20'],
  ])('assigns %s to its segment', (_, position, expectedTitle) => {
    const targets = listBarTargets(
      layoutValues([
        [[10], [100]],
        [[30, 40], [20]],
      ]),
      SIZE.height,
    );

    expect(findNearestTarget(targets, position).details.title).toBe(expectedTitle);
  });
});
