import { ApiError } from '@expense-tracker/domain';
import { buildTransaction } from '@expense-tracker/domain/test';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { TODAY } from '../../../test/build-pull-response';
import { holdRequest, rejectMutations } from '../../../test/fake-api';
import { advanceTimers, renderApp, tapControl } from '../../../test/render-app';

const HOTEL = buildTransaction({
  merchant: 'Hotel Sakura',
  amount: '30000',
  currency: 'JPY',
  taxAmount: '3000',
  amountHome: '200.00',
  rateToHome: '0.006666666666666667',
  date: '2027-03-22',
  categoryId: 'travel',
  tagIds: ['business'],
  note: 'Client workshop',
});

function renderDetail({ data = { transactions: [HOTEL] }, routes } = {}) {
  return renderApp({ url: `/transaction/${HOTEL.id}`, data, routes });
}

describe('the detail screen', () => {
  it.each(['−$200.00', 'JPY 30,000', 'JPY 3,000', 'Rate on Mar 22', 'USD 1 = JPY 150', 'Business', 'Client workshop'])(
    'shows "%s"',
    async (text) => {
      await renderDetail();

      expect(screen.getByText(text)).toBeOnTheScreen();
    },
  );

  it('explains an estimated rate', async () => {
    await renderDetail({ data: { transactions: [{ ...HOTEL, rateDate: '2027-03-20', isRateEstimated: true }] } });

    expect(screen.getByText('Estimated until the rate of March 22 is available')).toBeOnTheScreen();
  });

  it('offers an attached invoice', async () => {
    await renderDetail({ data: { transactions: [{ ...HOTEL, attachmentId: 'pdf-id', documentType: 'invoice' }] } });

    expect(screen.getByRole('button', { name: 'Open Invoice' })).toBeOnTheScreen();
  });

  it('deletes nothing before the confirmation', async () => {
    const { listMutations } = await renderDetail();

    await tapControl('Delete');

    expect(listMutations()).toEqual([]);
  });

  it('deletes after the confirmation', async () => {
    const { listMutations } = await renderDetail();

    await tapControl('Delete');
    await tapControl('Delete transaction');

    expect(listMutations()).toMatchObject([{ type: 'deleteTransaction', payload: { id: HOTEL.id } }]);
  });

  it("duplicates with today's date", async () => {
    const { listMutations } = await renderDetail();

    await tapControl('Duplicate');
    await tapControl('Save expense');

    expect(listMutations()).toMatchObject([
      { type: 'createTransaction', payload: { merchant: 'Hotel Sakura', amount: '30000', date: TODAY } },
    ]);
  });

  it('opens one form for a double tap on Duplicate', async () => {
    await renderDetail();
    const button = screen.getByRole('button', { name: 'Duplicate' });
    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    await tapControl('Save expense');

    expect(screen).toHavePathname(`/transaction/${HOTEL.id}`);
  });

  it('reports a deletion on another device', async () => {
    const data = { transactions: [HOTEL] };
    const { getAccount } = await renderDetail({ data });

    Object.assign(data, { transactions: [], tombstones: [{ type: 'transaction', id: HOTEL.id }], cursor: 'next' });
    await act(() => getAccount().syncClient.runSync());

    expect(screen.getByText('This transaction is gone')).toBeOnTheScreen();
  });
});

describe('a rejected edit', () => {
  async function renderRejectedEdit() {
    const { getAccount } = await renderDetail({ routes: { 'POST /sync/push': rejectMutations('Note too long') } });
    act(() =>
      getAccount().syncClient.enqueueMutations({
        type: 'updateTransaction',
        payload: { id: HOTEL.id, note: 'Edited' },
      }),
    );
    await advanceTimers(0);
  }

  it('shows its reason', async () => {
    await renderRejectedEdit();

    expect(screen.getByRole('alert')).toHaveTextContent('Note too long');
  });

  it('is reverted by Discard', async () => {
    await renderRejectedEdit();

    await tapControl('Discard');

    expect(screen.getByText('Client workshop')).toBeOnTheScreen();
  });
});

describe('a photo that is only on the device', () => {
  async function renderUpload(handleUpload) {
    const { getAccount } = await renderDetail({ routes: { 'POST /attachments/photo-id': handleUpload } });
    const request = { kind: 'attachment', id: 'photo-id', fileName: 'receipt.jpg', transactionId: HOTEL.id };
    await act(() => getAccount().uploadQueue.addUpload(request, 'file:///photo.jpg'));
    await advanceTimers(0);
  }

  it('can be viewed while it waits to upload', async () => {
    await renderUpload(holdRequest);

    expect(await screen.findByRole('button', { name: 'View photo' })).toBeOnTheScreen();
  });

  it('shows why it was rejected', async () => {
    await renderUpload(() => new ApiError('too_large', 'Your storage is full'));

    expect(screen.getByRole('alert')).toHaveTextContent('Your storage is full');
  });
});
