import type { CategoryLexicon } from './category-lexicon';

export const CROATIAN: CategoryLexicon = {
  merchants: {
    groceries: 'pekara, pekarnica, mesnica',
    dining: 'restoran, konoba, kavana, kafana, caffe bar, ugostitelj*',
    transport: 'benzinska, cestarina, gorivo',
    travel: 'smještaj, noćenje',
    shopping: 'knjižara, drogerija',
    health: 'ljekarna, apoteka',
    entertainment: 'kino, muzej',
    office: 'pošta, papirnica',
  },
  items: {
    groceries: `mlijeko, mleko, kruh, hleb, vrećica, jaja, sir, jogurt, maslac, vrhnje, jabuka, banana, rajčica,
      krumpir, piletina, šunka, brašno, šećer, ulje, čokolada, keks, kesa, povratna naknada`,
    dining: 'konobar, kava, kafa, juha, pivo, stol, ćevapi, salata, pnp',
    transport: 'karta, vožnja, eurosuper, eurodizel',
    shopping: 'majica, hlače, čarape, cipele, knjiga, šampon',
  },
};
