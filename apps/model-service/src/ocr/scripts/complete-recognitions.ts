import { listKeywordEntries } from '../../lexicon/keyword-list';
import { createKeywordMatcher } from '../../lexicon/keyword-matcher';
import { RECEIPT_LEXICONS } from '../../lexicon/receipt';
import { getText, isReliable, type Recognition } from '../recognition/recognition';
import { recoverCurrencySymbols } from './currency-symbols';
import { mergeTokens } from './merge-tokens';
import { classifyScriptFamily } from './page-evidence';
import { selectRegionsForScript } from './relevant-regions';
import type { Script } from './scripts';
import { selectScript } from './select-script';
import type { TokenReader } from './tesseract-tokens';

const matchHanKeywords = createKeywordMatcher(
  ['ja', 'zh']
    .flatMap((locale) => listKeywordEntries(RECEIPT_LEXICONS[locale] ?? {}))
    .filter(([keyword]) => /^\p{sc=Han}{2,}$/u.test(keyword)),
);

/** Adds the characters that are outside PaddleOCR's alphabet of Latin and Chinese. */
export async function completeRecognitions(
  readTokens: TokenReader,
  recognitions: Recognition[],
  locale: string,
): Promise<Recognition[]> {
  const family = classifyScriptFamily(recognitions);
  const script = await selectScript(readTokens, recognitions, family, locale);
  if (script) {
    const selected = selectRegionsForScript(recognitions);
    return Promise.all(
      recognitions.map(async (recognition) =>
        selected.includes(recognition) ? readRegionInScript(readTokens, recognition, script) : recognition,
      ),
    );
  }
  const isLatin = family === 'latin' || family === 'other';
  return isLatin ? recoverCurrencySymbols(readTokens, recognitions.map(removeUnreliableHan)) : recognitions;
}

async function readRegionInScript(
  readTokens: TokenReader,
  recognition: Recognition,
  script: Script,
): Promise<Recognition> {
  const merged = mergeTokens(recognition, await readTokens(recognition.region, script.language), script);
  // PaddleOCR is better at the bold, double-width "合計" of a Japanese receipt.
  return containsHanKeyword(recognition) && !containsHanKeyword(merged) ? recognition : merged;
}

function containsHanKeyword({ glyphs }: Recognition): boolean {
  return matchHanKeywords(getText(glyphs)).length > 0;
}

/** On a Latin page, PaddleOCR reads logos and dashed rules as Chinese. */
function removeUnreliableHan({ region, glyphs }: Recognition): Recognition {
  return { region, glyphs: glyphs.filter((glyph) => isReliable(glyph) || !/\p{sc=Han}/u.test(glyph.text)) };
}
