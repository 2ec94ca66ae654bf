import { ExtractionError, toMinorUnits } from '@expense-tracker/domain';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { COUNTRY_RECEIPTS } from '../../test/country-receipts';
import { extractReceiptText } from '../../test/receipt-page';

describe('extractReceipt', () => {
  it.each(COUNTRY_RECEIPTS)('reads a receipt from $country', ({ text, expected }) => {
    const { merchant, amount, currency, taxAmount, date, categoryId } = extractReceiptText(text);

    expect([merchant, amount, currency, taxAmount, date, categoryId]).toEqual(expected);
  });

  it('outlines the text of the total', () => {
    expect(extractReceiptText('Total  9.50').regions.amount).toEqual([
      { x: 0.07, y: 0 },
      { x: 0.11, y: 0 },
      { x: 0.11, y: 0.02 },
      { x: 0.07, y: 0.02 },
    ]);
  });

  it('outlines only the fields that it found', () => {
    const { regions } = extractReceiptText('Marlow Yard\nTax  0.50\nTotal  9.50');

    expect(Object.keys(regions)).toEqual(['merchant', 'amount', 'taxAmount']);
  });

  it('gives a missing field no confidence', () => {
    expect(extractReceiptText('Total  9.50').confidence).toMatchObject({ date: 0, merchant: 0, taxAmount: 0 });
  });

  it('does not take the category from an advertisement', () => {
    const text = 'Marlow Yard\nMilk  1.20\nTotal  1.20\nAsk about flu shots at our pharmacy';

    expect(extractReceiptText(text).categoryId).toBe('groceries');
  });

  it.each([
    ['7%  0,70', 'groceries'],
    ['19%  1,71', 'shopping'],
  ])('takes the category from the German tax line "%s"', (tax, expected) => {
    expect(extractReceiptText(`Marlow\n10115 Berlin\nXqz  10,70\nSumme  10,70\nMwSt ${tax}`).categoryId).toBe(expected);
  });

  it('does not take the category from the address', () => {
    expect(extractReceiptText('Marlow Yard\n12 College Road\nMilk  1.20\nTotal  1.20').categoryId).toBe('groceries');
  });

  it.each([
    ['0,845 kg x 2,99  2,53', 'groceries'],
    ['40063813 Xqz  2,53', 'shopping'],
    ['1 x Xqz  2,53', 'dining'],
    ['Xqz 1,5 l  2,53', 'groceries'],
    ['Xqz 20 tabs  2,53', 'health'],
    ['1,749 EUR/l  2,53', 'transport'],
  ])('takes the category from the form of the line "%s"', (line, expected) => {
    expect(extractReceiptText(`Marlow Yard\n${line}\nTotal  2,53`).categoryId).toBe(expected);
  });

  it('gives low confidence to a category that only the form of the receipt suggests', () => {
    const fields = extractReceiptText('Marlow Yard\nXqz 500g  1.20\nTotal  1.20');

    expect(fields).toMatchObject({ categoryId: 'groceries', confidence: { categoryId: 0.6 } });
  });

  it.each([
    ['no text', ''],
    ['a street sign', 'Mill Road\nCity centre 2'],
    ['a book page', 'Chapter 12\nThe total number of ships in the harbour was 40\nand more came in 1805.'],
    ['a menu', 'Soup  6.50\nSalad  8.00\nPasta  12.90\nSteak  24.00'],
  ])('rejects a photo with %s', (_, text) => {
    expect(() => extractReceiptText(text)).toThrow("Couldn't read this document");
  });
});

describe('extractReceipt on arbitrary text', () => {
  const PROPERTY_OPTIONS = { seed: 1, numRuns: 150 };
  const receiptRow = fc.constantFrom(...COUNTRY_RECEIPTS.flatMap(({ text }) => text.split('\n')));
  const numberRow = fc.stringMatching(/^(Total|Tax|Cash|Change|Tip) {2}[-$¥]?[0-9., ]{1,16}$/);
  const arbitraryText = fc
    .array(fc.oneof(receiptRow, numberRow, fc.string({ unit: 'binary' })))
    .map((rows) => rows.join('\n'));

  function extractIfReadable(text) {
    try {
      return extractReceiptText(text);
    } catch (error) {
      if (error instanceof ExtractionError) {
        return null;
      }
      throw error;
    }
  }

  it('raises no unexpected exception', () => {
    fc.assert(
      fc.property(arbitraryText, (text) => {
        expect(() => extractIfReadable(text)).not.toThrow();
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('returns a tax of at most the amount, in valid minor units', () => {
    fc.assert(
      fc.property(arbitraryText, (text) => {
        const { amount, taxAmount, currency = 'USD' } = extractIfReadable(text) ?? {};

        expect(toMinorUnits(taxAmount ?? '0', currency)).toBeLessThanOrEqual(toMinorUnits(amount ?? '0', currency));
      }),
      PROPERTY_OPTIONS,
    );
  });
});
