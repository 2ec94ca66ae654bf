import { BUNDLED_RATE_SNAPSHOT } from '@expense-tracker/domain';
import { TEST_CATEGORIES } from '@expense-tracker/domain/test';

/** Screen tests run at noon on this date. */
export const TODAY = '2027-03-24';

export const TEST_RATE_SNAPSHOT = {
  date: TODAY,
  base: 'USD',
  rates: { ...BUNDLED_RATE_SNAPSHOT.rates, EUR: '0.92', JPY: '150', KWD: '0.3', VND: '25000' },
};

/** The UUID of each default category by its key, and that of the tag Business. */
export const TEST_IDS = Object.fromEntries(
  [...TEST_CATEGORIES.map(({ key }) => key), 'business'].map((key) => [key, crypto.randomUUID()]),
);

export function buildProfile(overrides = {}) {
  return {
    id: 'profile-id',
    email: 'user@example.com',
    homeCurrency: 'USD',
    isOnboarded: true,
    businessName: '',
    plan: 'trial',
    trialEndsAt: '2027-04-05T12:00:00.000Z',
    proUntil: null,
    isPaymentPastDue: false,
    createdAt: '2027-03-21T12:00:00.000Z',
    ...overrides,
  };
}

function resolveId(key) {
  return TEST_IDS[key] ?? key;
}

/** Transactions and budgets may name a default category or the tag by its key in `TEST_IDS`. */
export function buildPullResponse({ profile, transactions = [], budgets = [], ...overrides } = {}) {
  return {
    profile: buildProfile(profile),
    transactions: transactions.map((row) => ({
      ...row,
      categoryId: resolveId(row.categoryId),
      tagIds: row.tagIds.map(resolveId),
    })),
    categories: TEST_CATEGORIES.map((category) => ({ ...category, id: TEST_IDS[category.key] })),
    tags: [{ id: TEST_IDS.business, name: 'Business' }],
    budgets: budgets.map((budget) => ({ ...budget, categoryId: resolveId(budget.categoryId) })),
    recurringRules: [],
    tombstones: [],
    latestRateDate: TODAY,
    resetReason: null,
    cursor: 'cursor',
    hasMore: false,
    ...overrides,
  };
}
