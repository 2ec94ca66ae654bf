import type { CategoryLexicon } from './category-lexicon';

export const CZECH: CategoryLexicon = {
  merchants: {
    groceries: 'potraviny, pekárna, pekařství, řeznictví',
    dining: 'restaurace, hospoda, hostinec, kavárna, pivnice, pivovar, cukrárna',
    transport: 'čerpací stanice, parkovné, jízdenka, jízdné, dopravní podnik, parkoviště',
    travel: 'ubytování, penzion',
    shopping: 'knihkupectví, drogerie, železářství, obuv, oděvy',
    health: 'lékárna',
    housing: 'nájem*',
    entertainment: 'kino, muzeum, divadlo',
    office: 'pošta, papírnictví',
    insurance: 'pojištění',
    other: 'kadeřnictví',
    salary: 'mzda, výplata',
  },
  items: {
    groceries: `mléko, chléb, rohlík, vejce, máslo, sýr, šunka, jablka, banány, rajčata, brambory, cibule, okurka,
      jogurt, smetana, tvaroh, kuřecí prsa, salám, mouka, cukr, čokoláda, pečivo, houska, taška`,
    dining: 'stůl, pivo, káva, polévka, řízek, hranolky, guláš, knedlík*, svíčková, limonáda, menu, číšník',
    transport: 'nafta, natural 95, jízd*, vlak',
    shopping: 'tričko, kalhoty, boty, ponožky, kniha, šampon, baterie, záruka',
  },
};
