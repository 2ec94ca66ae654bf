import {
  getMerchantKey,
  type KnownMerchant,
  MAX_MERCHANT_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_TAG_NAME_LENGTH,
  parseTagList,
} from '@expense-tracker/domain';
import { memoize, uniq } from 'es-toolkit';

import { indexKnownNames } from '../../receipt/merchant-name';
import type { Entry } from '../entries/entry';
import { isBlankCell } from '../formats/amount-cell';
import { findPhrases } from '../vocabulary';
import { cleanDescription } from './clean-description';
import { truncateText } from './truncate-text';

export type RowTexts = { merchant: string | null; note: string | null; categoryName: string; tagNames: string[] };

/** Only this app's export has both a refund and a tag column. The user wrote its texts, so they are kept unchanged. */
export function isOwnExport({ roles }: Entry): boolean {
  return roles.isRefund.length > 0 && roles.tags.length > 0;
}

function readTagNames({ fields }: Entry): string[] {
  return fields.tags === ''
    ? []
    : uniq(parseTagList(fields.tags).map((name) => truncateText(name, MAX_TAG_NAME_LENGTH)));
}

function readCategoryName(cell: string): string {
  const isPlaceholder = findPhrases(cell).some(
    ({ labels, start, end }) => labels.includes('uncategorized') && end - start === cell.length,
  );
  return isPlaceholder || isBlankCell(cell) ? '' : cell;
}

/** The note keeps the bank's full description whenever the merchant is only a part of it. */
function buildNote({ fields, cells, amount, isPending, isFee }: Entry, merchant: string | null): string {
  if (amount === null) {
    return cells.filter((cell) => cell !== '').join(' · ');
  }
  const merchantKey = getMerchantKey(merchant ?? '');
  const texts = [fields.description.replace(/\s+/g, ' '), fields.note].filter(
    (text) => !isBlankCell(text) && getMerchantKey(text) !== merchantKey,
  );
  return [...(isPending ? ['Pending'] : []), ...(isFee ? ['Fee'] : []), ...uniq(texts)].join(' · ');
}

/** Creates a reader of the texts of an entry. A merchant that the user has saved before keeps the user's spelling. */
export function createTextReader(knownMerchants: KnownMerchant[]): (entry: Entry) => RowTexts {
  const knownNames = indexKnownNames(knownMerchants);
  const getCategoryName = memoize(readCategoryName);
  const getMerchant = memoize((description: string) => {
    const name = cleanDescription(description);
    return name && (knownNames.get(getMerchantKey(name)) ?? name);
  });

  return (entry) => {
    const { fields, direction } = entry;
    if (isOwnExport(entry)) {
      const merchant = truncateText(fields.merchant, MAX_MERCHANT_LENGTH) || null;
      return {
        merchant,
        note: truncateText(fields.note, MAX_NOTE_LENGTH) || null,
        categoryName: fields.category,
        tagNames: readTagNames(entry),
      };
    }
    const sources = [
      direction === 'in' ? fields.payer : '',
      fields.merchant,
      fields.description,
      fields.note,
      fields.type,
    ];
    const merchant = getMerchant(sources.find((text) => !isBlankCell(text)) ?? '');
    return {
      merchant,
      note: truncateText(buildNote(entry, merchant), MAX_NOTE_LENGTH) || null,
      categoryName: entry.isFee ? '' : getCategoryName(fields.category),
      tagNames: isBlankCell(fields.tags) ? [] : readTagNames(entry),
    };
  };
}
