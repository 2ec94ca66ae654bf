import { getMerchantKey, normalizeText } from '@expense-tracker/domain';
import { clamp } from 'es-toolkit';

import { findBrands } from '../../category/brands';
import { splitKeywords } from '../../lexicon/keyword-list';
import { findDomains } from '../../readers/domains';
import { groupItems, scoreFeatures } from '../../receipt/selection';
import { type Cell, listNeighbours } from '../invoice-cells';
import { hasKeyword } from '../invoice-keywords';
import type { Mention } from './party-mentions';
import { hasLegalForm, isAddress } from './party-name';

/** A name with all its mentions. `score` rates it as the seller's. */
export type Party = {
  name: string;
  mentions: Mention[];
  features: Record<keyof typeof FEATURE_WEIGHTS, boolean | number>;
  score: number;
};

const FEATURE_WEIGHTS = {
  hasSellerLabel: 9,
  hasBuyerLabel: -9,
  hasLegalForm: 2.5,
  hasAddressBelow: 2,
  /** Its address is the first of several, as a letterhead is. */
  hasFirstAddress: 1.5,
  isSenderLine: 3,
  /** A phone number or a web address follows it. */
  hasContactBelow: 1.5,
  matchesDomain: 4,
  isBrand: 1,
  isRepeated: 1,
  /** With a legal form or an address, in the footer of a page. */
  isImprint: 3,
  /** From 1 for the first name of the first page to 0 at HEADER_HEIGHT below it. */
  closenessToTop: 3,
  /** From 0 for body text to 1 for twice its height. */
  typeSize: 2,
  /** It is always below another name of its block, like a slogan or a contact person. */
  isSubordinate: -2,
  isThirdParty: -6,
  /** It is always followed by a value, like an item or an unknown label. */
  precedesValue: -5,
  isLowerCase: -1.5,
};
// Shares of the page's height.
const HEADER_HEIGHT = 0.15;
const FOOTER_TOP = 0.8;
const ADDRESS_LINE_COUNT = 3;
const BLOCK_LINE_COUNT = 6;
const MIN_CONTAINED_DOMAIN_LENGTH = 4;
const CONTACT_PATTERN = /www\.|https?:|\+\d{2}|\d{3}[ )./-]+\d{3}[ .-]\d{4}|\b(?:tel\b|telef|phone|fax)/;
const SHARED_DOMAINS = new Set(
  splitKeywords('gmail, googlemail, hotmail, yahoo, outlook, icloud, mail, email, gmx, web, example, stripe, paypal'),
);

function listBlock({ cell }: Mention): Cell[] {
  return [cell, ...listNeighbours(cell, 'below', BLOCK_LINE_COUNT)];
}

function isBuyer({ role }: Mention): boolean {
  return role === 'buyer' || role === 'shipTo';
}

/** Returns the names of the web and email domains outside the buyer's address, such as "acme" for "mail@acme.de". */
export function listSellerDomains(cells: Cell[], mentions: Mention[]): string[] {
  const listDomains = ({ text }: Cell): string[] => findDomains(text).map(({ name }) => name);
  const buyerDomains = new Set(mentions.filter(isBuyer).flatMap(listBlock).flatMap(listDomains));
  const domains = cells.filter(({ keywords }) => !hasKeyword(keywords, 'thirdParty')).flatMap(listDomains);
  return [...new Set(domains)].filter((domain) => !buyerDomains.has(domain) && !SHARED_DOMAINS.has(domain));
}

function matchesDomain({ key, name }: Mention, domainKey: string): boolean {
  const firstWord = getMerchantKey(name.split(' ')[0] ?? '');
  return (
    key === domainKey ||
    firstWord === domainKey ||
    (domainKey.length >= MIN_CONTAINED_DOMAIN_LENGTH && key.includes(domainKey)) ||
    (key.length >= MIN_CONTAINED_DOMAIN_LENGTH && domainKey.includes(key))
  );
}

function hasAddressBelow({ cell }: Mention): boolean {
  return listNeighbours(cell, 'below', ADDRESS_LINE_COUNT).some(({ text, hasPrice }) => !hasPrice && isAddress(text));
}

function isImprint(mention: Mention): boolean {
  const { cell, name, isSenderLine } = mention;
  return (
    cell.box.top >= FOOTER_TOP * cell.page.height && (hasLegalForm(name) || isSenderLine || hasAddressBelow(mention))
  );
}

function isThirdParty({ cell: { keywords, previous, text }, name }: Mention): boolean {
  const ownKeywords = keywords.filter(({ start }) => start < text.indexOf(name) + name.length);
  return hasKeyword([...ownKeywords, ...(previous?.text.endsWith(':') ? previous.keywords : [])], 'thirdParty');
}

function precedesValue({ cell }: Mention): boolean {
  const [next, afterNext] = listNeighbours(cell, 'next', 2);
  const isValue = next !== undefined && !next.hasWords && /\d/.test(next.text);
  return cell.hasPrice || isValue || (afterNext?.hasPrice === true && /^\d/.test(next?.text ?? ''));
}

export function startsAddress(mention: Mention): boolean {
  return hasAddressBelow(mention) && !mention.parent && !precedesValue(mention);
}

/** Prefers the full legal name, then the first mention. */
function selectSpelling([first, ...others]: [Mention, ...Mention[]]): string {
  return ([first, ...others].find(({ name }) => hasLegalForm(name)) ?? first).name;
}

export function scoreParties(cells: Cell[], allMentions: Mention[]): Party[] {
  const domainKeys = listSellerDomains(cells, allMentions).map(getMerchantKey);
  const heights = cells.map(({ height }) => height).sort((first, second) => first - second);
  const bodyHeight = heights[Math.floor(heights.length / 2)] ?? 1;
  const [firstAddress, secondAddress] = allMentions.filter(startsAddress);
  const firstNameTop = allMentions[0]?.cell.box.top ?? 0;

  return groupItems(allMentions, ({ key }) => key).map((mentions) => {
    const [{ cell: firstCell }] = mentions;
    const name = selectSpelling(mentions);
    const depth = (firstCell.box.top - firstNameTop) / firstCell.page.height;
    const features = {
      hasSellerLabel: mentions.some(({ role }) => role === 'seller'),
      hasBuyerLabel: isBuyer(mentions.find(({ role }) => role) ?? mentions[0]),
      hasLegalForm: hasLegalForm(name),
      hasAddressBelow: mentions.some(hasAddressBelow),
      hasFirstAddress: secondAddress !== undefined && firstAddress?.key === mentions[0].key,
      isSenderLine: mentions.some(({ isSenderLine }) => isSenderLine),
      hasContactBelow: mentions.flatMap(listBlock).some(({ text }) => CONTACT_PATTERN.test(normalizeText(text))),
      matchesDomain: domainKeys.some((domainKey) => matchesDomain(mentions[0], domainKey)),
      isBrand: findBrands(name).some(({ isWellKnown, start }) => isWellKnown && start === 0),
      isRepeated: mentions.length > 1,
      isImprint: mentions.some(isImprint),
      closenessToTop: firstCell.pageIndex === 0 ? clamp(1 - depth / HEADER_HEIGHT, 0, 1) : 0,
      typeSize: Math.min(1, Math.max(0, ...mentions.map(({ cell }) => cell.height / bodyHeight - 1))),
      isSubordinate: mentions.every(({ parent }) => parent),
      isThirdParty: mentions.every(isThirdParty),
      precedesValue: mentions.every(precedesValue),
      isLowerCase: /^\p{Ll}/u.test(name) && !hasLegalForm(name),
    };
    return { name, mentions, features, score: scoreFeatures(features, FEATURE_WEIGHTS) };
  });
}
