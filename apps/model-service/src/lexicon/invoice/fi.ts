import type { InvoiceLexicon } from './invoice-lexicon';

export const FINNISH: InvoiceLexicon = {
  title: 'lasku',
  creditNote: 'hyvityslasku',
  seller: 'myyjä, laskuttaja, saaja',
  buyer: 'ostaja, asiakas, maksaja, laskutusosoite',
  shipTo: 'toimitusosoite',
  nameLabel: 'nimi',
  partyDetail: 'osoite',
  thirdParty: 'pankki*',
  issueDate: 'laskun päivä*, laskun pvm, laskupäivä*, päiväys',
  orderDate: 'tilauspäivä*',
  dueDate: 'eräpäivä, toimituspäivä*',
  grandTotal: 'lasku yhteensä, verollinen yhteensä, loppusumma',
  amountDue: 'maksettava*',
  settlement: 'ennakko*, maksettu',
  netTotal: 'veroton',
  taxAmount: 'alv yhteensä',
  currency: 'valuutta',
  fieldLabel: '*numero, viite*, maksuehto, sivu, viivästyskorko',
};
