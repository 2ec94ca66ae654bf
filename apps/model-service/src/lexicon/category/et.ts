import type { CategoryLexicon } from './category-lexicon';

export const ESTONIAN: CategoryLexicon = {
  merchants: {
    groceries: 'toidupood, kauplus, toidukaubad',
    dining: 'restoran, kohvik, söökla, baar, pubi, kõrts',
    transport: 'tankla, parkimine, parkla, takso, sõidupilet',
    travel: 'majutus, hotell',
    shopping: 'raamatupood, ehituspood, kaubamaja',
    health: 'apteek',
    entertainment: 'kino, muuseum, teater',
    office: 'postkontor',
  },
  items: {
    groceries: `piim, leib, juust, või, jogurt, hapukoor, kohuke, sai, vorst, sink, hakkliha, kartul, tomat, kurk, õun,
      banaan, sibul, mahl, pant, kilekott`,
    dining: 'laud, õlu, kohv, supp, praad, päevapraad, magustoit',
    transport: 'bensiin, diisel, tankur',
    shopping: 'särk, püksid, jope, sokid, raamat, garantii',
    health: 'tabletid, retsept',
  },
};
