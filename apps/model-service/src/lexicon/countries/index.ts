import { AFRICA_AND_MIDDLE_EAST } from './africa-middle-east';
import { AMERICAS } from './americas';
import { ASIA_PACIFIC } from './asia-pacific';
import type { CountryProfiles } from './country-profile';
import { EASTERN_EUROPE } from './eastern-europe';
import { WESTERN_EUROPE } from './western-europe';

export const COUNTRY_PROFILES: CountryProfiles = {
  ...WESTERN_EUROPE,
  ...AMERICAS,
  ...EASTERN_EUROPE,
  ...ASIA_PACIFIC,
  ...AFRICA_AND_MIDDLE_EAST,
};
