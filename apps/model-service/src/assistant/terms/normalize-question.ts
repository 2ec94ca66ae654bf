import { normalizeText } from '@expense-tracker/domain';

import { PREAMBLE_PATTERN } from '../../lexicon/assistant/request-patterns';
import { normalizeMessage } from '../../sentence/tokens/tokenize';
import { MONTH } from '../periods/period-words';

const REPLACEMENTS: [RegExp, string][] = [
  // last month's
  [new RegExp(String.raw`(?<=day|week|weekend|month|quarter|year|\b${MONTH}|\d)'s\b`, 'g'), ''],
  // Sept '26
  [/(?<!\d)['‘](?=\d\d\b)/g, ' 20'],
  [/['`‘]/g, ''],
  // A dash can join two dates: "jan-mar", "1 – 15".
  [new RegExp(String.raw`(?<=\d|\b${MONTH})(?: ?[–—] ?| - )|(?<=\b${MONTH}|\d)-(?=${MONTH}\b)`, 'g'), ' to '],
  // Punctuation stays only inside a number or a date.
  [/(?<!\d)[./-]|[./-](?!\d)/g, ' '],
  [/(?<!\d),|,(?!\d)|[<>]=?|[=%&]/g, ' $& '],
  [/(?<=\d)\+/g, ' or more '],
  [/\+/g, ' plus '],
  [/[^\p{L}\p{M}\p{N}\p{Sc}\p{Extended_Pictographic}#.,/<>=%&-]+/gu, ' '],
  [/\b(week|month|quarter|year) (?:over|on) \1\b/g, 'this $1 vs last $1'],
  [
    /^(?:(?:ok|okay|thanks|hey|hi|hello|wow|hmm|alright|great|cool|nice)[ ,]+)+(?=(?:and|so|what|how|can|could|i)\b)/,
    '',
  ],
  [PREAMBLE_PATTERN, ''],
  // no, I meant January
  [/^(?:(?:no|sorry|oops)[ ,]+)*i meant? /, 'what about '],
  [/^(?:and )?including (?!tax)/, 'plus '],
  // on make up; on take out
  [/(?<=\bon (?:make|take)) (?=(?:up|out|away)\b)/g, ''],
];

/** Returns lower-case words without accents or apostrophes, separated by single spaces. */
export function normalizeQuestion(question: string): string {
  let text = normalizeText(normalizeMessage(question));
  for (const [pattern, replacement] of REPLACEMENTS) {
    text = text.replace(pattern, replacement);
  }
  return text.trim();
}
