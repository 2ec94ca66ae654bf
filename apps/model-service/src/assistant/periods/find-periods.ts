import { type AssistantContext, countPeriodDays, type Period, toDateTime } from '@expense-tracker/domain';

import { maskSpans, type TextSpan } from '../../readers/text-span';
import { MASK } from '../../sentence/tokens/token';
import { createTerm, type Term } from '../terms/term';
import { CALENDAR_FORMATS } from './calendar-formats';
import { getTrailingPeriod, isClosedPeriod, toPeriod } from './named-period';
import { COUNT, MONTH, parseCount, parseUnit, UNIT } from './period-words';
import { RELATIVE_FORMATS } from './relative-formats';

const FORMATS = [...CALENDAR_FORMATS, ...RELATIVE_FORMATS].map(({ pattern, readPeriod }) => ({
  pattern: new RegExp(`(?<![^ ])(?:${pattern})(?![^ ])`, 'g'),
  readPeriod,
}));

const POSITIONS = ['first', 'second', 'third', 'fourth'];
// "the first two weeks of " before "March"
const PART_PATTERN = new RegExp(
  String.raw`\b(${POSITIONS.join('|')}|last) (?:(${COUNT}) )?(${UNIT}|half)s? of(?= (?:${MONTH}\b|\d{4}|(?:this|last) ${UNIT}))`,
  'g',
);

function selectPart(period: Period, [, position = '', countText, unitText]: RegExpExecArray): Period {
  const [start, end] = [toDateTime(period.from), toDateTime(period.to)];
  if (unitText === 'half') {
    const middle = start.plus({ days: Math.floor(countPeriodDays(period) / 2) });
    return position === 'first' ? toPeriod(start, middle.minus({ days: 1 })) : toPeriod(middle, end);
  }
  const [unit, count] = [parseUnit(unitText), parseCount(countText)];
  if (position === 'last') {
    return getTrailingPeriod(end, {
      days: countPeriodDays(toPeriod(end.plus({ days: 1 }).minus({ [unit]: count }), end)),
    });
  }
  const partStart = start.plus({ [unit]: count * POSITIONS.indexOf(position) });
  return toPeriod(partStart, partStart.plus({ [unit]: count }).minus({ days: 1 }));
}

function findWholePeriods(text: string, context: AssistantContext): Term[] {
  const today = toDateTime(context.today);
  const terms: Term[] = [];
  for (const { pattern, readPeriod } of FORMATS) {
    for (const match of maskSpans(text, terms, MASK).matchAll(pattern)) {
      const period = readPeriod(match.slice(1), today, context);
      if (period) {
        terms.push(createTerm(text, getSpan(match), { period }));
      }
    }
  }
  return terms;
}

function getSpan(match: RegExpExecArray): TextSpan {
  return { start: match.index, end: match.index + match[0].length };
}

/** Finds single periods. `mergePeriodRanges` joins them later. */
export function findPeriods(text: string, context: AssistantContext): Term[] {
  // Half of a year is six months, which a calendar format reads.
  const parts = [...text.matchAll(PART_PATTERN)].filter(
    (match) => match[3] !== 'half' || !/^ (?:\d{4}|\w+ year)/.test(text.slice(getSpan(match).end)),
  );
  return findWholePeriods(maskSpans(text, parts.map(getSpan), MASK), context).map((term) => {
    const part = parts.find((match) => getSpan(match).end + 1 === term.start);
    return part && isClosedPeriod(term.period)
      ? createTerm(text, { start: part.index, end: term.end }, { period: selectPart(term.period, part) })
      : term;
  });
}
