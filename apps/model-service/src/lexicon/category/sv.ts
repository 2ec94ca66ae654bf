import type { CategoryLexicon } from './category-lexicon';

export const SWEDISH: CategoryLexicon = {
  merchants: {
    groceries: 'livs, livsmedel, bageri, matvaror, livsmedel*, matbutik, närbutik, stormarknad, systembolaget',
    dining: 'café, restaurang*, krog, konditori, värdshus, gatukök, servering, servitör, dricks, äta här',
    transport: 'parkering*, bensin*, drivmedel, biljettautomat, enkelbiljett, trängselskatt',
    travel: 'hotell, vandrarhem, logi',
    shopping: 'bokhandel, järnhandel, kläder, varuhus, byggvaru*, bygghandel, leksaker, blommor',
    health: 'apotek*, tandläkare, vårdcentral',
    housing: 'hyra',
    entertainment: 'biograf*, *museet, biograf, entré, inträde',
    office: 'kontorsmaterial, frimärk*',
    insurance: '*försäkring',
    salary: 'lön',
    interest: 'ränta',
  },
  items: {
    groceries: `*mjölk, *bröd, ägg, smör, pant, potatis, ost, grädde, filmjölk, äpple*, banan, tomat, gurka, lök,
      kyckling*, *färs, korv, skinka, godis, choklad, bärkasse, eko, *grädde, *korv, tomater, morötter, banan*,
      havregryn, *kasse, lösvikt`,
    dining: 'bord, kaffe, dagens, öl, lunch, fika, bulle, smörgås, varmrätt, förrätt, läsk, ta med, kanelbulle',
    transport: 'biljett, resa, enkel, vuxen, reskassa, tåg, blyfri, bensin, zon',
    shopping: `tröja, byxor, skor, strumpor, jacka, bok, leksak*, batteri*, skruv*, öppet köp, bytesrätt, byxa,
      klänning, färg`,
    health: 'tabletter, recept, egenavgift',
  },
};
