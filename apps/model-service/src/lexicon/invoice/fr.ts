import type { InvoiceLexicon } from './invoice-lexicon';

export const FRENCH: InvoiceLexicon = {
  title: "facture, note d'honoraires, quittance",
  creditNote: "avoir, facture d'avoir, note de crédit",
  seller: 'vendeur, vendu par, fournisseur, émetteur, prestataire, de',
  buyer: 'client, acheteur, destinataire, facturé à, facturer à, adressé à, adresse de facturation, titulaire',
  shipTo: 'adresse de livraison, livré à, livrer à',
  salutation: "monsieur, madame, mme, à l'attention de",
  nameLabel: 'nom, société, raison sociale',
  partyDetail: 'adresse, coordonnées, informations, du',
  thirdParty: 'banque, domiciliation, transporteur',
  issueDate: `date de facture, date de la facture, date facture, date de facturation, date d'émission, émise le,
    émis le, facture du, date de l'avoir`,
  orderDate: 'date de commande, date de la commande, commande du, date de vente, date de paiement',
  dueDate: 'échéance, date limite, avant le, livraison, période, prélèvement, prélevé*, prochaine facture',
  grandTotal: 'total ttc, montant ttc, total de la facture, total facture, total tvac',
  amountDue: 'à payer, à régler, solde, reste dû, restant dû, montant dû, total dû',
  settlement: 'acompte, acomptes, déjà réglé, déjà payé, arrhes, solde précédent, solde antérieur, escompte',
  netTotal: 'total ht, montant ht',
  taxAmount: 'montant tva',
  currency: 'devise, exprimés en, montants en',
  fieldLabel: 'numéro, réf, référence, désignation, quantité, prix, conditions, votre, objet, mode de',
};
