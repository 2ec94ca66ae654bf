import type { CategoryLexicon } from './category-lexicon';

export const HEBREW: CategoryLexicon = {
  merchants: {
    groceries: 'סופרמרקט, מכולת, מינימרקט, מרקט, מאפייה',
    dining: 'מסעדה, מסעדת, קפה, פיצה, פלאפל',
    transport: 'דלק, חניון, חניה, מונית',
    travel: 'מלון',
    health: 'בית מרקחת, פארם',
    salary: 'משכורת',
  },
  items: {
    groceries: 'חלב, לחם, ביצים, גבינה, עגבניה, מלפפון, שקית',
    dining: 'שולחן, מלצר, סועדים, סלט, בירה, ארוחה',
    transport: 'בנזין',
  },
};
