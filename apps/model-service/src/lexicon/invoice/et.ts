import type { InvoiceLexicon } from './invoice-lexicon';

export const ESTONIAN: InvoiceLexicon = {
  title: 'arve',
  creditNote: 'kreeditarve',
  seller: 'müüja',
  buyer: 'ostja, maksja, klient, arve saaja',
  issueDate: 'arve kuupäev',
  dueDate: '*tähtaeg, *tähtpäev',
  grandTotal: 'arve summa, arve kokku',
  amountDue: 'tasuda, tasumisele kuulub',
  settlement: 'ettemaks',
  netTotal: 'käibemaksuta',
  fieldLabel: 'viivis',
};
