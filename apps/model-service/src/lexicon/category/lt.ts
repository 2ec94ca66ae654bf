import type { CategoryLexicon } from './category-lexicon';

export const LITHUANIAN: CategoryLexicon = {
  merchants: {
    groceries: 'maisto prekės, prekybos centras',
    dining: 'restoranas, kavinė, baras, picerija, valgykla, užeiga, padavėja*',
    transport: 'degalinė, parkavimas, stovėjimo, taksi',
    travel: 'viešbutis, apgyvendinimas',
    shopping: 'knygynas, drabužiai, avalynė',
    health: 'vaistinė',
    entertainment: 'kinas, muziejus, teatras',
    office: 'paštas',
  },
  items: {
    groceries: `pienas, duona, sūris, sviestas, sūrelis, jogurtas, grietinė, varškė, kefyras, batonas, dešra, kumpis,
      vištien*, bulvės, pomidorai, agurkai, obuoliai, bananai, svogūnai, sultys, maišelis, užstatas`,
    dining: 'stalas, alus, kava, sriuba, cepelinai, kepsnys, salotos, desertas',
    transport: 'benzinas, dyzelinas, bilietas',
    shopping: 'marškin*, kelnės, striukė, kojinės, knyga, garantija',
    health: 'tabletės, receptas',
  },
};
