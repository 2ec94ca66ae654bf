import { buildTransaction } from '@expense-tracker/domain/test';
import { screen } from '@testing-library/react-native';

import { TODAY } from '../../../test/build-pull-response';
import { fillInput, renderApp, tapControl } from '../../../test/render-app';

function renderAnalytics(rows, profile = {}) {
  const transactions = rows.map((row) => buildTransaction({ date: TODAY, ...row }));
  return renderApp({ url: '/analytics', data: { transactions, profile } });
}

describe('Analytics', () => {
  it('is locked on the free plan', async () => {
    await renderAnalytics([{}], { trialEndsAt: '2027-01-01T00:00:00.000Z' });

    expect(screen.getByText('See Pro plans')).toBeOnTheScreen();
  });

  it('shows the effective tax rate over mixed currencies', async () => {
    await renderAnalytics(
      [
        {
          amount: '11000',
          currency: 'JPY',
          taxAmount: '1000',
          rateToHome: '0.006133333333333333',
          amountHome: '67.47',
        },
        { amount: '119.00', currency: 'EUR', taxAmount: '19.00' },
      ],
      { homeCurrency: 'EUR' },
    );

    expect(screen.getByLabelText('Effective tax rate: 13.5%, €25.13 tax included in spending')).toBeOnTheScreen();
  });

  it('compares an unfinished month with as many days of the previous one', async () => {
    await renderAnalytics([
      { amount: '128.00' },
      { amount: '100.00', date: '2027-02-24' },
      { amount: '900.00', date: '2027-02-25' },
    ]);

    expect(screen.getByText('↑ 28%')).toBeOnTheScreen();
  });

  it('shows the original total of a foreign currency', async () => {
    await renderAnalytics([{ amount: '2400', currency: 'JPY', amountHome: '16.00' }]);

    expect(screen.getByText('JPY 2,400')).toBeOnTheScreen();
  });

  it('steps back to the previous quarter', async () => {
    await renderAnalytics([{ amount: '42.00', date: '2026-11-05' }, { amount: '7.00' }]);

    await tapControl('Quarter', 'radio');
    await tapControl('Previous period');

    expect(screen.getByLabelText(/Q4 2026: \$0.00 earned, \$42.00 spent/)).toBeOnTheScreen();
  });

  it('does not step past the current period', async () => {
    await renderAnalytics([]);

    expect(screen.getByLabelText('Next period')).toBeDisabled();
  });

  it('limits the charts to a custom period', async () => {
    await renderAnalytics([
      { amount: '42.00', date: '2027-03-09' },
      { amount: '7.00', date: '2027-03-10' },
    ]);

    await tapControl('Custom', 'radio');
    await tapControl('Start date: Mar 1');
    await fillInput('Selected date', '2027-03-10');

    expect(screen.getByLabelText(/Mar 10 – Mar 24: \$0.00 earned, \$7.00 spent/)).toBeOnTheScreen();
  });

  it('moves the start of a custom period when its end is set earlier', async () => {
    await renderAnalytics([]);

    await tapControl('Custom', 'radio');
    await tapControl('End date: Mar 24');
    await fillInput('Selected date', '2027-02-10');

    expect(screen.getByLabelText('Start date: Feb 10')).toBeOnTheScreen();
  });

  it('adds a chosen merchant to the trend chart', async () => {
    await renderAnalytics(
      ['Bakery', 'Deli', 'Market', 'Taxi'].map((merchant, index) => ({ merchant, amount: `${index + 1}.00` })),
    );

    await tapControl('Choose merchants');
    await tapControl(/^Bakery/, 'checkbox');
    await tapControl('Done');

    expect(screen.getByLabelText('Bakery · March: $1.00')).toBeOnTheScreen();
  });
});
