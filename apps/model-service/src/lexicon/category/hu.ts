import type { CategoryLexicon } from './category-lexicon';

export const HUNGARIAN: CategoryLexicon = {
  merchants: {
    groceries: 'élelmiszer*, pékség',
    dining: 'étterem, vendéglő, kávézó, söröző, büfé, cukrászda',
    transport: 'benzinkút, töltőállomás, parkol*, menetjegy',
    travel: 'szálloda, szállás',
    shopping: 'drogéria, könyvesbolt, áruház',
    health: 'gyógyszertár, patika',
    entertainment: 'mozi, múzeum, fürdő',
    office: 'posta, írószer',
    salary: 'munkabér',
  },
  items: {
    groceries: `tej, kenyér, tojás, sajt, zsemle, kifli, tejföl, alma, banán, paradicsom, burgonya, hagyma, joghurt,
      vaj, túró, sonka, szalámi, csirkemell, liszt, cukor, ásványvíz, csoki*, szatyor`,
    dining: 'asztal, kávé, sör, *leves, szervizdíj, gulyás, limonádé, köret, pincér',
    transport: 'gázolaj, vonaljegy, bérlet, benzin',
    shopping: 'póló, nadrág, cipő, zokni, könyv, sampon, játék',
  },
};
