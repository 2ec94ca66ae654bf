import { getMerchantKey } from '@expense-tracker/domain';

import { type BrandMatch, findBrands, restoreBrandLetters } from '../../category/brands';
import type { TextSegment } from '../../layout/text-page';
import { splitKeywords } from '../../lexicon/keyword-list';
import { findDomains } from '../../readers/domains';
import { findPriceLines } from '../document-amounts';
import { type DocumentLine, getSegments } from '../document-line';
import { findItemLines } from '../item-lines';
import type { ParsedDocument } from '../read-document';
import { groupItems } from '../selection';

export type MerchantMention = { name: string; isBrand: boolean; segments: TextSegment[]; score: number };

const SCORES = {
  brandDomain: 6.5,
  brandInDomain: 4,
  domain: 3.4,
  wellKnownBrand: 5,
  localBrand: 3.5,
  internationalBrand: 2,
  acronym: 2,
  repetition: 2,
};
const MIN_BRAND_LENGTH = 3;
const ACRONYM_PATTERN = /^(?:\p{LC}\P{L}?){3}$/u;
const MIN_SUFFIX_LENGTH = 6;
const THIRD_PARTY_NAMES = new Set(
  splitKeywords(`gmail, hotmail, yahoo, outlook, icloud, mail, gmx, web, naver, yandex, google, facebook, instagram, twitter,
    youtube, tiktok, tripadvisor, yelp, payone, sumup, squareup, clover, toasttab, zettle, stripe, paypal, nalog, ofd,
    fazenda, sefaz, sii, gib, ubereats, doordash, deliveroo, grab, grabfood, foodpanda, swiggy, zomato, rakuten, amazon`),
);

/** Returns the names of the domains that can be the merchant's own. */
export function listOwnDomains({ text }: DocumentLine): string[] {
  return findDomains(text)
    .map(({ name }) => name)
    .filter((name) => !THIRD_PARTY_NAMES.has(name));
}

/** Finds the brand that a domain names or ends with, as a survey's domain does: "tellexample". */
function findDomainBrand(domain: string, country: string | undefined): string | undefined {
  const suffixCount = Math.max(1, domain.length - MIN_SUFFIX_LENGTH + 1);
  const suffixes = Array.from({ length: suffixCount }, (_, start) => domain.slice(start));
  return suffixes.flatMap((suffix) => findBrands(suffix, country)).find(({ isWholeName }) => isWholeName)?.name;
}

function listDomainMentions(line: DocumentLine, country: string | undefined): MerchantMention[] {
  return listOwnDomains(line).map((domain) => {
    const brandName = findDomainBrand(domain, country);
    const segments = line.cells.map(({ segment }) => segment).filter(({ text }) => text.toLowerCase().includes(domain));
    if (!brandName) {
      return { name: domain.replaceAll('-', ' '), isBrand: false, segments, score: SCORES.domain };
    }
    const isWholeDomain = getMerchantKey(brandName) === getMerchantKey(domain);
    return {
      name: brandName,
      isBrand: true,
      segments,
      score: isWholeDomain ? SCORES.brandDomain : SCORES.brandInDomain,
    };
  });
}

function scoreBrand(brand: BrandMatch, line: DocumentLine, country: string | undefined): number {
  const isLocal = brand.countries.includes(country ?? '');
  if (ACRONYM_PATTERN.test(brand.name)) {
    // Three letters also occur by chance, above all in codes.
    return (isLocal || brand.isWellKnown) && !/\d/.test(line.text) ? SCORES.acronym : 0;
  }
  if (brand.isWellKnown) {
    return SCORES.wellKnownBrand;
  }
  return isLocal ? SCORES.localBrand : SCORES.internationalBrand;
}

function listBrandMentions(line: DocumentLine, country: string | undefined): MerchantMention[] {
  return findBrands(restoreBrandLetters(line.text), country)
    .filter(
      ({ name }) => getMerchantKey(name).length >= MIN_BRAND_LENGTH && !THIRD_PARTY_NAMES.has(getMerchantKey(name)),
    )
    .filter((brand) => !line.keywords.some(({ start, end }) => start <= brand.start && end >= brand.end))
    .map((brand) => ({
      name: brand.name,
      isBrand: true,
      segments: getSegments(line, brand),
      score: scoreBrand(brand, line, country),
    }))
    .filter(({ score }) => score > 0);
}

/** Finds brands and domains, for when the logo is unreadable. It skips the items, which name the brands of goods. */
export function listMerchantMentions({ lines, amounts, country }: ParsedDocument): MerchantMention[] {
  const skippedLines = new Set([...findPriceLines(amounts), ...findItemLines(lines, amounts)]);
  const mentions = lines
    .filter((line) => !skippedLines.has(line))
    .flatMap((line) =>
      [...listDomainMentions(line, country?.code), ...listBrandMentions(line, country?.code)].map((mention) => ({
        ...mention,
        line,
      })),
    );
  return groupItems(mentions, ({ name }) => getMerchantKey(name)).map((group) => {
    const [{ line, ...first }] = group;
    const bestScore = group.reduce((best, { score }) => Math.max(best, score), 0);
    return { ...first, score: bestScore + (group.some((other) => other.line !== line) ? SCORES.repetition : 0) };
  });
}
