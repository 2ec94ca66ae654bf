import { randomUUID } from 'node:crypto';

import {
  addDays,
  AMOUNT_OPERATORS,
  GROUP_DIMENSIONS,
  indexTransaction,
  normalizeAmount,
  toDecimalString,
} from '@expense-tracker/domain';
import { calculateReferenceAggregates } from '@expense-tracker/domain/test/reference-aggregates';
import { mapValues } from 'es-toolkit';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { createTestServer } from '../../../test/test-server';
import { createTestUser } from '../../../test/test-user';
import { runAsUser } from '../../database/scope';
import { computeAggregates } from './compute-aggregates';

const testServer = await createTestServer();

const SEED = 22;
const ROW_COUNT = 400;
const CURRENCIES = ['USD', 'EUR', 'JPY', 'KWD'];
const dates = fc.integer({ min: 0, max: 200 }).map((dayCount) => addDays('2025-10-01', dayCount));

function generateRows(categories, tagIds) {
  const rows = fc.record({
    category: fc.constantFrom(...categories),
    isRefund: fc.constantFrom(false, false, false, true),
    minorUnits: fc.oneof(fc.constant(5000n), fc.bigInt({ min: 1n, max: 900_000n })),
    hasTax: fc.boolean(),
    currency: fc.constantFrom(...CURRENCIES),
    date: dates,
    merchant: fc.constantFrom('', 'Café Linden', 'CAFE LINDEN #12', 'Aldi', 'ローソン'),
    note: fc.constantFrom('', 'Team lunches', 'Rental car', 'Gift card', 'Straße', 'Кофе'),
    tagIds: fc.subarray(tagIds),
  });
  return fc.sample(rows, { seed: SEED, numRuns: ROW_COUNT }).map(({ category, minorUnits, hasTax, ...fields }) => ({
    ...fields,
    id: randomUUID(),
    type: category.kind,
    categoryId: category.id,
    amount: toDecimalString(minorUnits, fields.currency),
    taxAmount: hasTax ? toDecimalString(minorUnits / 7n, fields.currency) : null,
    ...(minorUnits % 3n === 0n && { chargedAmount: toDecimalString(minorUnits, 'EUR'), chargedCurrency: 'EUR' }),
  }));
}

function buildQueryArbitrary(categoryIds, tagIds) {
  const merchantKeys = fc.subarray(['', 'cafelinden', 'aldi', 'ローソン']);
  const keywords = fc.subarray(['café', 'lunch', 'cars', 'strasse', 'кофе', 'gift card', 'absent']);
  const fields = {
    from: dates,
    to: dates,
    weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7]),
    type: fc.constantFrom('expense', 'income'),
    isRefund: fc.boolean(),
    categoryIds: fc.subarray(categoryIds),
    excludedCategoryIds: fc.subarray(categoryIds),
    tagIds: fc.subarray(tagIds),
    excludedTagIds: fc.subarray(tagIds),
    currencies: fc.subarray(CURRENCIES),
    excludedCurrencies: fc.subarray(CURRENCIES),
    merchantKeys,
    excludedMerchantKeys: merchantKeys,
    keywords,
    excludedKeywords: keywords,
    amountConditions: fc.array(
      fc.record({ operator: fc.constantFrom(...AMOUNT_OPERATORS), amount: fc.constantFrom('5', '50', '5000') }),
      { maxLength: 2 },
    ),
  };
  // A filter with many fields would select no rows.
  const filters = fc
    .subarray(Object.entries(fields), { maxLength: 4 })
    .chain((entries) => fc.record(Object.fromEntries(entries)));
  return fc.record({
    metric: fc.constantFrom('total', 'count', 'average', 'net', 'savingsRate', 'tax', 'taxRate', 'largest', 'smallest'),
    filter: filters,
    groupBy: fc.constantFrom(...GROUP_DIMENSIONS),
    order: fc.constantFrom('ascending', 'descending'),
    limit: fc.integer({ min: 1, max: 5 }),
  });
}

/** SQL writes an empty sum as "0", and the order of rows with equal amounts is not compared. */
function normalizeAggregates({ totals, groups, transactions, unmatchedKeywords }, currency) {
  return {
    sums: [totals, ...groups].map(({ key, count, ...amounts }) => ({
      key,
      count,
      ...mapValues(amounts, (amount) => normalizeAmount(amount, currency)),
    })),
    rankedAmounts: transactions.map(({ amountHome }) => amountHome),
    unmatchedKeywords,
  };
}

it.each(['USD', 'JPY', 'KWD'])("equals the domain's aggregates for random queries in %s", async (homeCurrency) => {
  const user = await createTestUser(testServer, { homeCurrency });
  await user.pushMutation('createTag', { id: randomUUID(), name: 'Family' });
  const catalog = await user.pullChanges();
  const categories = ['dining', 'travel', 'other', 'salary'].map((key) =>
    catalog.categories.find((row) => row.key === key),
  );
  const tagIds = catalog.tags.map(({ id }) => id);
  await user.pushMutation('createTransactions', { transactions: generateRows(categories, tagIds) });
  const history = (await user.pullChanges()).transactions.map((row) => indexTransaction(row, homeCurrency));
  const context = { homeCurrency, categories, tags: catalog.tags, merchants: [] };
  const queries = buildQueryArbitrary(
    categories.map(({ id }) => id),
    tagIds,
  );
  expect(history).toHaveLength(ROW_COUNT);

  await fc.assert(
    fc.asyncProperty(queries, async (query) => {
      const actual = await runAsUser(testServer.database, user.id, (scope) => computeAggregates(scope, query, context));
      const expected = calculateReferenceAggregates(history, query, context);
      expect(normalizeAggregates(actual, homeCurrency)).toEqual(normalizeAggregates(expected, homeCurrency));
    }),
    { seed: SEED, numRuns: 100 },
  );
});
