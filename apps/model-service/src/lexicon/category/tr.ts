import type { CategoryLexicon } from './category-lexicon';

export const TURKISH: CategoryLexicon = {
  merchants: {
    groceries: 'bakkal, manav, kasap, marketleri, şarküteri, süpermarket, hipermarket, temel gıda',
    dining: `lokanta*, kafe, kebap*, köfte*, pastane*, kahve*, yemek, restoran, büfe, döner, börek*, ocakbaşı,
      lahmacun`,
    transport: 'akaryakıt, otopark, taksi, petrol ürünleri',
    travel: 'otel, konaklama',
    shopping: 'giyim, ayakkabı, tekstil, mobilya, mağaza*',
    health: 'eczane*, hastane*',
    housing: 'kira',
    office: 'kırtasiye, kargo',
    insurance: 'sigorta',
    salary: 'maaş',
  },
  items: {
    groceries: 'gıda, süt, ekmek, yumurta, peynir, domates, meyve, sebze, poşet',
    dining: 'masa, garson, çay, ayran, çorba, yiyecek, içecek, pide',
    transport: 'motorin, kurşunsuz, plaka',
  },
};
