import type { CategoryLexicon } from './category-lexicon';

export const TURKISH: CategoryLexicon = {
  merchants: {
    groceries: 'bakkal, manav, kasap, marketleri, şarküteri',
    dining: 'lokanta*, kafe, kebap*, köfte*, pastane*, kahve*, yemek',
    transport: 'akaryakıt, otopark, taksi',
    travel: 'otel, konaklama',
    shopping: 'giyim, ayakkabı, tekstil, mobilya',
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
