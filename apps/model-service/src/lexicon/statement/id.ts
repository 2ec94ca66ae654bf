import type { StatementLexicon } from './statement-lexicon';

export const INDONESIAN: StatementLexicon = {
  titles: {
    date: 'tanggal, tgl',
    transactionDate: 'tanggal transaksi',
    description: 'keterangan, uraian, deskripsi, rincian, transaksi',
    note: 'catatan',
    amount: 'jumlah, nominal, mutasi',
    debit: 'pengeluaran, keluar, db',
    credit: 'kredit, pemasukan, masuk',
    currency: 'mata uang',
    type: 'jenis, tipe',
    identifier: 'cabang, cbg, nomor',
  },
  phrases: {
    statement: 'rekening koran, mutasi rekening, rekening tahapan, laporan transaksi',
    cardStatement: 'pembayaran minimum',
    invoice: 'faktur, kwitansi',
    opening: 'saldo awal',
    closing: 'saldo akhir',
    total: 'mutasi',
    income: 'gaji',
    purchase: 'pembelian',
    refund: 'pengembalian',
    fee: 'biaya',
    cardRepayment: 'pembayaran kartu kredit',
    cashWithdrawal: 'tarik tunai, tarikan tunai, penarikan tunai',
  },
  prefixes: 'pembelian, pembayaran, kartu debit, trsf e banking, qris',
};
