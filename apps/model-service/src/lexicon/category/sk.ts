import type { CategoryLexicon } from './category-lexicon';

export const SLOVAK: CategoryLexicon = {
  merchants: {
    groceries: 'potraviny, pekáreň, supermarket, mäsiarstvo, večierka',
    dining: 'reštaurácia, kaviareň, krčma, hostinec, pohostinstvo, bufet, cukráreň, koliba, čašník',
    transport: 'čerpacia stanica, cestovný lístok, parkovné, parkovisko, cestovné, dopravný podnik',
    travel: 'ubytovanie',
    shopping: 'drogéria, kníhkupectvo, železiarstvo, odevy, obuv, hračky',
    health: 'lekáreň',
    entertainment: 'vstupné, vstupenka, múzeum, divadlo, kino',
    office: 'pošta, poštovné, papiernictvo',
  },
  items: {
    groceries: `mlieko, chlieb, rožok, vajcia, maslo, syr, smotana, jogurt, šunka, saláma, párky, kuracie, zemiaky,
      paradajky, uhork*, jablká, banány, cibuľa, múka, cukor, ryža, cestoviny, minerál*, taška, záloha`,
    dining: 'polievka, stôl, halušky, rezeň, hranolky, vyprážaný, pivo, káva, kofola, príloha, denné menu',
    transport: 'nafta, benzín, stojan, vjazd, výjazd',
    shopping: 'tričko, nohavice, mikina, bunda, ponožky, topánky, šampón, žiarovka, kniha, záruka',
    health: 'tbl, doplatok, recept, kvapky',
  },
};
