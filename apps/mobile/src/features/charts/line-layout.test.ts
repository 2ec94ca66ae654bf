import { describe, expect, it } from 'vitest';

import { layoutLines, listLineTargets, listRuleValues } from './line-layout';

const SIZE = { width: 300, height: 116 };

function layoutValues(...lines) {
  return layoutLines(
    lines.map((values) => ({ color: '#000000', points: values.map((value) => ({ value, details: {} })) })),
    lines[0].length,
    SIZE,
  );
}

describe('layoutLines', () => {
  it('fits negative values into the plot', () => {
    expect(layoutValues([75, 0, -25]).lines[0].points.map(({ y }) => y)).toEqual([8, 83, 108]);
  });

  it('keeps the other points in their columns when one is missing', () => {
    expect(layoutValues([1, null, 2]).lines[0].points.map(({ x }) => x)).toEqual([50, 250]);
  });
});

describe('listRuleValues', () => {
  it.each([
    [
      [120, 575],
      [0, 200, 400],
    ],
    [
      [-540, 820],
      [-500, 0, 500],
    ],
    [[0, 0], [0]],
  ])('places the rules of %j at %j', (values, expected) => {
    expect(listRuleValues(layoutValues(values))).toEqual(expected);
  });
});

describe('listLineTargets', () => {
  it('divides a column halfway between two lines', () => {
    const targets = listLineTargets(layoutValues([20], [100]), SIZE.height);

    expect(targets.map(({ area }) => area)).toMatchObject([
      { top: 0, height: 48 },
      { top: 48, height: 68 },
    ]);
  });
});
