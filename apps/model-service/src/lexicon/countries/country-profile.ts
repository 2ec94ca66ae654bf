import type { KeywordList } from '../keyword-list';

/** What reveals that a document was issued in a country. Its name, currency and date order come from CLDR. */
export type CountryProfile = {
  /** Keys of `RECEIPT_LEXICONS`. */
  languages: string[];
  callingCode: number;
  /** Current and recent rates of its sales tax, in percent. */
  taxRates: number[];
  /** The range of the rates, where each state or city sets its own. */
  localTaxRates?: { min: number; max: number };
  /** Tax names, registers, legal forms and payment systems. */
  terms?: KeywordList;
  /** Cities and regions whose names are not ordinary words. */
  places: KeywordList;
  /** Tax numbers, postcodes and phone numbers. */
  formats?: RegExp[];
};

/** Profiles by ISO 3166 code. Where the evidence is equal, the earlier country is preferred. */
export type CountryProfiles = Record<string, CountryProfile>;
