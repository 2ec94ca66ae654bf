import type { CategoryLexicon } from './category-lexicon';

export const HEBREW: CategoryLexicon = {
  merchants: {
    groceries: 'סופרמרקט, מכולת, מינימרקט, מרקט, מאפייה',
    dining: 'מסעדה, מסעדת, קפה, פיצה, פלאפל',
    transport: 'דלק, חניון, חניה, מונית',
    travel: 'מלון',
    shopping: 'אופנה, חשמל',
    health: 'בית מרקחת, פארם',
    entertainment: 'קולנוע, מוזיאון',
    office: 'דואר',
    salary: 'משכורת',
  },
  items: {
    groceries: `חלב, לחם, ביצים, גבינה, עגבניה, מלפפון, שקית, קוטג, יוגורט, חמאה, תפוח*, בננה, בצל, גזר, עוף, אורז,
      שמן, סוכר, במבה, שוקולד, פיקדון`,
    dining: 'שולחן, מלצר, סועדים, סלט, בירה, ארוחה, הפוך, המבורגר, קינוח, עסקית, שתייה',
    transport: 'בנזין',
    shopping: 'חולצה, מכנס*, נעלי*, ספר, החלפה',
  },
};
