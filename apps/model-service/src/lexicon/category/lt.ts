import type { CategoryLexicon } from './category-lexicon';

export const LITHUANIAN: CategoryLexicon = {
  merchants: {
    groceries: 'maisto prekės',
    dining: 'restoranas, kavinė',
    transport: 'degalinė',
    health: 'vaistinė',
  },
  items: {
    groceries: 'pienas, duona, sūris',
  },
};
