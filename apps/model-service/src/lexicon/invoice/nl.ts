import type { InvoiceLexicon } from './invoice-lexicon';

export const DUTCH: InvoiceLexicon = {
  title: 'factuur, verkoopfactuur',
  creditNote: 'creditnota, creditfactuur',
  seller: 'leverancier, verkoper, verkocht door, afzender, van',
  buyer: 'klant, afnemer, koper, debiteur, factuuradres, factuur aan, aan',
  shipTo: 'afleveradres, bezorgadres, verzendadres, leveringsadres',
  salutation: 't a v, dhr, mevr, de heer, mevrouw',
  nameLabel: 'naam, bedrijfsnaam',
  partyDetail: 'adres, gegevens',
  thirdParty: 'vervoerder',
  issueDate: 'factuurdatum, datum factuur, documentdatum',
  orderDate: 'orderdatum, besteldatum, betaaldatum',
  dueDate: 'vervaldatum, vervaldag, leverdatum, afleverdatum, uiterlijk, betalen voor, periode',
  grandTotal: 'factuurbedrag, factuurtotaal, totaal incl*, totaalbedrag incl*',
  amountDue: 'te betalen, te voldoen, openstaand*',
  settlement: 'aanbetaling, reeds betaald, reeds voldaan, voorschot',
  netTotal: 'totaal excl*, exclusief btw, grondslag',
  taxAmount: 'btw bedrag',
  currency: 'valuta, bedragen in',
  fieldLabel: '*nummer, omschrijving, aantal, prijs, pagina, uw, kenmerk, referentie, betreft',
};
