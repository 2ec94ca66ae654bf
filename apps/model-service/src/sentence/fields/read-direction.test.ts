import { describe, expect, it } from 'vitest';

import { parseDraft } from '../../../test/parse-test-message';

describe('the direction of a transaction', () => {
  it.each([
    'earned 250',
    'got 50',
    '+300',
    'paycheck 2000',
    'interest paid 3.20',
    'sold my bike for 150',
    'Acme paid me 900',
    'Globex finally paid 1800',
    'sent invoice 17 to Globex for 900',
    '100 from dad',
    'gift from grandma 100',
    'rent from my tenant 950',
    'me pagaron 600',
    '工资到账12000',
  ])('is income in "%s"', (message) => {
    expect(parseDraft(message)).toMatchObject({ type: 'income', isRefund: false });
  });

  it.each([
    'widgets 12',
    'got a sandwich for 6',
    'gift for grandma 45',
    'client lunch 64',
    'received the gas bill, 80',
    'credit card interest 22',
    'factura de la luz 67,20',
    'facture téléphone 29,99',
    'paid wages 900',
    'pizza from Luigi 20',
    'taxi back 20',
    'Zug hin und zurück 40',
  ])('is an expense in "%s"', (message) => {
    expect(parseDraft(message)).toMatchObject({ type: 'expense', isRefund: false });
  });

  it.each(['refund from Amazon 25', 'got 80 back', 'the airline gave me back 112', 'remboursement 19,99', '退款89元'])(
    'is the refund of an expense in "%s"',
    (message) => {
      expect(parseDraft(message)).toMatchObject({ type: 'expense', isRefund: true });
    },
  );

  it('is the refund of income when a client receives it', () => {
    expect(parseDraft('refunded a client 200')).toMatchObject({ type: 'income', isRefund: true });
  });
});
