import { describe, expect, it } from 'vitest';

import { importCsv, importStatement, listCashFlows } from '../../../test/statements/statement-helpers';

function buildStatement({ thirdAmount = '30.00', closingBalance = '900.00' } = {}) {
  return `
    Account statement     Currency: EUR
    Opening balance     1,000.00
    Closing balance     ${closingBalance}

    Date          Description      Amount     Balance
    2026-09-01    Oak               10.00      990.00
    2026-09-02    Elm               20.00      970.00
    2026-09-03    Ash               ${thirdAmount}      940.00
    2026-09-04    Fir               40.00      900.00`;
}

describe('balance check', () => {
  it('reports a statement that adds up', () => {
    expect(importStatement(buildStatement()).balanceCheck).toEqual({
      currency: 'EUR',
      openingBalance: '1000.00',
      closingBalance: '900.00',
      difference: '0.00',
    });
  });

  it('reports the amount of a missing last row', () => {
    expect(importStatement(buildStatement({ closingBalance: '875.50' })).balanceCheck.difference).toBe('-24.50');
  });

  it("reports a card's balances as printed", () => {
    const { balanceCheck } = importStatement(`
      Credit card statement
      Previous balance    $100.00
      New balance          $45.00

      Date          Description      Amount
      2026-09-01    Oak               45.00
      2026-09-02    Payment         -100.00`);

    expect(balanceCheck).toEqual({
      currency: 'USD',
      openingBalance: '100.00',
      closingBalance: '45.00',
      difference: '0.00',
    });
  });

  it('is absent without balances', () => {
    expect(importCsv('Date,Name,Amount\n2026-09-01,Oak,-1.00').balanceCheck).toBeUndefined();
  });
});

describe('running balances', () => {
  it('overrule a misleading description', () => {
    const result = importCsv(`Date,Description,Amount,Balance
      2026-09-01,Oak,10.00,90.00
      2026-09-02,Salary for the nanny,20.00,70.00
      2026-09-03,Rent,35.00,105.00`);

    expect(listCashFlows(result)).toEqual(['2026-09-01 -10.00', '2026-09-02 -20.00', '2026-09-03 +35.00']);
  });

  it('highlight an amount that contradicts them', () => {
    expect(importStatement(buildStatement({ thirdAmount: '80.00' })).drafts[2]).toMatchObject({
      amount: '80.00',
      confidence: { amount: 0.6 },
    });
  });

  it.each(['80.00', '3#.00', '     '])('recover an amount that OCR read as %j', (thirdAmount) => {
    const { drafts } = importStatement(buildStatement({ thirdAmount }), { confidence: 0.9 });

    expect(drafts[2]).toMatchObject({ amount: '30.00', confidence: { amount: 0.6 } });
  });
});

describe('fees', () => {
  const importWithBalance = (balance) =>
    importCsv(`Date,Name,Amount,Fee,Balance\n2026-09-01,Oak,-10.00,0,90.00\n2026-09-02,Elm,-20.00,0.50,${balance}`);

  it('become a draft when the balance shows them on top of the amount', () => {
    expect(importWithBalance('69.50').drafts[2]).toMatchObject({ amount: '0.50', type: 'expense', categoryId: 'fees' });
  });

  it('add no draft when the amount includes them', () => {
    expect(importWithBalance('70.00').drafts).toHaveLength(2);
  });

  it('are separate from a gross amount', () => {
    const result = importCsv('Date,Name,Gross,Fee,Net\n2026-09-01,Client,100.00,-3.20,96.80');

    expect(listCashFlows(result)).toEqual(['2026-09-01 +100.00', '2026-09-01 -3.20']);
  });
});

describe('status', () => {
  const importWithStatus = (status) =>
    importCsv(`Date,Name,Amount,Status\n2026-09-01,Oak,-1.00,Completed\n2026-09-02,Elm,-2.00,${status}`).drafts;

  it('marks a pending row', () => {
    expect(importWithStatus('Pending')[1]).toMatchObject({ note: 'Pending', confidence: { amount: 0.6 } });
  });

  it.each(['Declined', 'FAILED', 'Storniert'])('leaves out a row that is %s', (status) => {
    expect(importWithStatus(status)).toHaveLength(1);
  });
});
