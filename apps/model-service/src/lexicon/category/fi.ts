import type { CategoryLexicon } from './category-lexicon';

export const FINNISH: CategoryLexicon = {
  merchants: {
    groceries: 'ruokakauppa, leipomo',
    dining: 'ravintola*, kahvila, lounas',
    transport: 'huoltoasema, pysäköinti, taksi',
    travel: 'hotelli, majoitus',
    shopping: 'kirjakauppa, rautakauppa, tavaratalo',
    health: '*apteekki',
    housing: 'vuokra',
    entertainment: 'elokuva*, *museo',
    office: 'posti, toimistotarv*',
    insurance: '*vakuutus',
    salary: 'palkka',
  },
  items: {
    groceries: `*maito, *leipä, *juusto, banaani, kurkku, pantti, muovikassi, voi, kerma, *jogurtti, rahka, kananmuna*,
      omena, tomaatti, peruna, sipuli, porkkana, jauheliha, broileri*, *makkara, kinkku, *suklaa, *mehu`,
    dining: 'pöytä, kahvi, olut, *ateria',
    transport: 'bensiini, *lippu, matka, juna',
    shopping: 'paita, housut, kengät, sukat, takki, kirja, lelu*, paristo*, takuu, palautusoikeus, vaihto oikeus',
  },
};
