import type { CategoryLexicon } from './category-lexicon';

export const FINNISH: CategoryLexicon = {
  merchants: {
    groceries: 'ruokakauppa, leipomo, päivittäistavara*, lähikauppa, alko',
    dining: 'ravintola*, kahvila, lounas, kahvila*, lounas*, baari, grilli, tarjoilija',
    transport: 'huoltoasema, pysäköinti, taksi, pysäköinti*, taksi*, kertalippu, matkalippu',
    travel: 'hotelli, majoitus, hotelli*',
    shopping: 'kirjakauppa, rautakauppa, tavaratalo, kukkakauppa',
    health: '*apteekki',
    housing: 'vuokra',
    entertainment: 'elokuva*, *museo, pääsylippu, museo, teatteri',
    office: 'posti, toimistotarv*, postimerk*',
    insurance: '*vakuutus',
    salary: 'palkka',
  },
  items: {
    groceries: `*maito, *leipä, *juusto, banaani, kurkku, pantti, muovikassi, voi, kerma, *jogurtti, rahka, kananmuna*,
      omena, tomaatti, peruna, sipuli, porkkana, jauheliha, broileri*, *makkara, kinkku, *suklaa, *mehu, *kerma,
      *jauheliha, peruna*, *kassi, luomu`,
    dining: 'pöytä, kahvi, olut, *ateria, *keitto, annos, ateria, ranskalaiset, jälkiruoka',
    transport: 'bensiini, *lippu, matka, juna, 95e10, mittari, vyöhyke',
    shopping: `paita, housut, kengät, sukat, takki, kirja, lelu*, paristo*, takuu, palautusoikeus, vaihto oikeus,
      *paita`,
    health: 'tabl, resepti, lääke*',
  },
};
