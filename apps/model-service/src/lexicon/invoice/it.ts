import type { InvoiceLexicon } from './invoice-lexicon';

export const ITALIAN: InvoiceLexicon = {
  title: 'fattura, parcella, ricevuta',
  creditNote: 'nota di credito, nota credito, nota di accredito',
  seller: 'fornitore, cedente, prestatore, venditore, venduto da, mittente',
  buyer: 'cliente, cessionario, committente, destinatario, intestatario, indirizzo di fatturazione',
  shipTo: 'destinazione, indirizzo di spedizione',
  salutation: 'spett le, spettabile, spett, egr, gentile, sig',
  nameLabel: 'denominazione, ragione sociale, nome',
  partyDetail: 'dati, indirizzo',
  thirdParty: 'banca, vettore',
  issueDate: 'data fattura, data documento, data emissione, data di emissione, data di fatturazione',
  orderDate: 'data ordine, ordine',
  dueDate: 'scadenza, scadenze, entro il, consegna, ddt, periodo',
  grandTotal: 'totale fattura, totale documento, totale iva inclusa',
  amountDue: 'da pagare, a pagare, totale dovuto',
  settlement: 'acconto, già pagato, ritenuta',
  netTotal: 'imponibile',
  taxAmount: 'totale imposta',
  currency: 'valuta, divisa, importi in',
  fieldLabel: 'numero, codice, descrizione, prezzo, pagina, modalità, tipo, documento',
};
