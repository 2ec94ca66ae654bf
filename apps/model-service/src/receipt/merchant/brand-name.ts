import {
  type BrandMatch,
  findBrands,
  findOperatedBrand,
  findSimilarBrand,
  restoreBrandLetters,
} from '../../category/brands';
import { findBusinessWords } from '../../category/category-words';
import { maskSpans } from '../../readers/text-span';
import { hasRole } from '../document-line';
import { isMetadata } from './line-kinds';
import type { MerchantCandidate } from './merchant-candidates';

export const MIN_HEADER_LINE_COUNT = 3;
const LOGO_LINE_COUNT = 8;
const MIN_DISTINCTIVE_BRAND_LENGTH = 7;

/** "Shell Mill Road" is a branch of Shell, while "Shell Beach Cafe" is another business. */
function isBranchName(name: string, brand: BrandMatch, country: string | undefined): boolean {
  const businessWords = findBusinessWords(maskSpans(name, [brand]), country);
  const isSameBusiness = businessWords.every(({ categoryKeys }) =>
    categoryKeys.some((key) => brand.categoryKeys.includes(key)),
  );
  return brand.isWellKnown && brand.start === 0 && isSameBusiness;
}

/** Returns the brand that `candidate` names, as the brand spells it. */
export function findBrandName(candidate: MerchantCandidate, country: string | undefined): string | undefined {
  const { name, line } = candidate;
  const isOtherLine = isMetadata(candidate) || (hasRole(line, 'address') && /\d/.test(name));
  const exactBrand = findBrands(restoreBrandLetters(name), country).find((brand) => {
    // Below the logo, a short international name such as "Mini" or "Next" is an ordinary word.
    const isDistinctive =
      brand.name.length >= MIN_DISTINCTIVE_BRAND_LENGTH ||
      line.index < MIN_HEADER_LINE_COUNT ||
      brand.countries.includes(country ?? '');
    return (brand.isWholeName && isDistinctive && !isOtherLine) || isBranchName(name, brand, country);
  });
  return (
    exactBrand?.name ??
    findOperatedBrand(name) ??
    (line.index < LOGO_LINE_COUNT ? findSimilarBrand(name, country) : undefined)
  );
}
