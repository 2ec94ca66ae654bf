import type { CategoryLexicon } from './category-lexicon';

export const UKRAINIAN: CategoryLexicon = {
  merchants: {
    groceries: 'продукти',
    dining: "кав'ярня, їдальня",
    transport: 'таксі, пальне',
    travel: 'готель',
  },
  items: {
    groceries: 'хліб, сир, ковбаса',
    dining: 'кава, офіціант',
  },
};
