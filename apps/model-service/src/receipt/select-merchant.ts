import { type ExtractionContext, getMerchantKey } from '@expense-tracker/domain';

import { correctSpelling } from './merchant/correct-spelling';
import { scoreMerchantLines } from './merchant/merchant-features';
import { listMerchantMentions } from './merchant/merchant-mentions';
import { formatMerchantName, indexKnownNames } from './merchant-name';
import type { ParsedDocument } from './read-document';
import { CONFIDENCE, rankCandidates, type Selection } from './selection';

const MIN_SCORE = 0.5;
const LIKELY_SCORE = 6;
const MIN_LEGIBLE_CONFIDENCE = 0.9;

/** Selects the merchant's name, spelled as the user last saved it or as the brand spells it. */
export function selectMerchant(
  document: ParsedDocument,
  context: Pick<ExtractionContext, 'merchants'>,
): Selection<string> | null {
  const knownNames = indexKnownNames(context.merchants);
  const mentions = [...scoreMerchantLines(document, new Set(knownNames.keys())), ...listMerchantMentions(document)];
  const [best] = rankCandidates(mentions);
  if (!best || best.score < MIN_SCORE) {
    return null;
  }
  const name = best.isBrand
    ? best.name
    : formatMerchantName(correctSpelling(best.name, document.lines), document.country?.code);
  const isSpellingReliable =
    best.isBrand || best.segments.every(({ confidence }) => confidence >= MIN_LEGIBLE_CONFIDENCE);
  return {
    value: knownNames.get(getMerchantKey(name)) ?? name,
    confidence: best.score >= LIKELY_SCORE && isSpellingReliable ? CONFIDENCE.likely : CONFIDENCE.uncertain,
    segments: best.segments,
  };
}
