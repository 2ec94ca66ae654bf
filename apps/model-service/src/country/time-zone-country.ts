import { IANAZone } from 'luxon';

import { CURRENCIES_BY_COUNTRY } from './country-currencies';

// Node 20 has the getter and Node 24 has the method. TypeScript's es2023 library declares neither.
type LocaleWithTimeZones = Intl.Locale & { timeZones?: string[]; getTimeZones?: () => string[] };

function getCountryTimeZones(country: string): string[] {
  const locale: LocaleWithTimeZones = new Intl.Locale('und', { region: country });
  return locale.getTimeZones?.() ?? locale.timeZones ?? [];
}

const countriesByTimeZone = new Map<string, string | null>(
  [...CURRENCIES_BY_COUNTRY.keys()].flatMap((country) =>
    getCountryTimeZones(country).map((timeZone) => [timeZone, country] as const),
  ),
);

/** Returns the ISO 3166 code of the country of an IANA time zone, or null for a zone such as UTC. */
export function getTimeZoneCountry(timeZone: string): string | null {
  if (!countriesByTimeZone.has(timeZone) && IANAZone.isValidZone(timeZone)) {
    // CLDR lists only canonical names: Asia/Calcutta, not Asia/Kolkata. Resolving an alias is slow, so it is cached.
    const canonicalName = new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
    countriesByTimeZone.set(timeZone, countriesByTimeZone.get(canonicalName) ?? null);
  }
  return countriesByTimeZone.get(timeZone) ?? null;
}
