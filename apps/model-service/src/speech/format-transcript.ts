import type { ExtractionContext } from '@expense-tracker/domain';
import { upperFirst } from 'es-toolkit';
import { Info } from 'luxon';

import { enumerateWords } from '../lexicon/sentence/sentence-lexicon';
import { findCurrencies } from '../readers/currencies';
import type { Token } from '../sentence/tokens/token';
import { tokenizeMessage } from '../sentence/tokens/tokenize';

const DAYS_BY_ORDINAL = enumerateWords(
  `first, second, third, fourth, fifth, sixth, seventh, eighth, ninth, tenth, eleventh, twelfth, thirteenth, fourteenth,
  fifteenth, sixteenth, seventeenth, eighteenth, nineteenth, twentieth, twenty first, twenty second, twenty third,
  twenty fourth, twenty fifth, twenty sixth, twenty seventh, twenty eighth, twenty ninth, thirtieth, thirty first`,
  1,
);
const MONTH = Info.months('long', { locale: 'en' }).join('|');
const ORDINAL = Object.keys(DAYS_BY_ORDINAL).join('|');
// "march third", "on the third", "third of march"
const DAY_PATTERN = new RegExp(
  String.raw`(?<=\b(?:${MONTH}|on the) )(?:${ORDINAL})\b|\b(?:${ORDINAL})(?= of (?:${MONTH}))`,
  'gi',
);
const PROPER_WORD_PATTERN = new RegExp(
  String.raw`\b(?:i|${MONTH}|${Info.weekdays('long', { locale: 'en' }).join('|')})\b`,
  'gi',
);

function formatToken({ text, number, knownName, isMisspelled }: Token): string {
  if (!number || text === 'one') {
    return knownName && !isMisspelled ? knownName.name : text;
  }
  const digits = number.value.toFixed().replace(/\.\d$/, '$&0');
  const [currency] = findCurrencies(text);
  // "fifty pence" has a currency, and no name of one.
  const currencyName = currency ? text.slice(currency.start, currency.end) : number.currencies?.[0];
  return currencyName ? `${digits} ${currencyName}` : digits;
}

/** Rewrites recognized words as a person types them: "i paid eighty dollars at ikea" has "I", "80" and "IKEA". */
export function formatTranscript(words: string, context: ExtractionContext): string {
  const text = words.replace(DAY_PATTERN, (ordinal) => `${DAYS_BY_ORDINAL[ordinal] ?? ''}${ordinal.slice(-2)}`);
  const tokens = tokenizeMessage(text, 'en', context);
  const parts = tokens.map((token, index) => {
    const previous = tokens[index - 1];
    // Without the comma, "2 150" would be one number.
    const gap = previous?.number && token.number ? ', ' : text.slice(previous?.end ?? 0, token.start);
    return gap + formatToken(token);
  });
  const transcript = parts.join('') + text.slice(tokens.at(-1)?.end ?? 0);
  return upperFirst(
    transcript
      .replace(PROPER_WORD_PATTERN, upperFirst)
      .replace(/(?<=\d) percent\b/g, '%')
      .replaceAll('hashtag ', '#'),
  );
}
