import { describe, expect, it } from 'vitest';

import { extractReceiptText } from '../../test/receipt-page';

const BODY = '02.10.2026 12:41\nItem one  4.00\nItem two  5.50\nTotal  9.50';

describe('the merchant', () => {
  it.each([
    ['is given in title case', "MARLOW'S YARD", "Marlow's Yard"],
    ['keeps mixed case', 'deVries & Zoon', 'deVries & Zoon'],
    ['is not the heading', 'TAX INVOICE\nMarlow Yard', 'Marlow Yard'],
    ['is not the address', '12 Mill Road\nMarlow Yard', 'Marlow Yard'],
    ['is preferably in large type', 'Fresh every day\n# Marlow Yard', 'Marlow Yard'],
    ['follows a greeting', 'Welcome to Marlow Yard', 'Marlow Yard'],
    ['has no branch number', 'Marlow Yard #204', 'Marlow Yard'],
    ['ends with its legal form', 'MARLOW YARD LTD (04512-X)', 'Marlow Yard Ltd'],
    ['continues on a line with its kind of business', 'MARLOW\nPHARMACY', 'Marlow Pharmacy'],
    ["has its brand's spelling", 'MCDONALDS HIGH STREET', "McDonald's"],
    ['is not a brand that starts the name of another business', 'SHELL BEACH CAFE', 'Shell Beach Cafe'],
    ['is the quoted name beside a legal form', 'UAB "Sodas", parduotuvė', 'Sodas'],
    ['is separated from an address in its row', '12 Mill Road        Marlow Yard', 'Marlow Yard'],
    ['regains the accents of its kind of business', 'Ferreteria Roble\nFactura simplificada', 'Ferretería Roble'],
    ['keeps a word that is also a heading', "BILL'S YARD", "Bill's Yard"],
    ['may start with a number', '101 Bakery\nFresh daily', '101 Bakery'],
    ['is a brand with one misread letter', 'STARBUGKS', 'Starbucks'],
    ['has no digit misread inside a word', 'MARL0W YARD', 'Marlow Yard'],
    ['regains spaces around its kind of business', 'MARLOWHARDWARE', 'Marlow Hardware'],
    [
      'continues on a line that starts with a legal form',
      'MARLOW YARD\nTRADING (NORTH\nSIDE) LTD',
      'Marlow Yard Trading (North Side) Ltd',
    ],
    ['is not a brand that names a street', 'Marlow Yard\n40 5th Avenue\nAustin, TX 78701', 'Marlow Yard'],
    ['is a short brand with a lookalike letter', 'A1DI', 'Aldi'],
    ['is the chain that its company operates', 'Arcos Dorados S.A.', "McDonald's"],
    ['has no Japanese legal form', '株式会社みどり商事', 'みどり商事'],
    ['has no Korean branch name', '초록마당 강남점', '초록마당'],
  ])('%s', (_, header, expected) => {
    expect(extractReceiptText(`${header}\n${BODY}`).merchant).toBe(expected);
  });

  it('comes from the domain when the logo is unreadable', () => {
    expect(extractReceiptText(`12 Mill Road\n${BODY}\nwww.decathlon.co.uk`).merchant).toBe('Decathlon');
  });

  it('has the spelling that other lines agree on', () => {
    expect(extractReceiptText(`# Marlaw\n${BODY}\nMarlow points: 12\nwww.marlow.com`).merchant).toBe('Marlow');
  });

  it('is not a brand in an item of two lines', () => {
    const text = '12 Mill Road\nMug\n1 x 4.00  4.00\nSticker of Starbucks\n1 x 5.50  5.50\nTotal  9.50';

    expect(extractReceiptText(text).merchant).not.toBe('Starbucks');
  });

  it('is not the domain of a mail provider', () => {
    expect(extractReceiptText(`12 Mill Road\n${BODY}\nshop@gmail.com`).merchant).toBeNull();
  });

  it('has the spelling that the user saved', () => {
    const merchants = [{ name: 'Måns Bröd', categoryId: 'groceries' }];

    expect(extractReceiptText(`MANSBROD\n${BODY}`, { merchants }).merchant).toBe('Måns Bröd');
  });

  it('has at most 80 characters', () => {
    expect(extractReceiptText(`${'Marlow '.repeat(15)}\n${BODY}`).merchant).toHaveLength(80);
  });
});
