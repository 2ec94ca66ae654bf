import type { TextSegment } from '../../layout/text-page';
import { countLetters, maskSpans, type TextSpan } from '../../readers/text-span';
import { type DocumentLine, getSegments, getTextHeight, hasRole, readLine } from '../document-line';
import { findNameSpan, listLegalForms, MIN_NAME_LETTER_COUNT, trimDecoration } from './name-span';
import { isWrappedName } from './wrapped-names';

/** The part of a line, or of consecutive lines, that can be a merchant's name. */
export type MerchantCandidate = {
  name: string;
  line: DocumentLine;
  span: TextSpan;
  segments: TextSegment[];
  hasLegalForm: boolean;
};

const MAX_LINE_LENGTH = 120;
const HEADER_LINE_COUNT = 6;
/** In text heights. */
const MIN_GAP_RATIO = 2;
// Much of Europe puts the trade name in quotation marks beside the legal form: UAB "Sodas".
const QUOTED_NAME_PATTERN = /["«„“]([^"«»„“”]{3,40})["»“”]/;
// These legal forms are as long as the name, and nobody says them.
const EAST_ASIAN_LEGAL_FORM_PATTERN = /(?:股份)?有限(?:责任)?公司|(?:株式|有限|合同)会社|주식회사|\([株주]\)/u;
const MAX_NAME_LINE_COUNT = 3;

/** A logo or name can share its row with an address. A row with a label stays whole, so that its value is no name. */
function splitAtWideGaps(line: DocumentLine): DocumentLine[] {
  if (line.index >= HEADER_LINE_COUNT || line.keywords.some((keyword) => !hasRole(keyword, 'address', 'legalForm'))) {
    return [line];
  }
  const segments = line.cells.map(({ segment }) => segment);
  const minGap = MIN_GAP_RATIO * getTextHeight(segments);
  const starts = segments.flatMap(({ box }, index) =>
    box.left - (segments[index - 1]?.box.right ?? -Infinity) >= minGap ? [index] : [],
  );
  return starts.length === 1
    ? [line]
    : starts.map((start, index) => readLine({ segments: segments.slice(start, starts[index + 1]) }, line.index));
}

function readCandidate(line: DocumentLine): MerchantCandidate {
  const span = findNameSpan(line);
  const hasLegalForm = listLegalForms(line).length > 0;
  const quotedName = hasLegalForm ? QUOTED_NAME_PATTERN.exec(line.text)?.[1] : undefined;
  const name = quotedName ?? line.text.slice(span.start, span.end).replace(EAST_ASIAN_LEGAL_FORM_PATTERN, '');
  return { name, line, span, segments: getSegments(line, span), hasLegalForm };
}

function hasOwnWords({ line, span }: MerchantCandidate): boolean {
  return countLetters(maskSpans(line.text, listLegalForms(line)).slice(span.start, span.end)) >= MIN_NAME_LETTER_COUNT;
}

function joinCandidates(first: MerchantCandidate, rest: MerchantCandidate): MerchantCandidate {
  return {
    ...first,
    name: `${first.name} ${rest.name}`,
    segments: [...first.segments, ...rest.segments],
    hasLegalForm: rest.hasLegalForm,
  };
}

/** Extends `candidate` by those of the `following` candidates over which its name is wrapped. */
function joinWrappedName(
  candidate: MerchantCandidate,
  following: MerchantCandidate[],
  medianTextHeight: number,
): MerchantCandidate {
  const [next, ...rest] = following;
  return next && isWrappedName(candidate.line, next.line, medianTextHeight)
    ? joinCandidates(candidate, joinWrappedName(next, rest, medianTextHeight))
    : candidate;
}

export function listMerchantCandidates(lines: DocumentLine[], medianTextHeight: number): MerchantCandidate[] {
  const candidates = lines
    .filter(({ text }) => text.length <= MAX_LINE_LENGTH)
    .flatMap(splitAtWideGaps)
    .map(readCandidate);
  return candidates
    .map((candidate, index) =>
      joinWrappedName(candidate, candidates.slice(index + 1, index + MAX_NAME_LINE_COUNT), medianTextHeight),
    )
    .map((candidate) => ({ ...candidate, name: trimDecoration(candidate.name) }))
    .filter((candidate) => hasOwnWords(candidate) && countLetters(candidate.name) >= MIN_NAME_LETTER_COUNT);
}
