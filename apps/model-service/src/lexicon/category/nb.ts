import type { CategoryLexicon } from './category-lexicon';

export const NORWEGIAN: CategoryLexicon = {
  merchants: {
    groceries: 'dagligvare*, bakeri, matbutikk, frukt*, nærbutikk, vinmonopolet',
    dining: 'kafé, kro, spiseri, gatekjøkken, kaffebar, servering, servitør, spise her, spise inne',
    transport: 'bensinstasjon, drivstoff, bompenger, parkering*, drosje, ferje, enkeltbillett',
    travel: 'overnatting, hotell',
    shopping: 'jernvare*, byggevare*, bokhandel, varehus, leker, blomster',
    health: 'tannlege, legesenter, apotek*',
    housing: 'husleie',
    entertainment: 'kino, *museet, inngang, badeland',
    office: 'kontorrekvisita, frimerke*',
    insurance: '*forsikring',
    salary: 'lønn',
  },
  items: {
    groceries: `*brød, agurk, tomater, poteter, bærepose, grønt, melk, ost, smør, egg, fløte, rømme, eple*, banan, løk,
      gulrot, kylling*, kjøttdeig, pølse*, skinke, sjokolade, brus, pant, pose, *melk, pålegg, leverpostei, epler,
      bananer, druer, havregryn, plastpose, norvegia`,
    dining: 'øl, pils, kaffe, lunsj, bord, middag, forrett, hovedrett, ta med',
    transport: 'billett, blyfri, reise, voksen, tog, bensin, pumpe, sone',
    shopping: `genser, bukse, sko, sokker, jakke, bok, leke*, batteri*, skrue*, åpent kjøp, bytterett, kjole,
      byttelapp, maling`,
    health: 'tabletter, resept, egenandel',
  },
};
