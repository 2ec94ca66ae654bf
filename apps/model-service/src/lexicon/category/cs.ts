import type { CategoryLexicon } from './category-lexicon';

export const CZECH: CategoryLexicon = {
  merchants: {
    groceries: 'potraviny, pekárna, pekařství, řeznictví, večerka, smíšené zboží, lahůdky',
    dining: `restaurace, hospoda, hostinec, kavárna, pivnice, pivovar, cukrárna, jídelna, občerstvení, vinárna, číšník,
      spropitné`,
    transport: 'čerpací stanice, parkovné, jízdenka, jízdné, dopravní podnik, parkoviště, dálniční známka',
    travel: 'ubytování, penzion',
    shopping: 'knihkupectví, drogerie, železářství, obuv, oděvy, papírnictví, hračky, květinářství',
    health: 'lékárna',
    housing: 'nájem*',
    entertainment: 'kino, muzeum, divadlo, vstupné, vstupenka',
    office: 'pošta, papírnictví, poštovné',
    insurance: 'pojištění',
    other: 'kadeřnictví',
    salary: 'mzda, výplata',
  },
  items: {
    groceries: `mléko, chléb, rohlík, vejce, máslo, sýr, šunka, jablka, banány, rajčata, brambory, cibule, okurka,
      jogurt, smetana, tvaroh, kuřecí prsa, salám, mouka, cukr, čokoláda, pečivo, houska, taška, párky, kuřecí,
      vepřov*, okurk*, rýže, těstoviny, sušenky, oplatk*, minerál*, záloha`,
    dining: `stůl, pivo, káva, polévka, řízek, hranolky, guláš, knedlík*, svíčková, limonáda, menu, vývar, smažený,
      ležák, příloha, polední menu, s sebou`,
    transport: 'nafta, natural 95, jízd*, vlak, stojan, vjezd, výjezd, spz, stěrač*, pneumatik*, motorový olej',
    shopping: `tričko, kalhoty, boty, ponožky, kniha, šampon, baterie, záruka, mikina, bunda, sprchový, žárovka,
      šroub*, záruční, vrut*, hřebík*, hmoždink*, štětec, váleček, lepidlo, tmel, kabel`,
    health: 'tbl, doplatek, recept, mast, kapky',
  },
};
