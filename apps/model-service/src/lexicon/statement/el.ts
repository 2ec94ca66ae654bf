import type { StatementLexicon } from './statement-lexicon';

export const GREEK: StatementLexicon = {
  titles: {
    date: 'ημερομηνία, ημ νία',
    transactionDate: 'ημερομηνία συναλλαγής',
    valueDate: 'ημερομηνία αξίας',
    merchant: 'δικαιούχος',
    description: 'περιγραφή, αιτιολογία',
    amount: 'ποσό',
    debit: 'χρέωση, χρεώσεις, έξοδα',
    credit: 'πίστωση, πιστώσεις, έσοδα',
    balance: 'υπόλοιπο',
    currency: 'νόμισμα',
    category: 'κατηγορία',
    account: 'λογαριασμ*',
    identifier: 'αριθμός',
  },
  phrases: {
    statement: 'κίνηση λογαριασμού, κινήσεις λογαριασμού, αντίγραφο λογαριασμού',
    invoice: 'τιμολόγιο',
    opening: 'προηγούμενο υπόλοιπο, αρχικό υπόλοιπο, από μεταφορά',
    closing: 'νέο υπόλοιπο, τελικό υπόλοιπο',
    total: 'σύνολο, σύνολα',
    income: 'μισθοδοσία, μισθός',
    refund: 'επιστροφή',
    fee: 'προμήθεια',
    cashWithdrawal: 'ανάληψη',
  },
  prefixes: 'αγορά, πληρωμή',
};
