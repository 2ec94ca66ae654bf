import type { InvoiceLexicon } from './invoice-lexicon';

export const INDONESIAN: InvoiceLexicon = {
  title: 'faktur, faktur pajak, invois, tagihan',
  creditNote: 'nota kredit, nota retur',
  seller: 'penjual, dari, pengusaha kena pajak',
  buyer: 'pembeli, pelanggan, kepada, tagihan kepada, ditagihkan kepada',
  shipTo: 'alamat pengiriman',
  salutation: 'yth, kepada yth',
  nameLabel: 'nama',
  partyDetail: 'alamat',
  thirdParty: 'kurir',
  issueDate: 'tanggal faktur, tanggal invoice, tarikh invois',
  orderDate: 'tanggal pembelian',
  dueDate: 'jatuh tempo',
  grandTotal: 'total tagihan',
  amountDue: 'sisa tagihan, harus dibayar',
  settlement: 'uang muka',
  netTotal: 'dasar pengenaan pajak, dpp',
  currency: 'mata uang',
  fieldLabel: 'nomor, keterangan',
};
