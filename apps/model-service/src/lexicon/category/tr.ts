import type { CategoryLexicon } from './category-lexicon';

export const TURKISH: CategoryLexicon = {
  merchants: {
    groceries: 'bakkal, manav, kasap, marketleri, şarküteri, süpermarket, hipermarket, temel gıda',
    dining: `lokanta*, kafe, kebap*, köfte*, pastane*, kahve*, yemek, restoran, büfe, döner, börek*, ocakbaşı,
      lahmacun`,
    transport: 'akaryakıt, otopark, taksi, petrol ürünleri',
    travel: 'otel, konaklama',
    shopping: 'giyim, ayakkabı, tekstil, mobilya, mağaza*, hırdavat, kitabevi, züccaciye',
    health: 'eczane*, hastane*',
    housing: 'kira',
    entertainment: 'sinema, müze*',
    office: 'kırtasiye, kargo',
    insurance: 'sigorta',
    other: 'kuaför, berber',
    salary: 'maaş',
  },
  items: {
    groceries: `gıda, süt, ekmek, yumurta, peynir, domates, meyve, sebze, poşet, yoğurt, tereyağ*, zeytin, patates,
      soğan, elma, muz, salatalık, makarna, pirinç, şeker, bisküvi, çikolata, gofret, deterjan, ülker`,
    dining: 'masa, garson, çay, ayran, çorba, yiyecek, içecek, pide',
    transport: 'motorin, kurşunsuz, plaka, bilet, yolcu, sefer',
    shopping: 'gömlek, pantolon, elbise, çorap, tişört, kitap, oyuncak, şampuan, kozmetik, değişim',
    health: 'ilaç',
  },
};
