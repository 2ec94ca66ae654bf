import { CONFIDENCE, rankCandidates } from '../../receipt/selection';
import type { Cell } from '../invoice-cells';
import type { Field } from '../read-invoice';
import { listMentions } from './party-mentions';
import { isSameParty } from './party-name';
import { listSellerDomains, type Party, scoreParties, startsAddress } from './seller-features';

export type Parties = { seller: Field<string> | null; buyer: Field<string> | null };

const MIN_SCORE = 1.5;
/** An unlabelled addressee with a legal form scores just below this. */
const LIKELY_SCORE = 8.6;
const MIN_CLEAR_MARGIN = 2;
const LEADING_PAGE_COUNT = 2;

function isRelated(party: Party, seller: Party): boolean {
  const isInSellerBlock = party.mentions.some(({ parent }) => parent && seller.mentions.includes(parent));
  return isInSellerBlock || isSameParty(party.name, seller.name);
}

/** `candidates` are in reading order. */
function selectBuyer(candidates: Party[]): Field<string> | null {
  const findByRole = (role: string): Party | undefined => {
    const parties = candidates.filter(({ mentions }) => mentions.some((mention) => mention.role === role));
    return parties.find(({ features }) => features.hasLegalForm) ?? parties[0];
  };
  const labelled = findByRole('buyer') ?? findByRole('shipTo');
  if (labelled) {
    return { value: labelled.name, confidence: CONFIDENCE.likely };
  }
  const addressee = candidates.find(({ mentions, features }) => mentions.some(startsAddress) && !features.isThirdParty);
  return addressee ? { value: addressee.name, confidence: CONFIDENCE.uncertain } : null;
}

/** With a web address that no name matches, a lone address is the buyer's: the seller's name is only in its logo. */
function isLoneAddressee({ features, score }: Party, others: Party[]): boolean {
  const hasSellerEvidence =
    score >= LIKELY_SCORE || features.hasContactBelow || features.isSenderLine || features.isImprint;
  return !hasSellerEvidence && !features.matchesDomain && (!features.hasAddressBelow || selectBuyer(others) === null);
}

/** Finds both parties on the first pages and the last one. */
export function selectParties(allCells: Cell[]): Parties {
  const lastPageIndex = allCells.at(-1)?.pageIndex;
  const cells = allCells.filter(({ pageIndex }) => pageIndex < LEADING_PAGE_COUNT || pageIndex === lastPageIndex);
  const mentions = listMentions(cells);
  const parties = scoreParties(cells, mentions);
  const [domain] = listSellerDomains(cells, mentions);
  const [best] = rankCandidates(parties).filter(({ score }) => score >= MIN_SCORE);
  const others = parties.filter((party) => !best || !isRelated(party, best));
  if (!best || (domain && isLoneAddressee(best, others))) {
    return { seller: domain ? { value: domain, confidence: CONFIDENCE.weak } : null, buyer: selectBuyer(parties) };
  }
  const margin = best.score - (rankCandidates(others)[0]?.score ?? 0);
  const buyer = selectBuyer(others);
  const isBusiness = Boolean(best.features.hasAddressBelow || best.features.hasLegalForm);
  const isIdentified = best.score >= LIKELY_SCORE || (isBusiness && buyer?.confidence === CONFIDENCE.likely);
  const confidence = isIdentified && margin >= MIN_CLEAR_MARGIN ? CONFIDENCE.likely : CONFIDENCE.uncertain;
  return { seller: { value: best.name, confidence }, buyer };
}
