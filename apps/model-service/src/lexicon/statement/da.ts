import type { StatementLexicon } from './statement-lexicon';

export const DANISH: StatementLexicon = {
  titles: {
    date: 'dato, bogført, bogføringsdato',
    valueDate: 'rentedato',
    merchant: 'modtager, navn',
    payer: 'afsender',
    description: 'tekst, beskrivelse, posteringstekst',
    amount: 'beløb',
    debit: 'hævet, udgift, udgifter',
    credit: 'indsat, indtægt',
  },
  phrases: {
    statement: 'kontoudskrift, kontoudtog',
    opening: 'startsaldo, tidligere saldo, primosaldo',
    closing: 'slutsaldo, ny saldo, ultimosaldo',
    total: 'i alt',
    refund: 'refusion, tilbagebetaling',
    fee: 'gebyr',
    ownAccount: 'opsparing',
    cashWithdrawal: 'hæveautomat, kontanthævning',
    pending: 'venter',
    declined: 'afvist',
  },
  prefixes: 'dankort nota, dankort køb, dankort, mobilepay, betalingsservice, overførsel',
};
