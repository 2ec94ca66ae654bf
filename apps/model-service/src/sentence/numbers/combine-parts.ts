import Big from 'big.js';

import type { NumberLexicon } from '../../lexicon/sentence/sentence-lexicon';
import type { NumberPart } from './number-words';

/** A number that is being read: "two thousand three hundred" has the addends 2000 and 300. */
type Accumulator = { addends: Big[]; parts: NumberPart[]; decimalCount: number };

export type CombinedNumber = { value: Big; parts: NumberPart[] };

const GAP_PATTERN = /^[ -]?$/;
const MAX_DECIMAL_COUNT = 3;

function sumValues(values: Big[]): Big {
  return values.reduce((sum, value) => sum.plus(value), new Big(0));
}

/** Returns the power of ten of the last non-zero digit: 100 for 2300. Only a smaller value can follow. */
function getLowestMagnitude(value: Big): Big {
  return new Big(10).pow(value.e - value.c.length + 1);
}

function applyScale(addends: Big[], scale: Big): Big[] | null {
  const larger = addends.filter((addend) => addend.gte(scale));
  const smaller = addends.filter((addend) => addend.lt(scale));
  const product = smaller.length > 0 ? sumValues(smaller).times(scale) : scale;
  const previous = larger.at(-1);
  return !previous || product.lt(getLowestMagnitude(previous)) ? [...larger, product] : null;
}

function addValue(addends: Big[], value: Big, hasConnector: boolean, lexicon: NumberLexicon): Big[] | null {
  const previous = addends.at(-1) ?? new Big(0);
  const irregularValue = lexicon.combineIrregular?.(previous.toNumber(), value.toNumber(), hasConnector);
  if (irregularValue) {
    return [...addends.slice(0, -1), new Big(irregularValue)];
  }
  return value.lt(getLowestMagnitude(previous)) ? [...addends, value] : null;
}

/** Returns `number` extended with `part`, or null when `part` starts another number. */
function extendNumber(
  number: Accumulator,
  connectors: NumberPart[],
  part: NumberPart,
  lexicon: NumberLexicon,
): Accumulator | null {
  const lastPart = number.parts.at(-1);
  const parts = [...number.parts, ...connectors, part];
  const build = (addends: Big[] | null, decimalCount = 0): Accumulator | null =>
    addends && { addends, parts, decimalCount };

  if (part.kind === 'scale' || part.kind === 'suffix') {
    if (connectors.some(({ kind }) => kind !== 'article')) {
      return null;
    }
    const followsDigits = number.parts.length === 1 && lastPart?.kind === 'digits';
    return build(followsDigits ? [lastPart.value.times(part.value)] : applyScale(number.addends, part.value));
  }
  // Digits continue a number only directly after a scale: "8万5000".
  const isAttachedToScale = lastPart?.kind === 'scale' && lastPart.end === part.start;
  if (lastPart?.kind === 'digits' || lastPart?.kind === 'article' || (part.kind === 'digits' && !isAttachedToScale)) {
    return null;
  }
  if (number.decimalCount > 0 || connectors.some(({ kind }) => kind === 'decimalPoint')) {
    const completesTens = number.decimalCount > 0 && lastPart?.value.gte(20);
    const decimalCount = number.decimalCount + (completesTens ? 0 : part.value.toFixed().length);
    const fraction = part.value.div(10 ** decimalCount);
    return decimalCount > MAX_DECIMAL_COUNT ? null : build([...number.addends, fraction], decimalCount);
  }
  return build(addValue(number.addends, part.value, connectors.length > 0, lexicon));
}

/** Applies the scale that a last part implies: "a grand and a half" is 1500, and 两百五 is 250. */
function finishNumber({ addends, parts }: Accumulator, { omitsLastScale }: NumberLexicon): CombinedNumber {
  const [previous, last] = parts.slice(-2);
  const scale = parts.findLast(({ kind }) => kind === 'scale' || kind === 'suffix');
  const replaceLast = (value: Big): CombinedNumber => ({ value: sumValues([...addends.slice(0, -1), value]), parts });
  if (scale && last?.kind === 'value' && last.value.lt(1)) {
    return replaceLast(last.value.times(scale.value));
  }
  if (omitsLastScale && previous?.kind === 'scale' && last?.value.lt(10)) {
    return replaceLast(last.value.times(previous.value).div(10));
  }
  return { value: sumValues(addends), parts };
}

/** Groups the adjacent `parts` of `text` into numbers: "2.5" and "k", or "two", "hundred", "and" and "ten". */
export function combineParts(text: string, parts: NumberPart[], lexicon: NumberLexicon): CombinedNumber[] {
  const numbers: Accumulator[] = [];
  let current: Accumulator | null = null;
  let connectors: NumberPart[] = [];
  for (const [index, part] of parts.entries()) {
    if (!GAP_PATTERN.test(text.slice(parts[index - 1]?.end ?? 0, part.start))) {
      current = null;
    }
    const isInnerArticle = part.kind === 'article' && current !== null;
    if (part.kind === 'connector' || part.kind === 'decimalPoint' || isInnerArticle) {
      connectors.push(part);
      continue;
    }
    const extended: Accumulator | null = current && extendNumber(current, connectors, part, lexicon);
    if (extended) {
      numbers.pop();
    }
    current = extended ?? (part.kind === 'suffix' ? null : { addends: [part.value], parts: [part], decimalCount: 0 });
    connectors = [];
    if (current) {
      numbers.push(current);
    }
  }
  return numbers.map((number) => finishNumber(number, lexicon));
}
