import type { CategoryLexicon } from './category-lexicon';

export const HUNGARIAN: CategoryLexicon = {
  merchants: {
    groceries: 'élelmiszer*, pékség',
    dining: 'étterem, vendéglő, kávézó, söröző, büfé, cukrászda',
    transport: 'benzinkút, töltőállomás, parkol*, menetjegy',
    travel: 'szálloda, szállás',
    health: 'gyógyszertár, patika',
    salary: 'munkabér',
  },
  items: {
    groceries: 'tej, kenyér, tojás, sajt, zsemle, kifli, tejföl',
    dining: 'asztal, kávé, sör, *leves, szervizdíj',
    transport: 'gázolaj',
  },
};
