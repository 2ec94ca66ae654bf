import {
  addDays,
  type AssistantContext,
  type CategoryKey,
  countDaysBetween,
  DEFAULT_CATEGORIES,
  getMerchantKey,
  type IndexedTransaction,
  indexTransaction,
  toDecimalString,
} from '@expense-tracker/domain';
import { range } from 'es-toolkit';

type PurchasePattern = {
  merchant: string;
  categoryId: CategoryKey;
  intervalDays: number;
  typicalCents: number;
  note?: string;
  tagIds?: string[];
};

const FIRST_DATE = '2026-01-01';
const TODAY = '2027-03-24';
const REFUND_INTERVAL = 13;

const PATTERNS: PurchasePattern[] = [
  { merchant: 'Costco', categoryId: 'groceries', intervalDays: 9, typicalCents: 11_000 },
  { merchant: 'Walmart', categoryId: 'groceries', intervalDays: 4, typicalCents: 4500 },
  { merchant: 'Starbucks', categoryId: 'dining', intervalDays: 2, typicalCents: 600, note: 'Coffee' },
  { merchant: "McDonald's", categoryId: 'dining', intervalDays: 5, typicalCents: 1400, note: 'Lunch' },
  { merchant: 'Shell', categoryId: 'transport', intervalDays: 8, typicalCents: 5000, note: 'Gas' },
  { merchant: 'Uber', categoryId: 'transport', intervalDays: 6, typicalCents: 2100, tagIds: ['business'] },
  { merchant: 'Amazon', categoryId: 'shopping', intervalDays: 5, typicalCents: 5500 },
  { merchant: "Macy's", categoryId: 'shopping', intervalDays: 23, typicalCents: 9000, note: 'Shoes' },
  { merchant: 'City Power', categoryId: 'utilities', intervalDays: 30, typicalCents: 12_000 },
  { merchant: 'Oak Apartments', categoryId: 'housing', intervalDays: 30, typicalCents: 140_000, note: 'Rent' },
  { merchant: 'Delta', categoryId: 'travel', intervalDays: 41, typicalCents: 38_000, tagIds: ['business'] },
  { merchant: 'Acme Corp', categoryId: 'salary', intervalDays: 14, typicalCents: 260_000 },
];

function buildRow(pattern: PurchasePattern, occurrence: number): IndexedTransaction {
  const { merchant, categoryId, intervalDays, typicalCents, note = '', tagIds = [] } = pattern;
  const date = addDays(FIRST_DATE, occurrence * intervalDays);
  // Multiplying by a prime spreads the amounts between 50% and 150% of the typical one.
  const cents = BigInt(typicalCents / 2 + (((occurrence + 1) * 104_729) % typicalCents));
  const amount = toDecimalString(cents, 'USD');
  const timestamp = `${date}T12:${String(10 + PATTERNS.indexOf(pattern))}:00.000Z`;
  return indexTransaction(
    {
      id: `${merchant} ${date}`,
      type: categoryId === 'salary' ? 'income' : 'expense',
      isRefund: categoryId === 'shopping' && occurrence % REFUND_INTERVAL === 1,
      amount,
      currency: 'USD',
      taxAmount: categoryId === 'shopping' || categoryId === 'dining' ? toDecimalString(cents / 12n, 'USD') : null,
      date,
      merchant,
      categoryId,
      tagIds,
      note,
      chargedAmount: null,
      chargedCurrency: null,
      rateToHome: '1',
      rateDate: date,
      isRateEstimated: false,
      amountHome: amount,
      source: 'manual',
      attachmentId: null,
      documentType: null,
      recurringRuleId: null,
      createdAt: timestamp,
      updatedAt: timestamp,
    },
    'USD',
  );
}

/** Fifteen months of transactions, oldest first. */
export const GENERATED_HISTORY = PATTERNS.flatMap((pattern) =>
  range(Math.floor(countDaysBetween(FIRST_DATE, TODAY) / pattern.intervalDays) + 1).map((occurrence) =>
    buildRow(pattern, occurrence),
  ),
).sort((left, right) => left.createdAt.localeCompare(right.createdAt));

export const HISTORY_CONTEXT: AssistantContext = {
  today: TODAY,
  timeZone: 'UTC',
  locale: 'en-US',
  homeCurrency: 'USD',
  categories: DEFAULT_CATEGORIES.map((category) => ({ ...category, id: category.key })),
  tags: [{ id: 'business', name: 'Business' }],
  merchants: PATTERNS.map(({ merchant }) => ({ key: getMerchantKey(merchant), name: merchant })),
  firstDate: FIRST_DATE,
};
