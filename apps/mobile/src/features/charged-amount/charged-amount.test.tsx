import { buildTransaction } from '@expense-tracker/domain/test';
import { screen } from '@testing-library/react-native';

import { TODAY } from '../../../test/build-pull-response';
import { fillInput, renderApp, tapControl } from '../../../test/render-app';

const PAYMENT = buildTransaction({
  type: 'income',
  categoryId: 'freelance',
  amount: '5000.00',
  amountHome: '4600.00',
  rateToHome: '0.92',
  date: TODAY,
});
const CHARGED_PAYMENT = { ...PAYMENT, chargedAmount: '4512.00', chargedCurrency: 'EUR', amountHome: '4512.00' };

function renderPayment(transaction, url = `/transaction/${transaction.id}`) {
  return renderApp({ url, data: { profile: { homeCurrency: 'EUR' }, transactions: [transaction] } });
}

describe('the charged amount in Detail', () => {
  it.each([
    ['4,512', '€88.00'],
    ['4,512', '+€4,512.00'],
    ['4650', 'Conversion gain'],
    ['45.123', 'EUR has at most 2 decimals'],
  ])('for the input %s shows "%s"', async (input, expectedText) => {
    await renderPayment(PAYMENT);

    await tapControl('You received: Add amount');
    await fillInput('You received', input);
    await tapControl('Save amount');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it("returns to the day's rate when it is removed", async () => {
    await renderPayment(CHARGED_PAYMENT);

    await tapControl('You received: €4,512.00');
    await tapControl('Remove');

    expect(screen.getByText('+€4,600.00')).toBeOnTheScreen();
  });
});

describe('the charged amount in the entry form', () => {
  it('is saved with the home currency', async () => {
    const { listMutations } = await renderPayment(PAYMENT, `/entry?editId=${PAYMENT.id}`);

    await tapControl(/^Tax, tags and note/);
    await fillInput('You received', '4512');
    await tapControl('Done');
    await tapControl('Save income');

    expect(listMutations()).toMatchObject([{ payload: { chargedAmount: '4512', chargedCurrency: 'EUR' } }]);
  });

  it.each([
    ['5', '+€4,600.05'],
    ['0', '+€4,512.00'],
  ])('applies only to its own amount: the last digit %s gives %s', async (digit, expectedText) => {
    await renderPayment(CHARGED_PAYMENT);

    await tapControl('Edit');
    await tapControl('Delete last digit');
    await tapControl(digit);
    await tapControl('Save income');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('is not copied to a duplicate', async () => {
    const { listMutations } = await renderPayment(CHARGED_PAYMENT, `/entry?duplicateId=${PAYMENT.id}`);

    await tapControl('Save income');

    expect(listMutations()).toMatchObject([{ payload: { chargedAmount: null } }]);
  });
});

describe('the charged amount in the currency chart', () => {
  it('shows the conversion cost', async () => {
    await renderPayment(CHARGED_PAYMENT, '/analytics');

    expect(await screen.findByText("Conversion cost €88.00 against the day's rates")).toBeOnTheScreen();
  });
});
