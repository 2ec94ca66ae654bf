import type { CategoryLexicon } from './category-lexicon';

export const SLOVAK: CategoryLexicon = {
  merchants: {
    groceries: 'potraviny, pekáreň',
    dining: 'reštaurácia, kaviareň, krčma',
    transport: 'čerpacia stanica, cestovný lístok',
    travel: 'ubytovanie',
    health: 'lekáreň',
  },
  items: {
    groceries: 'mlieko, chlieb, rožok, vajcia',
    dining: 'polievka',
  },
};
