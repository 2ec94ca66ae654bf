import type { CategoryLexicon } from './category-lexicon';

export const DANISH: CategoryLexicon = {
  merchants: {
    groceries: 'supermarked, købmand, slagter',
    dining: 'café, spisested, værtshus',
    transport: 'rejsekort, brændstof',
    shopping: 'boghandel, byggemarked',
    health: 'tandlæge',
  },
  items: {
    groceries: '*mælk, rugbrød, kartofler',
    dining: 'fadøl, tjener, smørrebrød',
    transport: 'billet',
  },
};
