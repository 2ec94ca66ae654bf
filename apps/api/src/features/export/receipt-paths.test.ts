import { describe, expect, it } from 'vitest';

import { createReceiptPathGenerator } from './receipt-paths';

function generatePaths(...merchants) {
  const generatePath = createReceiptPathGenerator();
  return merchants.map((merchant) => generatePath({ date: '2026-03-02', merchant, kind: 'image' }));
}

describe('createReceiptPathGenerator', () => {
  it.each([
    ['Café Linden', 'receipts/2026-03-02 Café Linden.jpg'],
    ['ラーメン一蘭', 'receipts/2026-03-02 ラーメン一蘭.jpg'],
    ['ร้านกาแฟ', 'receipts/2026-03-02 ร้านกาแฟ.jpg'],
    ["McDonald's", 'receipts/2026-03-02 McDonalds.jpg'],
    ['../../A/B\\C', 'receipts/2026-03-02 A B C.jpg'],
    ['<A>: "B"|?*.', 'receipts/2026-03-02 A B.jpg'],
    ['A\n\u202eB', 'receipts/2026-03-02 A B.jpg'],
    ['☕️', 'receipts/2026-03-02.jpg'],
    ['', 'receipts/2026-03-02.jpg'],
  ])('names the receipt of %j', (merchant, expectedPath) => {
    expect(generatePaths(merchant)).toEqual([expectedPath]);
  });

  it.each([
    ['Kiosk', 'receipts/2026-03-02 Kiosk (2).jpg'],
    ['KIOSK', 'receipts/2026-03-02 KIOSK (2).jpg'],
    ['Kiosk/', 'receipts/2026-03-02 Kiosk (2).jpg'],
  ])('numbers %j after "Kiosk"', (merchant, expectedPath) => {
    expect(generatePaths('Kiosk', merchant)[1]).toBe(expectedPath);
  });

  it('distinguishes a numbered duplicate from a merchant with that number', () => {
    expect(new Set(generatePaths('Kiosk', 'Kiosk', 'Kiosk (2)')).size).toBe(3);
  });

  it('keeps the longest name within 255 bytes', () => {
    const [path] = generatePaths('𠮷'.repeat(80));

    expect(Buffer.byteLength(path)).toBeLessThan(255);
  });
});
