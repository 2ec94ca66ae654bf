import type { CategoryLexicon } from './category-lexicon';

export const BULGARIAN: CategoryLexicon = {
  merchants: {
    groceries: 'хранителни стоки, супермаркет',
    dining: 'ресторант, механа',
    transport: 'бензиностанция, паркинг',
    travel: 'хотел',
    health: 'аптека',
  },
  items: {
    groceries: `мляко, хляб, сирене, кашкавал, яйца, масло, кисело, домати, картофи, ябълки, банани, пилешк*, салам,
      олио, захар, брашно, бисквити, торбичка`,
    dining: 'бира, салата, сервитьор, кафе, маса, супа',
  },
};
