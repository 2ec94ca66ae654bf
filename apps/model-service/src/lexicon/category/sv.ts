import type { CategoryLexicon } from './category-lexicon';

export const SWEDISH: CategoryLexicon = {
  merchants: {
    groceries: 'livs, livsmedel, bageri, matvaror',
    dining: 'café, restaurang*, krog, konditori',
    transport: 'parkering*, bensin*, drivmedel',
    travel: 'hotell, vandrarhem',
    shopping: 'bokhandel, järnhandel, kläder, varuhus, byggvaru*',
    health: 'apotek*, tandläkare, vårdcentral',
    housing: 'hyra',
    entertainment: 'biograf*, *museet',
    office: 'kontorsmaterial, frimärk*',
    insurance: '*försäkring',
    salary: 'lön',
    interest: 'ränta',
  },
  items: {
    groceries: `*mjölk, *bröd, ägg, smör, pant, potatis, ost, grädde, filmjölk, äpple*, banan, tomat, gurka, lök,
      kyckling*, *färs, korv, skinka, godis, choklad, bärkasse, eko`,
    dining: 'bord, kaffe, dricks, dagens, öl, lunch, fika, bulle, smörgås, varmrätt',
    transport: 'biljett, resa, enkel, vuxen, reskassa, tåg',
    shopping: 'tröja, byxor, skor, strumpor, jacka, bok, leksak*, batteri*, skruv*, öppet köp, bytesrätt',
  },
};
