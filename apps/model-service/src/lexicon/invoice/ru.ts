import type { InvoiceLexicon } from './invoice-lexicon';

export const RUSSIAN: InvoiceLexicon = {
  title: 'счёт, счёт фактура, счёт на оплату, акт',
  creditNote: 'кредит нота',
  seller: 'поставщик, продавец, исполнитель',
  buyer: 'покупатель, заказчик, плательщик',
  shipTo: 'грузополучатель',
  nameLabel: 'наименование',
  partyDetail: 'адрес',
  thirdParty: 'банк*, *банк, бик',
  issueDate: 'дата счёта, дата выставления, дата составления',
  orderDate: 'дата заказа',
  dueDate: 'срок, оплатить до, не позднее, период, договор*',
  grandTotal: 'всего с ндс, итого с ндс',
  amountDue: 'к оплате',
  settlement: 'аванс, предоплата, оплачено',
  netTotal: 'без ндс',
  taxAmount: 'сумма ндс',
  currency: 'валюта',
  fieldLabel: 'номер, основание, от',
};
