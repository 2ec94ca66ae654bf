import type { CategoryLexicon } from './category-lexicon';

export const LATVIAN: CategoryLexicon = {
  merchants: {
    groceries: 'pārtika*, lielveikals',
    dining: 'restorāns, kafejnīca',
    transport: 'degviela*, autostāvvieta',
    health: 'aptieka',
  },
  items: {
    groceries: 'piens, maize, siers',
  },
};
