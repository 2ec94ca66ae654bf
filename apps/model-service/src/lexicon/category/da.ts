import type { CategoryLexicon } from './category-lexicon';

export const DANISH: CategoryLexicon = {
  merchants: {
    groceries: 'supermarked, købmand, slagter',
    dining: 'café, spisested, værtshus',
    transport: 'rejsekort, brændstof',
    shopping: 'boghandel, byggemarked',
    health: 'tandlæge, apotek*',
    entertainment: 'biograf*',
    office: 'kontorartikler, frimærke*',
  },
  items: {
    groceries: `*mælk, rugbrød, kartofler, ost, smør, æg, fløde, æble*, banan*, tomat*, agurk, løg, gulerød*, kylling*,
      hakket, pålæg, chokolade, slik, pant, bærepose, øko`,
    dining: 'fadøl, tjener, smørrebrød, øl, kaffe, frokost, bord',
    transport: 'billet, rejse, voksen, zoner, benzin, parkering',
    shopping: 'trøje, bukser, sko, strømper, jakke, bog, legetøj, byttemærke, ombytning',
  },
};
