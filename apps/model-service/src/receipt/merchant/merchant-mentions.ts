import { getMerchantKey } from '@expense-tracker/domain';

import { findBrands } from '../../category/brands';
import type { TextSegment } from '../../layout/text-page';
import { splitKeywords } from '../../lexicon/keyword-list';
import { findDomains } from '../../readers/domains';
import { findPriceLines } from '../document-amounts';
import { type DocumentLine, getSegments } from '../document-line';
import type { ParsedDocument } from '../read-document';
import { groupItems } from '../selection';

/** A name that the document mentions outside a line of its own, for when the logo is unreadable. */
export type MerchantMention = { name: string; isBrand: boolean; segments: TextSegment[]; score: number };

const SCORES = {
  brandDomain: 6.5,
  brandInDomain: 4,
  domain: 3.4,
  wellKnownBrand: 5,
  localBrand: 3.5,
  internationalBrand: 2,
  repetition: 2,
};
const MIN_BRAND_LENGTH = 4;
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

function listBrandMentions(line: DocumentLine, country: string | undefined): MerchantMention[] {
  return findBrands(line.text, country)
    .filter(
      ({ name }) =>
        (getMerchantKey(name).length >= MIN_BRAND_LENGTH || /\p{Lo}{3}/u.test(name)) &&
        !THIRD_PARTY_NAMES.has(getMerchantKey(name)),
    )
    .filter((brand) => !line.keywords.some(({ start, end }) => start <= brand.start && end >= brand.end))
    .map((brand) => {
      const regionalScore =
        country && brand.countries.includes(country) ? SCORES.localBrand : SCORES.internationalBrand;
      return {
        name: brand.name,
        isBrand: true,
        segments: getSegments(line, brand),
        score: brand.isWellKnown ? SCORES.wellKnownBrand : regionalScore,
      };
    });
}

/** Finds brands and domains anywhere but in the items, which name the brands of goods. */
export function listMerchantMentions({ lines, amounts, country }: ParsedDocument): MerchantMention[] {
  const priceLines = findPriceLines(amounts);
  const mentions = lines
    .filter((line) => !priceLines.has(line))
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
