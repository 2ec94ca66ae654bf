import type { CategoryLexicon } from './category-lexicon';

export const DUTCH: CategoryLexicon = {
  merchants: {
    groceries: 'supermarkt, slagerij, bakkerij, boodschappen, slijterij',
    dining: 'café, eetcafé, lunchroom, snackbar, frituur, pannenkoek*, horeca, cafetaria, koffiehuis, brasserie',
    transport: 'tankstation, parkeren, parkeer*, ov chipkaart, brandstof, parkeergarage, vervoer*',
    travel: 'overnachting',
    shopping: 'bouwmarkt, boekhandel, drogist*, kleding, warenhuis',
    health: 'apotheek, huisarts, tandarts, ziekenhuis',
    housing: 'huur, hypotheek',
    entertainment: 'bioscoop',
    office: 'kantoorartikelen, postzegel*',
    insurance: '*verzekering',
    taxes: '*belasting',
    salary: 'salaris, loon',
  },
  items: {
    groceries: '*melk, *brood, eieren, *kaas, groente*, statiegeld, aardappel*',
    dining: 'tafel, koffie, thee, broodje, friet, bitterballen, fooi',
    transport: 'euro 95, pomp, enkele reis',
  },
};
