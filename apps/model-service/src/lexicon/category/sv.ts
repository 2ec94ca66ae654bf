import type { CategoryLexicon } from './category-lexicon';

export const SWEDISH: CategoryLexicon = {
  merchants: {
    groceries: 'livs, livsmedel, bageri, matvaror',
    dining: 'café, restaurang*, krog, konditori',
    transport: 'parkering*, bensin*, drivmedel',
    travel: 'hotell, vandrarhem',
    shopping: 'bokhandel, järnhandel, kläder',
    health: 'apotek*, tandläkare, vårdcentral',
    housing: 'hyra',
    insurance: '*försäkring',
    salary: 'lön',
    interest: 'ränta',
  },
  items: {
    groceries: '*mjölk, *bröd, ägg, smör, pant, potatis',
    dining: 'bord, kaffe, dricks, dagens',
    transport: 'biljett',
  },
};
