import { expect, it } from 'vitest';

import { expectText, findControl, getToday, openAppAsUser, readScreen, tapControl } from '../support/actions';
import { startBackend } from '../support/backend';
import { holdChartPoint } from '../support/chart-actions';

const DINING_POINT = /^Dining · /;

const backend = await startBackend();

async function openAnalytics() {
  const { page } = await openAppAsUser(backend, {
    async seedData(user) {
      const categoryId = await user.getCategoryId('dining');
      await user.createTransaction({ amount: '23.80', date: getToday(), merchant: 'Café Linden', categoryId });
      await user.createTransaction({ amount: '14.00', date: getToday(), merchant: 'Kiosk' });
    },
  });
  await tapControl(page, 'Analytics', 'tab');
  return page;
}

it('opens only the transactions behind a tapped chart point', async () => {
  const page = await openAnalytics();

  await tapControl(page, DINING_POINT);

  await expectText(page, '−$23.80');
  expect(await readScreen(page)).not.toMatch('Kiosk');
});

it('returns from the list to the same scroll position', async () => {
  const page = await openAnalytics();
  await tapControl(page, 'Year', 'radio');
  await findControl(page, DINING_POINT).hover();
  const expectedBox = await findControl(page, DINING_POINT).boundingBox();

  await tapControl(page, DINING_POINT);
  await tapControl(page, 'Back');

  await expect.poll(() => findControl(page, DINING_POINT).boundingBox()).toEqual(expectedBox);
});

it('shows the value under the pointer as a long press moves', async () => {
  const page = await openAnalytics();
  await holdChartPoint(page, DINING_POINT);
  const { x, y, width, height } = await findControl(page, /^Other · /).boundingBox();

  await page.mouse.move(x + width / 2, y + height / 2, { steps: 4 });

  await expect.poll(() => page.getByRole('tooltip').innerText()).toMatch('$14.00');
});
