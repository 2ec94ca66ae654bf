import { readFile } from 'node:fs/promises';

import { describe, expect, it } from 'vitest';

import { readPdfText } from '../../test/generate-pdf';
import { importStatement, STATEMENT_CONTEXT } from '../../test/statements/statement-helpers';
import { extractCsv } from '../csv/extract-csv';
import { extractStatement } from './extract-statement';

const DATED_ITEMS = `
    Date          Description         Amount
    01/09/2026    Design              400.00
    08/09/2026    Review              100.00
    15/09/2026    Workshop            250.00
    22/09/2026    Discount            -50.00
                  Total               700.00`;

function readSample(fileName) {
  return readFile(new URL(`../../../../samples/${fileName}`, import.meta.url));
}

describe('other documents', () => {
  it.each([
    ['an invoice with dated items', `Invoice 14\n${DATED_ITEMS}`],
    ['a German invoice', `Rechnung Nr. 14\n${DATED_ITEMS}`],
    ['a hotel bill', `Guest folio\nRoom no 12     Departure 22/09/2026\n${DATED_ITEMS}`],
    [
      'a phone bill',
      `Your bill\nBill date 30/09/2026\nPrevious balance    20.00\nTotal amount due    720.00\n${DATED_ITEMS}`,
    ],
    ['a letter', 'Your statement of 30 September 2026 is ready.'],
    ['an empty page', ''],
  ])('gives null for %s', (_, text) => {
    expect(importStatement(text)).toBeNull();
  });
});

describe('an ambiguous statement', () => {
  it('names the page in its question', () => {
    const text = 'Bank statement\n---\nDate          Description     Amount\n03/04/2026    Oak              -4.20';

    expect(() => importStatement(text)).toThrow('Does the day or the month come first in "03/04/2026" on page 2?');
  });
});

describe('a scanned row', () => {
  function importWithDate(date) {
    const text = `
      Bank statement
      Date          Description     Amount
      01/09/2026    Oak             -10.00
      ${date}    Elm            -100.00
      15/09/2026    Ash             -30.00
      22/09/2026    Fir             -40.00
      29/09/2026    Yew             -50.00`;
    return importStatement(text, { confidence: 0.9 }).drafts[1];
  }

  it('has a blank date when its date is damaged', () => {
    expect(importWithDate('08109/2026')).toMatchObject({ date: null, amount: '100.00' });
  });

  it('has the highlighted date of the row above when its date is missing', () => {
    expect(importWithDate('          ')).toMatchObject({ date: '2026-09-01', confidence: { date: 0.6 } });
  });
});

describe('the samples', () => {
  async function extractSampleStatement() {
    return extractStatement(await readPdfText(await readSample('statement-september-2026.pdf')), STATEMENT_CONTEXT);
  }

  it('include a statement that adds up', async () => {
    expect(await extractSampleStatement()).toMatchObject({
      documentType: 'statement',
      drafts: { length: 14 },
      balanceCheck: { currency: 'EUR', openingBalance: '1842.30', closingBalance: '3249.41', difference: '0.00' },
    });
  });

  it('include a card repayment', async () => {
    const { drafts } = await extractSampleStatement();

    expect(drafts[7]).toMatchObject({ date: '2026-09-15', amount: '420.00', transferKind: 'cardRepayment' });
  });

  it.each([
    ['bank-export.csv', 7],
    ['tracker-export.csv', 5],
    ['ambiguous-dates.csv', 2],
  ])('include %s with %i rows', async (fileName, rowCount) => {
    const { drafts } = extractCsv(await readSample(fileName), STATEMENT_CONTEXT, { dateOrder: 'dayFirst' });

    expect(drafts).toHaveLength(rowCount);
  });
});
