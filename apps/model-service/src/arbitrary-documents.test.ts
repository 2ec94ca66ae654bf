import { ExtractionError } from '@expense-tracker/domain';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { extractSketch } from '../test/invoice-page';
import { importCsv, importStatement } from '../test/statements/statement-helpers';
import { parseEmbeddedInvoice } from './invoice/embedded-invoice';

const fragment = fc.oneof(
  fc.nat(99_999).map(String),
  fc.constantFrom(...'.,-/:()%$€<&'),
  fc.constantFrom('Total', 'Balance', 'VAT', 'Due', 'CR', 'JPY', 'KWD', 'Oct', 'constructor', '__proto__'),
  fc.string({ unit: 'binary', maxLength: 4 }),
);
const cell = fc.array(fragment, { maxLength: 4 }).map((fragments) => fragments.join(''));
const dateCell = fc.oneof(cell, fc.constantFrom('2026-09-21', '21.09.2026', '09/22/26', '3 Sep', '0000-00-00'));
const amountCell = fc.oneof(cell, fc.constantFrom('-4.20', '1.234,56', '0.00', '(7.005)', '999999999999.99'));
const row = fc.oneof(fc.tuple(dateCell, cell, amountCell, amountCell), fc.array(cell, { maxLength: 6 }));
const rows = fc.array(row, { maxLength: 10 });

const HEADER = ['Date', 'Description', 'Amount', 'Balance'];

function formatCsv(table) {
  return [HEADER, ...table].map((cells) => cells.join(';')).join('\n');
}

function formatPage(title, table) {
  return [[title], HEADER, ...table].map((cells) => cells.map((text) => text.padEnd(22)).join('')).join('\n');
}

function formatInvoiceXml([[date, name, total, tax] = []]) {
  return `<Invoice><IssueDate>${date}</IssueDate><DocumentCurrencyCode>EUR</DocumentCurrencyCode>${name}
    <TaxTotal><TaxAmount>${tax}</TaxAmount></TaxTotal>
    <LegalMonetaryTotal><TaxInclusiveAmount>${total}</TaxInclusiveAmount></LegalMonetaryTotal></Invoice>`;
}

function findUnexpectedError(parseDocument) {
  try {
    parseDocument();
    return null;
  } catch (error) {
    return error instanceof ExtractionError ? null : error;
  }
}

describe('on arbitrary text', () => {
  it.each([
    ['CSV', (table) => importCsv(formatCsv(table))],
    ['statement', (table) => importStatement(formatPage('Account statement', table))],
    ['invoice', (table) => extractSketch(formatPage('Invoice', table))],
    ['e-invoice', (table) => parseEmbeddedInvoice(formatInvoiceXml(table))],
  ])('the %s parser raises no unexpected exception', (_name, parseTable) => {
    fc.assert(
      fc.property(rows, (table) => {
        expect(findUnexpectedError(() => parseTable(table))).toBeNull();
      }),
      { seed: 1, numRuns: 150 },
    );
  });
});
