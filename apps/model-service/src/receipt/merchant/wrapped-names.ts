import { findBusinessWords } from '../../category/category-words';
import { countLetters, maskSpans } from '../../readers/text-span';
import { type DocumentLine, getTextHeight, hasRole } from '../document-line';
import { findNameSpan, listLegalForms, MIN_NAME_LETTER_COUNT, trimDecoration } from './name-span';

const MIN_LOGO_HEIGHT_RATIO = 1.35;
const MAX_LOGO_LINE_LENGTH = 8;
// Elsewhere a legal form can also precede the name: "SARL Dupont", "PT Sinar".
const LANGUAGES_WITH_TRAILING_LEGAL_FORM = ['en', 'de'];

function isLogoLine({ text, cells }: DocumentLine, medianTextHeight: number): boolean {
  const height = getTextHeight(cells.map(({ segment }) => segment));
  return text.length <= MAX_LOGO_LINE_LENGTH && height >= MIN_LOGO_HEIGHT_RATIO * medianTextHeight;
}

function endsWithLegalForm(line: DocumentLine): boolean {
  const { start } = findNameSpan(line);
  return listLegalForms(line).some((legalForm) => countLetters(line.text.slice(start, legalForm.start)) > 0);
}

function startsWithTrailingLegalForm(line: DocumentLine): boolean {
  return listLegalForms(line).some(
    ({ start, languages }) =>
      start === 0 && languages.some((language) => LANGUAGES_WITH_TRAILING_LEGAL_FORM.includes(language)),
  );
}

function hasOnlyGenericWords(line: DocumentLine): boolean {
  const genericWords = [...listLegalForms(line), ...findBusinessWords(line.text)];
  return genericWords.length > 0 && countLetters(maskSpans(line.text, genericWords)) <= MIN_NAME_LETTER_COUNT;
}

function isGenericHeading({ index, text }: DocumentLine): boolean {
  return index === 0 && !/[\p{L}\d]/u.test(maskSpans(text, findBusinessWords(text)));
}

/** Returns whether the name on `line` continues on `nextLine`. */
export function isWrappedName(line: DocumentLine, nextLine: DocumentLine, medianTextHeight: number): boolean {
  const nextName = trimDecoration(nextLine.text.slice(0, findNameSpan(nextLine).end));
  const canContinue =
    nextLine.index === line.index + 1 && !/\d/.test(nextName) && !hasRole(nextLine, 'heading', 'greeting', 'metadata');
  if (!canContinue || endsWithLegalForm(line)) {
    return false;
  }
  if (listLegalForms(line).length > 0) {
    // The middle line of "Marlow / Trading (North / Side) Ltd".
    return startsWithTrailingLegalForm(line) && endsWithLegalForm(nextLine);
  }
  return (
    line.text.endsWith('&') ||
    nextLine.text.startsWith('&') ||
    startsWithTrailingLegalForm(nextLine) ||
    hasOnlyGenericWords(nextLine) ||
    (isGenericHeading(line) && listLegalForms(nextLine).length === 0) ||
    (isLogoLine(line, medianTextHeight) && isLogoLine(nextLine, medianTextHeight))
  );
}
