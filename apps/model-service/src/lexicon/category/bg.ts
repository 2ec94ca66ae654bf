import type { CategoryLexicon } from './category-lexicon';

export const BULGARIAN: CategoryLexicon = {
  merchants: {
    groceries: 'хранителни стоки',
    dining: 'ресторант, механа',
    transport: 'бензиностанция, паркинг',
    travel: 'хотел',
  },
  items: {
    groceries: 'мляко, хляб, сирене, кашкавал',
    dining: 'бира, салата, сервитьор',
  },
};
