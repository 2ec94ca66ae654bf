import iconv from 'iconv-lite';
import { describe, expect, it } from 'vitest';

import { importCsv, listCashFlows, STATEMENT_CONTEXT } from '../../test/statements/statement-helpers';
import { extractCsv } from './extract-csv';

const HEADER = 'Date,Description,Amount';

function createErrorMatcher(code, message) {
  return expect.objectContaining({ code, message });
}

describe('files as people save them', () => {
  it.each([
    ['semicolons with decimal commas', 'Date;Description;Amount\n2026-09-21;Oak, Ltd;-1.180,55'],
    ['tabs', 'Date\tDescription\tAmount\n2026-09-21\tOak, Ltd\t-1,180.55'],
    ['vertical bars', 'Date|Description|Amount\n2026-09-21|Oak|-1180.55'],
    ['a separator hint', 'sep=;\nDate;Description;Amount\n2026-09-21;Oak;-1180.55'],
    ['a title', `My spending,,\n,,\n${HEADER}\n2026-09-21,Oak,-1180.55`],
    ['empty rows', `${HEADER}\n\n,,\n2026-09-21,Oak,-1180.55\n,,`],
    ['carriage returns', `${HEADER}\r2026-09-21,Oak,-1180.55`],
    ['spaces around cells', 'DATE , DESCRIPTION , AMOUNT\n2026-09-21 , "Oak, Ltd" , -1180.55'],
    ['an exponent', `${HEADER}\n2026-09-21,Oak,-1.18055E+03`],
    ['a control character', `${HEADER}\n2026-09-21,Oak\0,-1180.55`],
    ['a month name', `${HEADER}\n21-Sep-26,Oak,-1180.55`],
    ['a typographic minus', `${HEADER}\n2026-09-21,Oak,−1 180.55`],
  ])('reads %s', (_, text) => {
    expect(listCashFlows(importCsv(text))).toEqual(['2026-09-21 -1180.55']);
  });

  it.each([
    ['utf-16', `${HEADER}\n2026-09-21,Café Süd,-4.20`, 'Café Süd'],
    ['windows-1252', 'Buchungstag;Empfänger;Betrag\n21.09.2026;Bäckerei Süd;-4,20', 'Bäckerei Süd'],
    ['shift_jis', '日付,摘要,お引出し,お預入れ\n2026/09/21,さくら書店,420,', 'さくら書店'],
  ])('decodes %s', (encoding, text, expected) => {
    expect(extractCsv(iconv.encode(text, encoding), STATEMENT_CONTEXT).drafts[0].merchant).toBe(expected);
  });
});

describe('unreadable rows', () => {
  const importRow = (row) => importCsv(`${HEADER}\n2026-09-20,Elm,-1.00\n${row}\n2026-09-22,Ash,-2.00`).drafts[1];

  it.each(['2026-02-31', 'soon', ''])('leaves the date %j blank', (date) => {
    expect(importRow(`${date},Oak,-4.20`)).toMatchObject({ date: null, amount: '4.20' });
  });

  it.each(['4.2.0', 'four', ''])('leaves the amount %j blank', (amount) => {
    expect(importRow(`2026-09-21,Oak,${amount}`)).toMatchObject({ date: '2026-09-21', amount: null });
  });

  it('keeps the cells of a row with an unquoted delimiter in its note', () => {
    expect(importRow('2026-09-21,Oak,-1,180.55')).toMatchObject({
      amount: null,
      note: '2026-09-21 · Oak · -1 · 180.55',
    });
  });

  it('highlights an amount that had to be rounded', () => {
    expect(importRow('2026-09-21,Oak,-4.2049')).toMatchObject({ amount: '4.20', confidence: { amount: 0.6 } });
  });
});

describe('rejected files', () => {
  it.each([
    ['an empty file', '', 'invalid_file', 'This file is empty.'],
    [
      'a workbook',
      'PK\x03\x04\x14\0\x06\0xl/workbook.xml',
      'invalid_file',
      "This isn't a CSV file. If it's a spreadsheet, save it as CSV first.",
    ],
    [
      'an unclosed quote',
      `${HEADER}\n2026-09-21,"Oak,-1.00\n2026-09-22,Elm,-2.00`,
      'invalid_file',
      'A quotation mark on line 2 is never closed. Correct it or export the file again.',
    ],
    [
      'a contact list',
      'Name,Phone\nSam,5550100',
      'unreadable',
      'No transactions found. The file needs a column of dates and a column of amounts.',
    ],
    [
      '20,001 rows',
      HEADER + '\n2026-09-21,Oak,-1.00'.repeat(20_001),
      'limit_exceeded',
      'This file has more than 20,000 rows. Export a shorter period.',
    ],
    [
      'more than 10 MB',
      ' '.repeat(10 * 1024 * 1024 + 1),
      'limit_exceeded',
      'This file is larger than the limit of 10 MB.',
    ],
  ])('rejects %s', (_, text, code, message) => {
    expect(() => extractCsv(Buffer.from(text), STATEMENT_CONTEXT)).toThrow(createErrorMatcher(code, message));
  });
});
