import { MAX_NOTE_LENGTH } from '@expense-tracker/domain';
import { dropRightWhile, dropWhile, upperFirst } from 'es-toolkit';

import { hasRole, includesRole, isContentWord, isWord, type Token } from '../tokens/token';

function isDescriptive(token: Token): boolean {
  return isContentWord(token) && !token.knownName && !hasRole(token, 'tax', 'surcharge', 'income');
}

/** Returns the phrase that says what was bought: "Uber to the airport" for "Uber to the airport £38 yesterday". */
export function readNote(text: string, tokens: readonly Token[]): string | null {
  // The words of a bank notification do not describe the purchase.
  if (includesRole(tokens, 'accountDetail', 'notification')) {
    return null;
  }
  const phrases: Token[][] = [[]];
  for (const token of tokens) {
    if (isWord(token) || token.usage === 'count') {
      phrases.at(-1)?.push(token);
    } else {
      phrases.push([]);
    }
  }
  const descriptions = phrases.filter((phrase) => phrase.some(isDescriptive));
  const phrase = descriptions.find((words) => words.some(({ hints }) => hints.length > 0)) ?? descriptions[0] ?? [];
  const [first] = dropWhile(phrase, (token) => !isDescriptive(token) && !token.knownName && !token.number);
  const last = dropRightWhile(
    phrase,
    (token) => !isDescriptive(token) && !token.number && !hasRole(token, 'unit', 'bill'),
  ).at(-1);
  return first && last ? upperFirst(text.slice(first.start, last.end)).slice(0, MAX_NOTE_LENGTH) : null;
}
