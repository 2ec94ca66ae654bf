import { MAX_MERCHANT_LENGTH } from '@expense-tracker/domain';
import { maxBy } from 'es-toolkit';

import type { Language } from '../../lexicon/sentence';
import type { Entry } from '../entries/split-entries';
import { CONFIDENCE, getGovernor, hasRole, isJourneyWord } from '../tokens/token';
import { EVIDENCE, readKnownName, readShop, readUnknownName } from './merchant-candidates';

/** Returns `entry` with its merchant or payer, and with a `knownName` on each word of that name. */
export function markMerchant(text: string, entry: Entry, language: Language): Entry {
  const { tokens } = entry;
  const journeyIndex = tokens.findIndex(isJourneyWord);
  const candidates = tokens.flatMap((_, index) => {
    const position = { text, tokens, index, language };
    // "taxi to IKEA" and "train from Leeds" name the ends of a journey.
    const governor = journeyIndex >= 0 && journeyIndex < index ? getGovernor(tokens, index) : undefined;
    if (hasRole(governor, 'destination')) {
      return [];
    }
    const unknownName = hasRole(governor, 'source') ? null : readUnknownName(position);
    return [readKnownName(position), readShop(position), unknownName].flatMap((candidate) => candidate ?? []);
  });
  const best = maxBy(candidates, ({ evidence }) => EVIDENCE.indexOf(evidence));
  if (!best) {
    return entry;
  }
  const confidence = best.evidence === 'capitalLetter' ? CONFIDENCE.uncertain : CONFIDENCE.stated;
  const knownName = { name: best.name, isSaved: false, categoryKey: best.categoryKey };
  return {
    ...entry,
    merchant: { value: best.name.slice(0, MAX_MERCHANT_LENGTH), confidence },
    tokens: tokens.map((token) =>
      best.tokens.includes(token) ? { ...token, knownName: token.knownName ?? knownName } : token,
    ),
  };
}
