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
  domain: 3.4,
  wellKnownBrand: 5,
  localBrand: 3.5,
  internationalBrand: 2,
  repetition: 2,
};
const MIN_BRAND_LENGTH = 4;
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

/** A domain such as "tellexample.com" confirms one of `printedBrands`. */
function listDomainMentions(
  line: DocumentLine,
  printedBrands: string[],
  country: string | undefined,
): MerchantMention[] {
  return listOwnDomains(line).map((domain) => {
    const brandName =
      findBrands(domain, country).find(({ isWholeName }) => isWholeName)?.name ??
      printedBrands.find((name) => domain.includes(getMerchantKey(name)));
    const segments = line.cells.map(({ segment }) => segment).filter(({ text }) => text.toLowerCase().includes(domain));
    return {
      name: brandName ?? domain.replaceAll('-', ' '),
      isBrand: brandName !== undefined,
      segments,
      score: brandName ? SCORES.brandDomain : SCORES.domain,
    };
  });
}

function listBrandMentions(line: DocumentLine, country: string | undefined): MerchantMention[] {
  return findBrands(line.text, country)
    .filter(
      ({ name }) =>
        (name.length >= MIN_BRAND_LENGTH || /\p{Lo}{3}/u.test(name)) && !THIRD_PARTY_NAMES.has(getMerchantKey(name)),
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
  const otherLines = lines.filter((line) => !priceLines.has(line));
  const brandMentions = otherLines.flatMap((line) =>
    listBrandMentions(line, country?.code).map((mention) => ({ ...mention, line })),
  );
  const printedBrands = [...new Set(brandMentions.map(({ name }) => name))];
  const domainMentions = otherLines.flatMap((line) =>
    listDomainMentions(line, printedBrands, country?.code).map((mention) => ({ ...mention, line })),
  );
  return groupItems([...brandMentions, ...domainMentions], ({ name }) => getMerchantKey(name)).map((group) => {
    const [{ line, ...first }] = group;
    const bestScore = group.reduce((best, { score }) => Math.max(best, score), 0);
    return { ...first, score: bestScore + (group.some((other) => other.line !== line) ? SCORES.repetition : 0) };
  });
}
