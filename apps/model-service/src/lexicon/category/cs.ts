import type { CategoryLexicon } from './category-lexicon';

export const CZECH: CategoryLexicon = {
  merchants: {
    groceries: 'potraviny, pekárna, pekařství, řeznictví',
    dining: 'restaurace, hospoda, hostinec, kavárna, pivnice, pivovar, cukrárna',
    transport: 'čerpací stanice, parkovné, jízdenka, jízdné',
    travel: 'ubytování, penzion',
    shopping: 'knihkupectví',
    health: 'lékárna',
    housing: 'nájem*',
    office: 'pošta, papírnictví',
    insurance: 'pojištění',
    salary: 'mzda, výplata',
  },
  items: {
    groceries: 'mléko, chléb, rohlík, vejce, máslo, sýr, šunka',
    dining: 'stůl, pivo, káva, polévka, řízek, hranolky',
    transport: 'nafta, natural 95',
  },
};
