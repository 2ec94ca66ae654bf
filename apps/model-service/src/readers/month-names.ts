import { normalizeText } from '@expense-tracker/domain';

// Where languages disagree ("listopad" is November in Polish and October in Croatian), the earlier one is preferred.
const LOCALES = `en en-GB de de-AT fr fr-CA es es-MX es-PE pt it nl pl cs sk sv da nb fi is et lv lt hu ro hr bs sl sr
  sr-Latn mk bg ru uk be el tr az kk uz ka hy sq mt ca gl eu cy ga id ms fil sw af he ar ar-SY ar-MA ar-DZ fa ur hi mr ne
  bn ta th`.split(/\s+/);
const MONTHS = Array.from({ length: 12 }, (_, index) => index + 1);
const MIN_LATIN_NAME_LENGTH = 3;

function getMonthKey(name: string): string {
  return normalizeText(name).replace(/[^\p{L}\p{M}]/gu, '');
}

/** Returns the short and long formats, each standalone and as inflected beside a day. */
function createMonthFormats(locale: string): Intl.DateTimeFormat[] {
  const options = { calendar: 'gregory', timeZone: 'UTC' };
  return (['long', 'short'] as const).flatMap((month) => [
    new Intl.DateTimeFormat(locale, { ...options, month }),
    new Intl.DateTimeFormat(locale, { ...options, month, day: 'numeric' }),
  ]);
}

function indexMonthNames(): Map<string, Set<number>> {
  const monthsByKey = new Map<string, Set<number>>();
  for (const format of LOCALES.flatMap(createMonthFormats)) {
    for (const month of MONTHS) {
      const name = format.formatToParts(Date.UTC(2001, month - 1)).find(({ type }) => type === 'month')?.value ?? '';
      const key = getMonthKey(name);
      if (key.length >= MIN_LATIN_NAME_LENGTH || /^[^a-z]{2}$/.test(key)) {
        monthsByKey.set(key, (monthsByKey.get(key) ?? new Set<number>()).add(month));
      }
    }
  }
  return monthsByKey;
}

const MONTHS_BY_KEY = indexMonthNames();

/** Returns the months (1 to 12) that `name` means in CLDR, the most likely first; empty for any other word. */
export function getMonthsByName(name: string): number[] {
  // Hebrew attaches the preposition "ב" to the month.
  const key = getMonthKey(name).replace(/^ב/, '');
  return [...(MONTHS_BY_KEY.get(key) ?? [])];
}
