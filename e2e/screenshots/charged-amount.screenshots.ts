import { it } from 'vitest';

import { findInput, tapControl } from '../support/actions';
import { startBackend } from '../support/backend';
import { compareStatementRow, openAppWithForeignIncome } from '../support/charge-actions';
import { scrollToCard } from '../support/chart-actions';
import { createStateRecorder } from './capture';

const backend = await startBackend();
const captureState = createStateRecorder('charged-amount');

it('captures the charged amount', async () => {
  const { page } = await openAppWithForeignIncome(backend);
  await compareStatementRow(page);
  await captureState(page, 'review-offer');
  await tapControl(page, "Use the bank's amount");
  await captureState(page, 'review-accepted');

  await page.goto('/analytics');
  await scrollToCard(page, 'Currencies');
  await captureState(page, 'currency-chart');

  await tapControl(page, 'Transactions', 'tab');
  await tapControl(page, /^Brightline Studio/);
  await captureState(page, 'detail');
  await tapControl(page, /^You received/);
  await findInput(page, 'You received').fill('4650');
  await captureState(page, 'sheet-gain');
  await findInput(page, 'You received').fill('0');
  await tapControl(page, 'Save amount');
  await captureState(page, 'sheet-error');
  await findInput(page, 'You received').fill('4512');
  await tapControl(page, 'Save amount');

  await tapControl(page, 'Edit');
  await captureState(page, 'entry');
  await tapControl(page, /^Tax, tags and note/);
  await captureState(page, 'entry-details');
});
