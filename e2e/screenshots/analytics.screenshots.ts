import { it } from 'vitest';

import { findControl, openAppAsUser, tapControl } from '../support/actions';
import { startBackend } from '../support/backend';
import { holdChartPoint, scrollToCard } from '../support/chart-actions';
import { openAppWithDemoData } from '../support/demo-user';
import { createStateRecorder } from './capture';
import { seedExtremeValues, seedNegativeValues, seedOnePoint } from './chart-fixtures';

const backend = await startBackend();
const captureState = createStateRecorder('analytics');

async function captureCharts(page, dataName) {
  await tapControl(page, 'Analytics', 'tab');
  await findControl(page, 'Merchant trends', 'heading').waitFor();
  await captureState(page, `${dataName}-cash-flow`);
  await scrollToCard(page, 'Categories by month');
  await captureState(page, `${dataName}-categories`);
  await scrollToCard(page, 'Spending by tag');
  await captureState(page, `${dataName}-tags-and-currencies`);
  await scrollToCard(page, 'Daily activity');
  await captureState(page, `${dataName}-activity-and-merchants`);
}

it('captures the demo history', async () => {
  const { page } = await openAppWithDemoData(backend);
  await captureCharts(page, 'filled');
  await tapControl(page, 'Choose merchants');
  await captureState(page, 'merchant-picker');
  await tapControl(page, 'Done');

  await tapControl(page, 'Custom', 'radio');
  await captureState(page, 'custom-period');
  await tapControl(page, 'Year', 'radio');
  await tapControl(page, 'Previous period');
  await holdChartPoint(page, /^Income · December/);
  await captureState(page, 'year-with-long-press');
});

it('captures the free plan', async () => {
  const { page } = await openAppAsUser(backend, { seedData: (user) => user.expireTrial() });
  await tapControl(page, 'Analytics', 'tab');
  await captureState(page, 'locked');
});

it.each([
  ['empty', {}],
  ['one-point', { seedData: seedOnePoint }],
  ['negative', { seedData: seedNegativeValues }],
  ['extreme', { seedData: seedExtremeValues, homeCurrency: 'VND' }],
])('captures %s data', async (dataName, options) => {
  const { page } = await openAppAsUser(backend, options);
  await captureCharts(page, dataName);
});
