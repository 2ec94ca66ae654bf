import type { CategoryLexicon } from './category-lexicon';

export const HUNGARIAN: CategoryLexicon = {
  merchants: {
    groceries: 'élelmiszer*, pékség, abc, hentes, zöldséges, húsbolt',
    dining: `étterem, vendéglő, kávézó, söröző, büfé, cukrászda, csárda, kávéház, bisztró, felszolgál*, szervizdíj,
      vendéglát*`,
    transport: 'benzinkút, töltőállomás, parkol*, menetjegy, vonaljegy, autópálya',
    travel: 'szálloda, szállás, szállás*, idegenforgalmi adó',
    shopping: 'drogéria, könyvesbolt, áruház, ruházat*, barkács*, játékbolt',
    health: 'gyógyszertár, patika, optika',
    entertainment: 'mozi, múzeum, fürdő, belépő*, színház',
    office: 'posta, írószer',
    salary: 'munkabér',
  },
  items: {
    groceries: `tej, kenyér, tojás, sajt, zsemle, kifli, tejföl, alma, banán, paradicsom, burgonya, hagyma, joghurt,
      vaj, túró, sonka, szalámi, csirkemell, liszt, cukor, ásványvíz, csoki*, szatyor, trappista, kolbász, virsli,
      csirke*, uborka, keksz, betétdíj`,
    dining: `asztal, kávé, sör, *leves, gulyás, limonádé, köret, pincér, pörkölt, rántott, hasáb*, csapolt, korsó,
      palacsinta, elvitel*`,
    transport: 'gázolaj, bérlet, benzin, kútoszlop, rendszám',
    shopping: 'póló, nadrág, cipő, zokni, könyv, sampon, játék, pulóver, kabát, tusfürdő, jótállás',
    health: 'tabletta, filmtabl*, kapszula, vény',
  },
};
