import type { StatementLexicon } from './statement-lexicon';

export const FINNISH: StatementLexicon = {
  titles: {
    date: 'päivämäärä, päivä, pvm, kirjauspäivä, maksupäivä',
    valueDate: 'arvopäivä',
    merchant: 'saaja, saaja maksaja, maksunsaaja, saajan nimi, nimi',
    payer: 'maksaja',
    description: 'selitys, otsikko, kuvaus, tapahtuma',
    note: 'viesti',
    amount: 'määrä, summa',
    debit: 'otto, otot, meno, menot, veloitus',
    credit: 'pano, panot, tulo, tulot',
    currency: 'valuutta',
    type: 'laji, tapahtumalaji',
    category: 'luokka',
    account: 'tili, tilinumero',
    identifier: 'viite, viitenumero, arkistointitunnus',
  },
  phrases: {
    statement: 'tiliote',
    invoice: 'lasku',
    opening: 'alkusaldo',
    closing: 'loppusaldo',
    total: 'yhteensä',
    income: 'palkka',
    purchase: 'korttiosto',
    refund: 'palautus',
    ownAccount: 'oma siirto, oma tilisiirto',
    cashWithdrawal: 'käteisnosto, automaattinosto',
  },
  prefixes: 'korttiosto, korttimaksu, tilisiirto, e lasku',
};
