import { CONFIDENCE } from '../confidence';
import { isMajority } from '../majority';
import { type Direction, reverseDirection } from '../statement-document';
import { readDirectionCell } from '../table/column-roles';
import { isTrueCell } from '../table/row-fields';
import type { Section } from '../table/sections';
import { getTitleDirection, hasLabel, readTitle } from '../vocabulary';
import type { Entry, ParsedRow } from './entry';
import { hasInvertedSigns } from './sign-convention';

type Decision = Pick<Entry, 'direction' | 'directionConfidence'>;

/** How a document tells money in from money out. */
type Convention = {
  isCardStatement: boolean;
  /** For the rows labelled with each direction: whether a minus is their normal form, rather than a reversal. */
  isNormallyNegative: Record<Direction, boolean>;
  /** What a minus means on an unlabelled row; null when the document has no negative amount. */
  negativeDirection: Direction | null;
  /** True when most amounts have a minus, so that the signs outrank a type column. */
  isMostlyNegative: boolean;
  /** What a row without a sign or label means when only one direction is marked, as with "CR" or "+". */
  unmarkedDirection: Direction | null;
};

/** A heading above rows of both signs, such as the product name "Deposits", does not give their direction. */
function discardMixedSections(rows: ParsedRow[]): ParsedRow[] {
  const listSections = (isNegative: boolean): Set<Section> =>
    new Set(rows.filter(({ sign }) => (sign === '-') === isNegative).map(({ section }) => section));
  const [negativeSections, otherSections] = [listSections(true), listSections(false)];
  const labelledSections = new Set(
    rows.filter(({ labelledDirection, sign }) => labelledDirection ?? sign === '+').map(({ section }) => section),
  );
  const isOnlySection = new Set(rows.map(({ section }) => section.kind)).size === 1;
  const isMixed = (section: Section): boolean =>
    (negativeSections.has(section) && otherSections.has(section)) || (isOnlySection && labelledSections.has(section));
  return rows.map((row) =>
    row.section.kind !== 'mixed' && isMixed(row.section) ? { ...row, section: { kind: 'mixed' } } : row,
  );
}

function findUnmarkedDirection(rows: ParsedRow[]): Direction | null {
  const marks = new Set(rows.flatMap(({ labelledDirection, sign }) => labelledDirection ?? (sign === '+' ? 'in' : [])));
  const [mark] = marks;
  return mark && marks.size === 1 ? reverseDirection(mark) : null;
}

function detectConvention(rows: ParsedRow[], isCardStatement: boolean): Convention {
  const listLabelled = (direction: Direction): ParsedRow[] => rows.filter((row) => row.labelledDirection === direction);
  const isNegative = ({ sign }: ParsedRow): boolean => sign === '-';
  const isOutNegative = isMajority(listLabelled('out'), isNegative);
  const singleColumnRows = rows.filter(({ roles }) => roles.amount.length > 0);
  const hasSigns = singleColumnRows.some(isNegative);
  const negativeDirection = hasSigns && hasInvertedSigns(singleColumnRows, isCardStatement) ? 'in' : 'out';
  return {
    isCardStatement,
    isNormallyNegative: { out: isOutNegative, in: !isOutNegative && isMajority(listLabelled('in'), isNegative) },
    negativeDirection: hasSigns || rows.some(({ fields }) => /^-\d/.test(fields.fee)) ? negativeDirection : null,
    isMostlyNegative: isMajority(singleColumnRows, isNegative),
    unmarkedDirection: findUnmarkedDirection(rows),
  };
}

function decideFromWords({ phrases, fields, roles }: ParsedRow, isCardStatement: boolean): Decision {
  const type = fields.direction || fields.type;
  const typeTitle = readTitle(type);
  const isRepayment = phrases.has('repaymentReceived') || (isCardStatement && hasLabel(typeTitle, 'payment'));
  const hasIncomeType =
    (readDirectionCell(type) ?? getTitleDirection(typeTitle)) === 'in' ||
    (roles.paidFrom.length > 0 && fields.paidInto !== '' && fields.paidFrom === '');
  // A list without any sign is a list of expenses, so only the exceptions are highlighted.
  return isRepayment || hasIncomeType || phrases.has('income') || phrases.has('refund')
    ? { direction: 'in', directionConfidence: CONFIDENCE.uncertain }
    : { direction: 'out', directionConfidence: CONFIDENCE.inferred };
}

function decideDirection(row: ParsedRow, convention: Convention): Decision {
  const { labelledDirection, sign, section, fields, roles } = row;
  const { isCardStatement, isNormallyNegative, negativeDirection, unmarkedDirection } = convention;
  if (labelledDirection && !(convention.isMostlyNegative && roles.direction.length > 0)) {
    const hasUnusualSign = row.amount !== null && (sign === '-') !== isNormallyNegative[labelledDirection];
    const isAssumed = roles.debit[0]?.title.labels.size === 0 && roles.credit[0]?.title.labels.size === 0;
    return {
      direction:
        hasUnusualSign || isTrueCell(fields.isRefund) ? reverseDirection(labelledDirection) : labelledDirection,
      directionConfidence: isAssumed ? CONFIDENCE.inferred : CONFIDENCE.stated,
    };
  }
  if (section.kind === 'in' || section.kind === 'out') {
    return { direction: section.kind, directionConfidence: CONFIDENCE.inferred };
  }
  if (section.kind === 'payments') {
    return { direction: isCardStatement ? 'in' : 'out', directionConfidence: CONFIDENCE.inferred };
  }
  if (negativeDirection && row.amount !== null) {
    return {
      direction: sign === '-' ? negativeDirection : reverseDirection(negativeDirection),
      directionConfidence: CONFIDENCE.stated,
    };
  }
  if (sign === '+') {
    return { direction: 'in', directionConfidence: CONFIDENCE.inferred };
  }
  if (unmarkedDirection && fields.direction === '') {
    return { direction: unmarkedDirection, directionConfidence: CONFIDENCE.inferred };
  }
  return decideFromWords(row, isCardStatement);
}

/** Decides each direction from, in order: a column, marker or type, the section, the sign, and the description. */
export function assignDirections(parsedRows: ParsedRow[], isCardStatement: boolean): Entry[] {
  const rows = discardMixedSections(parsedRows);
  const convention = detectConvention(rows, isCardStatement);
  return rows.map((row) => ({ ...row, ...decideDirection(row, convention) }));
}
