import type { StatementLexicon } from './statement-lexicon';

export const MALAY: StatementLexicon = {
  titles: {
    date: 'tarikh, tarikh masuk',
    valueDate: 'tarikh nilai',
    description: 'butiran, butir urusniaga, huraian, perkara',
    amount: 'amaun, jumlah urusniaga',
    debit: 'perbelanjaan',
    credit: 'pendapatan, simpanan',
    balance: 'baki',
    account: 'akaun',
    identifier: 'rujukan',
  },
  phrases: {
    statement: 'penyata',
    invoice: 'invois, resit',
    opening: 'baki awal, baki pembukaan, baki permulaan',
    closing: 'baki akhir, baki penutup',
    total: 'jumlah',
    refund: 'bayaran balik',
    cashWithdrawal: 'pengeluaran tunai',
  },
  prefixes: 'bayaran, pindahan, duitnow',
};
