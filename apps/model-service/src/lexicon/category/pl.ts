import type { CategoryLexicon } from './category-lexicon';

export const POLISH: CategoryLexicon = {
  merchants: {
    groceries: 'spożywczy, delikatesy, piekarnia',
    dining: 'restauracja, kawiarnia, karczma, pierogarnia, cukiernia, gastronom*',
    transport: 'stacja paliw, paliwo, przejazd',
    travel: 'nocleg*',
    shopping: 'księgarnia, drogeria, odzież, obuwie',
    health: 'apteka, przychodnia',
    housing: 'czynsz',
    office: 'poczta',
    insurance: 'ubezpieczeni*',
    fees: 'prowizja',
    salary: 'wynagrodzenie, pensja',
    interest: 'odsetki',
  },
  items: {
    groceries: `mleko, chleb, bułka, jaja, masło, ser, serek, jogurt, twaróg, pomidor*, jabłka, ziemniaki, szynka,
      reklamówka, kiełbasa, śmietana, cebula, marchew, banany, ogórek, cukier, mąka, makaron, czekolada, torba, luz`,
    dining: `kawa, herbata, piwo, zupa, frytki, pierogi, zestaw, stolik, obiad, sałatka, surówka, kotlet, danie,
      napiwek, na wynos, na miejscu, kanapka, kelner`,
    transport: 'benzyna, pb95, olej napędowy, bilet',
  },
};
