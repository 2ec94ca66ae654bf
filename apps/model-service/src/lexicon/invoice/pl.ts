import type { InvoiceLexicon } from './invoice-lexicon';

export const POLISH: InvoiceLexicon = {
  title: 'faktura, faktura vat, faktura korygująca, rachunek',
  creditNote: 'nota kredytowa',
  seller: 'sprzedawca, sprzedający, wystawca, dostawca',
  buyer: 'nabywca, kupujący, płatnik',
  shipTo: 'odbiorca, adres dostawy',
  nameLabel: 'nazwa',
  partyDetail: 'dane, adres',
  thirdParty: 'przewoźnik, podpis',
  issueDate: 'data wystawienia, data faktury, wystawiono',
  orderDate: 'data sprzedaży, data zamówienia',
  dueDate: 'termin, dostawy, zakończenia, wykonania, okres',
  grandTotal: 'razem brutto, suma brutto',
  amountDue: 'do zapłaty, pozostało',
  settlement: 'zapłacono, zaliczka, wpłacono',
  netTotal: 'wartość netto',
  taxAmount: 'kwota vat',
  currency: 'waluta',
  fieldLabel: 'numer, miejsce wystawienia, strona, sposób, płatności, oryginał, cena',
};
