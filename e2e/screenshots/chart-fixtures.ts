import { randomUUID } from 'node:crypto';

import { buildTransactionPayload } from '@expense-tracker/api/test/test-user';
import { addMonths, CATEGORY_COLORS, CATEGORY_ICONS, getMonth } from '@expense-tracker/domain';
import { range } from 'es-toolkit';

import { getToday } from '../support/actions';

function getMonthStart(monthsAgo) {
  return `${addMonths(getMonth(getToday()), -monthsAgo)}-01`;
}

function createTransactions(user, currency, rows) {
  const transactions = rows.map((row) => buildTransactionPayload({ currency, date: getToday(), ...row }));
  return user.pushMutation('createTransactions', { transactions });
}

export function setBudget(user, monthlyAmount, { currency = 'USD', categoryId = null } = {}) {
  return user.pushMutation('setBudget', { id: randomUUID(), categoryId, monthlyAmount, currency });
}

export async function seedOnePoint(user) {
  const { tags } = await user.pullChanges();
  const categoryId = await user.getCategoryId('dining');
  await createTransactions(user, 'USD', [
    { amount: '23.80', taxAmount: '3.80', merchant: 'Café Linden', categoryId, tagIds: [tags[0].id] },
  ]);
}

/** Refunds exceed expenses in the current month, and expenses exceed income in an earlier one. */
export async function seedNegativeValues(user) {
  const { tags } = await user.pullChanges();
  const shopping = {
    merchant: 'Kaufhaus Mitte',
    categoryId: await user.getCategoryId('shopping'),
    tagIds: [tags[0].id],
  };
  const dining = { merchant: 'Café Linden', categoryId: await user.getCategoryId('dining') };
  await createTransactions(user, 'USD', [
    ...range(6).map((monthsAgo) => ({
      ...dining,
      amount: `${120 + 30 * monthsAgo}`,
      taxAmount: '15',
      date: getMonthStart(monthsAgo),
    })),
    ...[0, 1, 3, 4].map((monthsAgo) => ({ type: 'income', amount: '600', date: getMonthStart(monthsAgo) })),
    { ...shopping, amount: '820', date: getMonthStart(1) },
    { ...shopping, amount: '540', isRefund: true },
  ]);
}

/** In VND: 40 categories, long names, and one month that is a hundred times the others. */
export async function seedExtremeValues(user) {
  const colors = Object.values(CATEGORY_COLORS);
  const categories = range(40).map((index) => ({
    id: randomUUID(),
    name: `Workshop equipment and materials ${index + 1}`,
    kind: 'expense',
    color: colors[index % colors.length],
    icon: CATEGORY_ICONS[index % CATEGORY_ICONS.length],
  }));
  const tag = { id: randomUUID(), name: 'Renovation of the Hà Nội flat' };
  await user.pushMutations([
    ...categories.map((payload) => ({ type: 'createCategory', payload })),
    { type: 'createTag', payload: tag },
  ]);
  await setBudget(user, '125000000', { currency: 'VND' });
  await setBudget(user, '2500000', { currency: 'VND', categoryId: categories[0].id });

  const merchant = 'Công ty Trách nhiệm Hữu hạn Thương mại và Dịch vụ Hoa Sen';
  await createTransactions(user, 'VND', [
    ...range(6).flatMap((monthsAgo) => [
      { type: 'income', amount: '125000000', date: getMonthStart(monthsAgo) },
      ...categories.map(({ id }, index) => ({
        amount: `${Math.round(36_000 / (index + 1)) * 1000}`,
        taxAmount: '80000',
        date: getMonthStart(monthsAgo),
        merchant: `${index + 1} ${merchant}`,
        categoryId: id,
        tagIds: [tag.id],
      })),
    ]),
    { amount: '12500000000', date: getMonthStart(2), merchant, categoryId: categories[1].id },
    { amount: '1250.00', currency: 'USD', merchant, categoryId: categories[2].id },
  ]);
}
