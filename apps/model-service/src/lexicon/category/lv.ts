import type { CategoryLexicon } from './category-lexicon';

export const LATVIAN: CategoryLexicon = {
  merchants: {
    groceries: 'pārtika*, lielveikals',
    dining: 'restorāns, kafejnīca, bārs, picērija, ēdnīca, krogs, viesmīl*',
    transport: 'degviela*, autostāvvieta, stāvvieta, taksometrs',
    travel: 'viesnīca',
    shopping: 'grāmatnīca, apģērbi, apavi',
    health: 'aptieka',
    entertainment: 'kino, muzejs, teātris',
    office: 'pasts',
  },
  items: {
    groceries: `piens, maize, siers, sviests, jogurts, krējums, biezpiens, kefīrs, desa, vistas, kartupeļi, tomāti,
      gurķi, āboli, banāni, sīpoli, sula, maisiņš, depozīt*`,
    dining: 'galds, alus, kafija, zupa, salāti, deserts',
    transport: 'benzīns, dīzeļdegviela, biļete',
    shopping: 'krekls, bikses, jaka, zeķes, grāmata, garantija',
    health: 'tabletes, recepte',
  },
};
