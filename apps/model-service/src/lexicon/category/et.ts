import type { CategoryLexicon } from './category-lexicon';

export const ESTONIAN: CategoryLexicon = {
  merchants: {
    groceries: 'toidupood, kauplus',
    dining: 'restoran, kohvik',
    transport: 'tankla, parkimine',
    health: 'apteek',
  },
  items: {
    groceries: 'piim, leib, juust',
  },
};
