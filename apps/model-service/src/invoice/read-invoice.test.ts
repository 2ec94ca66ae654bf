import { describe, expect, it } from 'vitest';

import { extractSketch, readSketch } from '../../test/invoice-page';

const HEADER = 'Sold by: Acme Tools Ltd\n\n^Invoice\n';

describe('the parties', () => {
  it('are both reported', () => {
    expect(extractSketch(readSketch('de-letter')).parties).toEqual({
      seller: 'Kranich Webdesign',
      buyer: 'Bäckerei Sonnfeld GmbH',
    });
  });

  it.each(['Quillstack', 'quillstack inc', 'Quillstack GmbH'])('make income of an invoice by %s', (businessName) => {
    expect(extractSketch(readSketch('us-subscription'), { businessName })).toMatchObject({
      type: 'income',
      merchant: 'Harbor Light Studio GmbH',
      categoryId: 'freelance',
    });
  });

  it.each(['', 'Harbor Light Studio', 'Quill'])('make an expense for the business name "%s"', (businessName) => {
    expect(extractSketch(readSketch('us-subscription'), { businessName })).toMatchObject({
      type: 'expense',
      merchant: 'Quillstack Inc.',
    });
  });

  it('give a known seller the category last saved for it', () => {
    const merchants = [{ name: 'Quillstack', categoryId: 'office' }];

    expect(extractSketch(readSketch('us-subscription'), { merchants })).toMatchObject({
      merchant: 'Quillstack',
      categoryId: 'office',
    });
  });

  it('have low confidence in a seller that only a web address names', () => {
    expect(extractSketch(readSketch('logo-only')).confidence.merchant).toBeLessThan(0.8);
  });
});

describe('a credit note', () => {
  it.each(['de-credit-note', 'fr-credit-note', 'en-negative-credit'])('is a refund: %s', (name) => {
    expect(extractSketch(readSketch(name))).toMatchObject({ type: 'expense', isRefund: true });
  });

  it.each(['^C R E D I T N O T E', '^Credit\n\n^Note'])('is recognised by the title %j', (title) => {
    expect(extractSketch(`${title}\n\nInvoice 12\n\nTotal    €50.00`).isRefund).toBe(true);
  });

  it.each(['Credit note no.', 'Refund within 30 days'])('is not implied by the text "%s"', (text) => {
    expect(extractSketch(`${HEADER}${text}\n\nTotal    €50.00`).isRefund).toBe(false);
  });
});

describe('the total', () => {
  it.each([
    ['a deposit', 'Total    €500.00\nDeposit    -€200.00\nBalance due    €300.00', '500.00'],
    ['two payments', 'Total    €500.00\nPaid    €90.00\nPaid    €60.00\nAmount due    €350.00', '500.00'],
    ['an earlier balance', 'Total    €80.00\nPrevious balance    €45.00\nAmount due    €125.00', '80.00'],
    ['a payment in full', 'Total    €80.00\nAmount paid    -€80.00\nAmount due    €0.00', '80.00'],
  ])('ignores %s', (_, sums, amount) => {
    expect(extractSketch(HEADER + sums)).toMatchObject({ amount, isRefund: false });
  });

  it.each([
    ['tax', 'Total    €100.00\nVAT 20%    €20.00\nAmount due    €120.00', '120.00'],
    ['a discount', 'Total    €100.00\nDiscount    -€15.00\nAmount due    €85.00', '85.00'],
    ['rounding', 'Total    €99.98\nRounding    €0.02\nTo pay    €100.00', '100.00'],
  ])('includes %s that follows a line "Total"', (_, sums, amount) => {
    expect(extractSketch(HEADER + sums).amount).toBe(amount);
  });
});

describe('the date', () => {
  it.each([
    ['Date: 03/04/2026\nDue date: 04/03/2026', '2026-03-04'],
    ['Date: 03/04/2026\nDue date: 10/04/2026', '2026-04-03'],
    ['Due date: 2026-06-01\nOrder date: 2026-04-28\nDate: 2026-05-02', '2026-05-02'],
    ['1 Apr 2026 - 30 Apr 2026\n\n2 May 2026', '2026-05-02'],
    ['23.06.26,11:09\n\n2 May 2026', '2026-05-02'],
    ['', null],
  ])('of %j is %s', (dates, expectedDate) => {
    expect(extractSketch(`${HEADER}\n\n\n${dates}\n\nTotal    50.00`).date).toBe(expectedDate);
  });

  it('has low confidence when nothing shows the order of day and month', () => {
    expect(extractSketch(`${HEADER}Date: 03/04/2026\n\nTotal    50.00`).confidence.date).toBeLessThan(0.8);
  });
});

describe('the currency', () => {
  it('is the declared one, whatever the address', () => {
    const sketch = `${HEADER}Austin, TX 78701, United States\nAll amounts in Canadian dollars\n\nTotal    $50.00`;

    expect(extractSketch(sketch).currency).toBe('CAD');
  });

  it('defaults to the home currency', () => {
    expect(extractSketch(`${HEADER}Total    50.00`)).toMatchObject({ currency: 'ZAR', isCurrencyDefaulted: true });
  });
});

it.each([
  ['a letter', 'Dear Sam,\nwe meet on 3 May 2026 in room 12.'],
  ['a menu', '^Lunch menu\nSoup    €6.50\nSalad    €9.00'],
])('finds no invoice in %s', (_, sketch) => {
  expect(extractSketch(sketch)).toBeNull();
});
