import type { CategoryLexicon } from './category-lexicon';

export const POLISH: CategoryLexicon = {
  merchants: {
    groceries: 'spożywczy, delikatesy, piekarnia',
    dining: 'restauracja, kawiarnia, karczma, pierogarnia, cukiernia, gastronom*',
    transport: 'stacja paliw, paliwo, przejazd, koleje, autostrad*',
    travel: 'nocleg*',
    shopping: 'księgarnia, drogeria, odzież, obuwie, market budowlany, kwiaciarnia',
    health: 'apteka, przychodnia',
    housing: 'czynsz',
    entertainment: 'kino, muzeum, teatr',
    office: 'poczta, papierniczy',
    insurance: 'ubezpieczeni*',
    fees: 'prowizja',
    other: 'fryzjer*, pralnia',
    salary: 'wynagrodzenie, pensja',
    interest: 'odsetki',
  },
  items: {
    groceries: `mleko, chleb, bułka, jaja, masło, ser, serek, jogurt, twaróg, pomidor*, jabłka, ziemniaki, szynka,
      reklamówka, kiełbasa, śmietana, cebula, marchew, banany, ogórek, cukier, mąka, makaron, czekolada, torba, luz,
      cytryn*, pomarańcz*, papryka, kapusta, sałata, kefir, parówki, filet, ryż, kasza, olej, sok, woda, chipsy,
      ciastka, baton, papier toal*`,
    dining: `kawa, herbata, piwo, zupa, frytki, pierogi, zestaw, stolik, obiad, sałatka, surówka, kotlet, danie,
      napiwek, na wynos, na miejscu, kanapka, kelner`,
    transport: 'benzyna, pb95, olej napędowy, bilet, dystrybutor, normalny, ulgowy, postój',
    shopping: `koszul*, spodnie, sukienka, kurtka, buty, skarpet*, książka, zabawk*, szampon, żarówka, bateri*, farba,
      wkręt*, gwarancj*`,
    health: 'tabl, kaps, recepta',
  },
};
