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
    insurance: '*vakuutus',
    salary: 'palkka',
  },
  items: {
    groceries: '*maito, *leipä, *juusto, banaani, kurkku, pantti, muovikassi',
    dining: 'pöytä, kahvi, olut, *ateria',
    transport: 'bensiini',
  },
};
