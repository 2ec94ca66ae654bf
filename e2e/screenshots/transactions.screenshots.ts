import { it } from 'vitest';

import { expectText, findInput, openAddOption, openAppAsUser, tapControl, typeOnKeypad } from '../support/actions';
import { startBackend } from '../support/backend';
import { openAppWithDemoData } from '../support/demo-user';
import { createStateRecorder } from './capture';

const backend = await startBackend();
const captureState = createStateRecorder('transactions');

function rejectPush(route) {
  const { mutations } = route.request().postDataJSON();
  const results = mutations.map(({ id }) => ({
    id,
    status: 'rejected',
    error: "The date can't be later than tomorrow",
  }));
  return route.fulfill({ json: { results } });
}

it('captures a filled list', async () => {
  const { page } = await openAppWithDemoData(backend);
  await tapControl(page, 'Transactions', 'tab');
  await captureState(page, 'filled');
  await findInput(page, /^Search/).fill('hotel');
  await captureState(page, 'search');
  await findInput(page, /^Search/).fill('zeppelin');
  await captureState(page, 'no-match');
  await tapControl(page, 'Show all transactions');

  for (const [filterName, option, role] of [
    ['date', 'Last month', 'button'],
    ['type', 'Expenses', 'radio'],
  ]) {
    await tapControl(page, `Filter by ${filterName}`);
    await captureState(page, `${filterName}-filter`);
    await tapControl(page, option, role);
  }
  for (const [filterName, option] of [
    ['category', 'Travel'],
    ['tag', 'Business'],
    ['currency', 'GBP'],
  ]) {
    await tapControl(page, `Filter by ${filterName}`);
    await tapControl(page, option);
    await captureState(page, `${filterName}-filter`);
    await tapControl(page, 'Done');
  }
  await captureState(page, 'filtered');

  await tapControl(page, 'Select');
  await tapControl(page, 'Select all');
  await tapControl(page, /Canal Street Hotel/, 'checkbox');
  await captureState(page, 'selection');
  await tapControl(page, 'Delete selected');
  await captureState(page, 'bulk-deletion');
  await tapControl(page, 'Cancel');
  await tapControl(page, 'Tag selected');
  await captureState(page, 'bulk-tags');
});

it('captures the sync states', async () => {
  const { page } = await openAppAsUser(backend);
  await tapControl(page, 'Transactions', 'tab');
  await captureState(page, 'empty');

  await page.context().setOffline(true);
  await openAddOption(page, 'Manual');
  await typeOnKeypad(page, '42.50');
  await tapControl(page, 'Dining');
  await findInput(page, 'Merchant').fill('Harbor Deli');
  await tapControl(page, 'Save expense');
  await expectText(page, 'Pending sync');
  await captureState(page, 'pending');

  await page.route('**/sync/push', rejectPush);
  await page.context().setOffline(false);
  await expectText(page, 'Not synced');
  await captureState(page, 'rejected');
  await tapControl(page, "1 change couldn't be synced");
  await captureState(page, 'rejections');
  await tapControl(page, 'Open');
  await captureState(page, 'rejected-detail');
});

it('captures the list that a chart opens', async () => {
  const { page } = await openAppWithDemoData(backend);
  await tapControl(page, /^Housing/);
  await expectText(page, 'Remove filter: Housing');
  await captureState(page, 'from-chart');
  await tapControl(page, 'Select');
  await tapControl(page, 'Select all');
  await tapControl(page, 'Categorise selected');
  await captureState(page, 'bulk-category');
  await tapControl(page, 'Office', 'radio');
  await captureState(page, 'after-bulk-edit');
  await tapControl(page, 'Back');
  await expectText(page, 'Net this month');
});
