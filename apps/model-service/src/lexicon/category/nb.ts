import type { CategoryLexicon } from './category-lexicon';

export const NORWEGIAN: CategoryLexicon = {
  merchants: {
    groceries: 'dagligvare*, bakeri, matbutikk, frukt*',
    dining: 'kafé, kro, spiseri',
    transport: 'bensinstasjon, drivstoff, bompenger, parkering*',
    travel: 'overnatting, hotell',
    shopping: 'jernvare*, byggevare*, bokhandel, varehus',
    health: 'tannlege, legesenter, apotek*',
    housing: 'husleie',
    entertainment: 'kino, *museet',
    office: 'kontorrekvisita, frimerke*',
    insurance: '*forsikring',
    salary: 'lønn',
  },
  items: {
    groceries: `*brød, agurk, tomater, poteter, bærepose, grønt, melk, ost, smør, egg, fløte, rømme, eple*, banan, løk,
      gulrot, kylling*, kjøttdeig, pølse*, skinke, sjokolade, brus, pant, pose`,
    dining: 'servitør, servering, øl, pils, kaffe, lunsj, bord, middag, spise her',
    transport: 'billett, blyfri, reise, enkeltbillett, voksen, tog, bensin, drosje',
    shopping: 'genser, bukse, sko, sokker, jakke, bok, leke*, batteri*, skrue*, åpent kjøp, bytterett',
  },
};
