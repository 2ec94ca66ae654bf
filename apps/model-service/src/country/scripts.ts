// The words of each script that few countries use, by ISO 15924 code.
const SCRIPT_PATTERNS = {
  Arab: /\p{sc=Arabic}{3,}/gu,
  Cyrl: /\p{sc=Cyrillic}{3,}/gu,
  Deva: /\p{sc=Devanagari}{3,}/gu,
  Grek: /\p{sc=Greek}{3,}/gu,
  Hebr: /\p{sc=Hebrew}{3,}/gu,
  Jpan: /[\p{sc=Hiragana}\p{sc=Katakana}]{2,}/gu,
  Kore: /\p{sc=Hangul}{2,}/gu,
  Thai: /\p{sc=Thai}{3,}/gu,
};
const MIN_SCRIPT_WORD_COUNT = 3;

/** Returns the ISO 15924 codes of the scripts, other than Latin and Han, in which `text` has several words. */
export function findScripts(text: string): string[] {
  return Object.entries(SCRIPT_PATTERNS)
    .filter(([, pattern]) => (text.match(pattern)?.length ?? 0) >= MIN_SCRIPT_WORD_COUNT)
    .map(([script]) => script);
}

export function getLanguageScript(language: string): string | undefined {
  return new Intl.Locale(language).maximize().script;
}
