import { chooseFiles, getToday, openAppAsUser, tapControl } from './actions';

/** Signs in with the home currency EUR and an income of USD 5,000, which is EUR 4,600 at today's rate. */
export function openAppWithForeignIncome(backend) {
  async function seedData(user) {
    const fields = { type: 'income', merchant: 'Brightline Studio', amount: '5000', currency: 'USD', date: getToday() };
    await user.createTransaction({ ...fields, categoryId: await user.getCategoryId('freelance') });
  }
  return openAppAsUser(backend, { homeCurrency: 'EUR', seedData });
}

/** Imports a statement in which that income arrived as EUR 4,512, and opens the row's comparison. */
export async function compareStatementRow(page) {
  const rows = [
    'Date,Description,Amount,Currency',
    `${getToday()},Brightline Studio,4512.00,EUR`,
    `${getToday()},Markthalle,-54.12,EUR`,
  ];
  await page.goto('/import?kind=csv');
  await chooseFiles(page, 'Choose a CSV file', {
    name: 'statement.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(rows.join('\n')),
  });
  await tapControl(page, /Possible duplicate/);
}
