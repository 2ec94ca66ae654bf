import type { CategoryLexicon } from './category-lexicon';

export const SLOVENIAN: CategoryLexicon = {
  merchants: {
    groceries: 'živila, mesnica, hipermarket',
    dining: 'gostilna, restavracija, kavarna, gostišče, picerija, okrepčevalnica, slaščičarna, gostinstvo, natakar',
    transport: 'bencinski servis, parkirnina, parkirišče, vozovnica, cestnina',
    travel: 'nočitev, turistična taksa',
    shopping: 'drogerija, knjigarna, oblačila, obutev',
    health: 'lekarna',
    entertainment: 'vstopnica, vstopnina, muzej, kino',
    office: 'pošta, poštnina',
  },
  items: {
    groceries: `jajca, vrečka, maslo, sir, jogurt, smetana, šunka, salama, krompir, paradižnik, jabolka, banane,
      čebula, moka, sladkor, testenine`,
    dining: 'miza, kava, pivo, juha, solata, zrezek, malica, sladica, točeno',
    transport: 'dizel, bencin',
    shopping: 'majica, hlače, jakna, nogavice, čevlji, šampon, knjiga, garancija',
    health: 'tablete, recept',
  },
};
