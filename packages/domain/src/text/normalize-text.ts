// Only the combining marks of Latin, Greek and Cyrillic. Those of Thai, Devanagari and kana distinguish words.
const ACCENT_PATTERN = /[\u0300-\u036f]/g;
const NON_ASCII_PATTERN = /[^ -~]/;

// Letters that Unicode does not decompose into a base letter and an accent.
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '’': "'",
};
const REPLACED_LETTER_PATTERN = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

// Code point of zero in the Arabic-Indic, Persian, Devanagari, Bengali, Thai and full-width digits.
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966, 0x09e6, 0x0e50, 0xff10];

/** Removes case, accent and width differences, for comparison and search. Non-Latin text is preserved. */
export function normalizeText(text: string): string {
  if (!NON_ASCII_PATTERN.test(text)) {
    return text.toLowerCase();
  }
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENT_PATTERN, '')
    .replace(REPLACED_LETTER_PATTERN, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .normalize('NFC');
}

function toAsciiDigit(digit: string): string {
  const codePoint = digit.charCodeAt(0);
  const zeroCodePoint = ZERO_CODE_POINTS.find((zero) => codePoint >= zero && codePoint <= zero + 9);
  return zeroCodePoint === undefined ? digit : String(codePoint - zeroCodePoint);
}

/** Replaces the digits and number separators of other scripts with ASCII ones: "١٢٫٥" becomes "12.5". */
export function normalizeDigits(text: string): string {
  return text
    .replace(/\p{Nd}/gu, toAsciiDigit)
    .replace(/[٫．]/g, '.')
    .replace(/[٬，]/g, ',');
}
