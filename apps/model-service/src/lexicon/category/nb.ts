import type { CategoryLexicon } from './category-lexicon';

export const NORWEGIAN: CategoryLexicon = {
  merchants: {
    groceries: 'dagligvare*, bakeri, matbutikk, frukt*',
    dining: 'kafé, kro, spiseri',
    transport: 'bensinstasjon, drivstoff, bompenger',
    travel: 'overnatting',
    shopping: 'jernvare*, byggevare*',
    health: 'tannlege, legesenter',
    housing: 'husleie',
    insurance: '*forsikring',
    salary: 'lønn',
  },
  items: {
    groceries: '*brød, agurk, tomater, poteter, bærepose, grønt',
    dining: 'servitør, servering',
    transport: 'billett, blyfri',
  },
};
