import type { CategoryLexicon } from './category-lexicon';

export const SLOVENIAN: CategoryLexicon = {
  merchants: {
    groceries: 'živila',
    dining: 'gostilna, restavracija, kavarna',
    transport: 'bencinski servis, parkirnina',
    health: 'lekarna',
  },
  items: {
    groceries: 'jajca, vrečka',
    dining: 'miza, natakar',
  },
};
