import { type DraftFields, normalizeText, type TransactionType } from '@expense-tracker/domain';
import { distance } from 'fastest-levenshtein';

export const SCORED_FIELDS = ['amount', 'date', 'currency', 'taxAmount', 'merchant', 'category'] as const;

type ScoredField = (typeof SCORED_FIELDS)[number];

/** The label of a receipt or an invoice. */
export type DocumentLabel = {
  file: string;
  language: string;
  expected: Partial<Record<ScoredField, string | null>> & { type?: TransactionType; isRefund?: boolean };
  alternatives?: Partial<Record<ScoredField, string[]>>;
  alternativeDate?: string;
};

/** Whether each field is right. A field without an expected value is absent. */
export type FieldScores = Partial<Record<ScoredField, boolean>>;

function simplifyName(name: string): string {
  return normalizeText(name).replace(/[^\p{L}\p{N}]/gu, '');
}

/** A merchant matches when it contains the expected name, is a substantial part of it, or differs by at most 20%. */
export function matchesMerchant(actualName: string, expectedName: string): boolean {
  const actual = simplifyName(actualName);
  const expected = simplifyName(expectedName);
  const isSubstantial = actual.length >= 5 || (actual.length === 4 && actual.length >= 0.4 * expected.length);
  const isSimilar = distance(actual, expected) <= 0.2 * Math.max(actual.length, expected.length);
  return actual.includes(expected) || (isSubstantial && expected.includes(actual)) || isSimilar;
}

function matchesField(field: ScoredField, value: string, fields: DraftFields, { expected }: DocumentLabel): boolean {
  switch (field) {
    case 'amount': {
      const hasDirection =
        fields.type === (expected.type ?? 'expense') && fields.isRefund === (expected.isRefund ?? false);
      return hasDirection && fields.amount !== null && Number(fields.amount) === Number(value);
    }
    case 'taxAmount':
      return Number(fields.taxAmount ?? 0) === Number(value);
    case 'merchant':
      return fields.merchant !== null && matchesMerchant(fields.merchant, value);
    case 'category':
      // A transaction without a category is saved as Other.
      return (fields.categoryId ?? 'Other') === value;
    case 'date':
    case 'currency':
      return fields[field] === value;
  }
}

/** Scores the extracted `fields` of a document. Null, for a failed extraction, makes every field wrong. */
export function scoreFields(fields: DraftFields | null, label: DocumentLabel): FieldScores {
  const scores: FieldScores = {};
  for (const field of SCORED_FIELDS) {
    const expected = label.expected[field];
    const alternativeDates = field === 'date' && label.alternativeDate ? [label.alternativeDate] : [];
    if (expected) {
      const accepted = [expected, ...(label.alternatives?.[field] ?? []), ...alternativeDates];
      scores[field] = fields !== null && accepted.some((value) => matchesField(field, value, fields, label));
    }
  }
  return scores;
}
