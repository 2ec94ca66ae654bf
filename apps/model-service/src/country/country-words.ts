import { COUNTRY_PROFILES } from '../lexicon/countries';
import type { CountryProfile } from '../lexicon/countries/country-profile';
import { splitKeywords } from '../lexicon/keyword-list';
import { createKeywordMatcher } from '../lexicon/keyword-matcher';

const PROFILES = Object.entries(COUNTRY_PROFILES);

function listCountryNames(country: string, { languages }: CountryProfile): string[] {
  return ['en', ...languages].flatMap(
    (language) => new Intl.DisplayNames(language, { type: 'region' }).of(country) ?? [],
  );
}

/** Finds tax names, registers and legal forms, each labelled with the countries that use it. */
export const findTerms = createKeywordMatcher(
  PROFILES.flatMap(([country, { terms = '' }]) => splitKeywords(terms).map((term) => [term, country] as const)),
);

/** Finds the names of countries, regions and cities, each labelled with its country. */
export const findPlaces = createKeywordMatcher(
  PROFILES.flatMap(([country, profile]) =>
    [...splitKeywords(profile.places), ...listCountryNames(country, profile)].map((name) => [name, country] as const),
  ),
);
