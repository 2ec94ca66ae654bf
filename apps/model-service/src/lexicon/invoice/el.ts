import type { InvoiceLexicon } from './invoice-lexicon';

export const GREEK: InvoiceLexicon = {
  title: 'τιμολόγιο',
  creditNote: 'πιστωτικό, πιστωτικό τιμολόγιο',
  seller: 'εκδότης, εκδότη, προμηθευτής',
  buyer: 'πελάτης, πελάτη',
  nameLabel: 'επωνυμία',
  partyDetail: 'στοιχεία',
  thirdParty: 'τράπεζα',
  issueDate: 'ημερομηνία έκδοσης',
  dueDate: 'λήξης, περίοδος',
  grandTotal: 'συνολική αξία, γενικό σύνολο',
  amountDue: 'πληρωτέο',
  settlement: 'προκαταβολή, προηγούμενο υπόλοιπο',
  netTotal: 'καθαρή αξία',
  taxAmount: 'αξία φπα',
  currency: 'νόμισμα',
  fieldLabel: 'αριθμός, σειρά',
};
