import type { InvoiceLexicon } from './invoice-lexicon';

export const TURKISH: InvoiceLexicon = {
  title: 'fatura, e fatura, e arşiv fatura',
  creditNote: 'iade faturası',
  seller: 'satıcı',
  buyer: 'alıcı, müşteri',
  shipTo: 'teslimat adresi',
  salutation: 'sayın',
  nameLabel: 'unvan, unvanı',
  partyDetail: 'bilgileri',
  thirdParty: 'bankası',
  issueDate: 'fatura tarihi, düzenleme tarihi, düzenlenme tarihi',
  orderDate: 'sipariş tarihi',
  dueDate: 'son ödeme, vade, irsaliye, dönem*',
  grandTotal: 'vergiler dahil toplam, genel toplam, fatura tutarı',
  amountDue: 'ödenecek',
  settlement: 'avans, önceki bakiye',
  netTotal: 'mal hizmet toplam, matrah*',
  taxAmount: 'hesaplanan kdv',
  currency: 'para birimi',
  fieldLabel: 'senaryo, tipi, özelleştirme, ettn, vergi dairesi',
};
