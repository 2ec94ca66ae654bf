import { type CalendarDate, MAX_TAG_NAME_LENGTH, normalizeText } from '@expense-tracker/domain';
import { uniqBy } from 'es-toolkit';

import type { Entry } from '../entries/split-entries';
import { hasRole, isContentWord, type Scored } from '../tokens/token';
import { type Direction, EXPENSE, readDirection } from './read-direction';

/** The fields that one entry of a message can state for the others. */
export type SharedFields = {
  direction: Direction;
  date: Scored<CalendarDate> | undefined;
  currencies: string[] | undefined;
  tagNames: string[];
  /** The entry that gives the merchant, category and note. */
  description: Entry;
};

function readTagNames({ tokens }: Entry): string[] {
  return uniqBy(
    tokens.flatMap(({ tagName }) => tagName?.slice(0, MAX_TAG_NAME_LENGTH) ?? []),
    normalizeText,
  );
}

/** Returns what the end of a one-line message says about all of it: "taxi 20 and ramen 11 dollars yesterday #trip". */
function readTrailingFields(entries: readonly Entry[]): Partial<SharedFields> {
  const last = entries.at(-1);
  const isOneLine = !entries.slice(1).some(({ tokens }) => hasRole(tokens[0], 'lineBreak'));
  if (!last || !isOneLine) {
    return {};
  }
  return {
    date: last.tokens.slice(last.tokens.indexOf(last.price)).find(({ date }) => date)?.date,
    currencies: last.price.number?.currencies,
    tagNames: entries.slice(0, -1).flatMap(readTagNames).length === 0 ? readTagNames(last) : [],
  };
}

/** Pairs each entry with its fields. Each field also applies to the later entries that do not state it. */
export function resolveSharedFields(entries: readonly Entry[]): [Entry, SharedFields][] {
  const trailing = readTrailingFields(entries);
  let previous = trailing;
  return entries.map((entry) => {
    const tagNames = readTagNames(entry);
    // In "Friday, 13 March" the written date is the more specific.
    const dates = entry.tokens.filter(({ date }) => date);
    const fields: SharedFields = {
      direction: readDirection(entry) ?? previous.direction ?? EXPENSE,
      date: (dates.find(({ text }) => /\d/.test(text)) ?? dates[0])?.date ?? previous.date,
      currencies: entry.price.number?.currencies ?? previous.currencies,
      tagNames: tagNames.length > 0 ? tagNames : (trailing.tagNames ?? []),
      description: entry.tokens.some(isContentWord) ? entry : (previous.description ?? entry),
    };
    previous = fields;
    return [entry, fields];
  });
}
