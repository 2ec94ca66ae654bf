import type { CategoryLexicon } from './category-lexicon';

export const CROATIAN: CategoryLexicon = {
  merchants: {
    groceries: 'pekara, pekarnica, mesnica',
    dining: 'restoran, konoba, kavana, kafana, caffe bar, ugostitelj*',
    transport: 'benzinska, cestarina, gorivo',
    travel: 'smještaj, noćenje',
    health: 'ljekarna, apoteka',
  },
  items: {
    groceries: 'mlijeko, mleko, kruh, hleb, vrećica',
    dining: 'konobar, kava, kafa, juha',
  },
};
