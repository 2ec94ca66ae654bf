import type { CategoryLexicon } from './category-lexicon';

export const DANISH: CategoryLexicon = {
  merchants: {
    groceries: 'supermarked, købmand, slagter, dagligvarer',
    dining: 'café, spisested, værtshus, bodega, kaffebar, pølsevogn, tjener, drikkepenge',
    transport: 'rejsekort, brændstof, parkering*, tankstation, taxa, færge',
    travel: 'overnatning, vandrerhjem',
    shopping: 'boghandel, byggemarked, isenkram, legetøj, stormagasin',
    health: 'tandlæge, apotek*',
    entertainment: 'biograf*, biograf, entré, forlystelse*',
    office: 'kontorartikler, frimærke*, posthus',
  },
  items: {
    groceries: `*mælk, rugbrød, kartofler, ost, smør, æg, fløde, æble*, banan*, tomat*, agurk, løg, gulerød*, kylling*,
      hakket, pålæg, chokolade, slik, pant, bærepose, øko, *brød, skyr, leverpostej, tomater, gulerødder, æbler,
      bananer, havregryn, øko*`,
    dining: 'fadøl, smørrebrød, øl, kaffe, frokost, bord, sodavand, pommes frites, forret, hovedret',
    transport: 'billet, rejse, voksen, zoner, benzin, parkering, blyfri, stander',
    shopping: 'trøje, bukser, sko, strømper, jakke, bog, byttemærke, ombytning, kjole, returret',
    health: 'tabletter, recept, håndkøb',
  },
};
