import type { StatementLexicon } from './statement-lexicon';

export const CROATIAN: StatementLexicon = {
  titles: {
    date: 'datum knjiženja, datum izvršenja',
    valueDate: 'datum valute',
    merchant: 'primatelj, primalac',
    payer: 'platitelj',
    description: 'opis plaćanja, opis transakcije, svrha',
    amount: 'iznos',
    debit: 'isplata, isplate, duguje, na teret',
    credit: 'uplata, uplate, potražuje, u korist',
    balance: 'stanje',
    category: 'kategorija',
  },
  phrases: {
    statement: 'izvod, izvadak',
    opening: 'početno stanje, prethodno stanje',
    closing: 'novo stanje, konačno stanje',
    total: 'ukupno',
    refund: 'povrat',
    fee: 'naknada',
    cashWithdrawal: 'podizanje gotovine, isplata gotovine',
  },
  prefixes: 'plaćanje karticom, kupovina, trajni nalog',
};
