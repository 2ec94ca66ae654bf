import { describe, expect, it } from 'vitest';

import { buildFacturX } from '../../test/factur-x';
import { extractSketch } from '../../test/invoice-page';
import { parseEmbeddedInvoice } from './embedded-invoice';

const UBL_CREDIT_NOTE = `<CreditNote xmlns:cbc="urn:basic" xmlns:cac="urn:aggregate">
  <cbc:IssueDate>2026-03-04</cbc:IssueDate>
  <cbc:DocumentCurrencyCode>EUR</cbc:DocumentCurrencyCode>
  <cac:AccountingSupplierParty>
    <cac:Party><cac:PartyName><cbc:Name>M&#252;hle &amp; Sohn</cbc:Name></cac:PartyName></cac:Party>
  </cac:AccountingSupplierParty>
  <cac:TaxTotal><cbc:TaxAmount currencyID="EUR">19.00</cbc:TaxAmount></cac:TaxTotal>
  <cac:LegalMonetaryTotal>
    <cbc:TaxInclusiveAmount currencyID="EUR">119.00</cbc:TaxInclusiveAmount>
  </cac:LegalMonetaryTotal>
</CreditNote>`;

describe('parseEmbeddedInvoice', () => {
  it('reads Factur-X', () => {
    expect(parseEmbeddedInvoice(buildFacturX())).toEqual({
      total: '119.00',
      tax: '19.00',
      currency: 'EUR',
      date: '2026-03-04',
      seller: 'Nordlicht GmbH',
      buyer: 'Atelier Brise',
      isCreditNote: false,
    });
  });

  it('reads UBL', () => {
    expect(parseEmbeddedInvoice(UBL_CREDIT_NOTE)).toEqual({
      total: '119.00',
      tax: '19.00',
      currency: 'EUR',
      date: '2026-03-04',
      seller: 'Mühle & Sohn',
      buyer: null,
      isCreditNote: true,
    });
  });

  it.each([{ typeCode: '381' }, { total: '-119.00' }])('reads %j as a credit note', (fields) => {
    expect(parseEmbeddedInvoice(buildFacturX(fields))).toMatchObject({ total: '119.00', isCreditNote: true });
  });

  it.each([
    ['other XML', '<Order><Total>5</Total></Order>'],
    ['truncated XML', buildFacturX().slice(0, 150)],
    ['an external entity', '<!DOCTYPE a [<!ENTITY b SYSTEM "missing.txt">]><a>&b;</a>'],
    ['a total that is no number', buildFacturX({ total: '1e9' })],
  ])('returns null for %s', (_, xml) => {
    expect(parseEmbeddedInvoice(xml)).toBeNull();
  });
});

describe('mergeEmbeddedInvoice', () => {
  it('adds what a page with the same total leaves open', () => {
    expect(extractSketch('^Invoice\nDate: 03/04/2026\nTotal    119.00', { xml: buildFacturX() })).toMatchObject({
      merchant: 'Nordlicht GmbH',
      currency: 'EUR',
      date: '2026-03-04',
      taxAmount: '19.00',
    });
  });

  it.each(['€80.00', '£119.00'])('ignores XML that contradicts the printed total %s', (total) => {
    expect(extractSketch(`^Invoice\nTotal    ${total}`, { xml: buildFacturX() }).merchant).toBeNull();
  });

  it('ignores XML whose total is only the price of an item', () => {
    const sketch = '^Invoice\nDesk    €119.00\nLamp    €40.00\nTotal    €159.00';

    expect(extractSketch(sketch, { xml: buildFacturX() }).amount).toBe('159.00');
  });

  it('keeps a clearly printed date that differs', () => {
    const sketch = '^Invoice\nInvoice date: 9 May 2026\nTotal    €119.00';

    expect(extractSketch(sketch, { xml: buildFacturX() }).date).toBe('2026-05-09');
  });
});
