import { CURRENCIES_BY_COUNTRY } from './country-currencies';
import { collectCountryEvidence, type EvidenceLine } from './country-evidence';
import { getTimeZoneCountry } from './time-zone-country';

export type InferredCountry = {
  /** ISO 3166 code. */
  code: string;
  currency: string;
  /** True when no country with another currency has nearly as much evidence. */
  isCertain: boolean;
};

const TIME_ZONE_WEIGHT = 1.5;
// Of the countries that share a language or a currency symbol, these win a tie.
const DEFAULT_COUNTRIES = ['US', 'DE', 'FR', 'ES', 'IT', 'NL', 'BR', 'RU', 'CN', 'EG'];
const DEFAULT_COUNTRY_WEIGHT = 0.3;
const MIN_SCORE = 2;
const CERTAIN_MARGIN = 2.5;

/** Returns the country that issued a document, or null when the evidence is weak or fits several currencies equally. */
export function inferCountry(lines: readonly EvidenceLine[], timeZone: string): InferredCountry | null {
  const priors = [
    { countries: [getTimeZoneCountry(timeZone) ?? ''], weight: TIME_ZONE_WEIGHT },
    { countries: DEFAULT_COUNTRIES, weight: DEFAULT_COUNTRY_WEIGHT },
  ];
  const scores = new Map<string, number>();
  for (const { countries, weight } of [...priors, ...collectCountryEvidence(lines)]) {
    countries.forEach((country) => scores.set(country, (scores.get(country) ?? 0) + weight));
  }
  const [best, ...others] = [...scores]
    .flatMap(([code, score]) => {
      const currency = CURRENCIES_BY_COUNTRY.get(code);
      return currency ? [{ code, currency, score }] : [];
    })
    .sort((first, second) => second.score - first.score);
  if (!best || best.score < MIN_SCORE) {
    return null;
  }
  const margin = best.score - (others.find(({ currency }) => currency !== best.currency)?.score ?? 0);
  return margin > 0 ? { code: best.code, currency: best.currency, isCertain: margin >= CERTAIN_MARGIN } : null;
}
