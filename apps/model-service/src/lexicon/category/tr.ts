import type { CategoryLexicon } from './category-lexicon';

export const TURKISH: CategoryLexicon = {
  merchants: {
    groceries: 'bakkal, manav, kasap, marketleri, şarküteri, süpermarket, hipermarket, temel gıda, kuruyemiş',
    dining: `lokanta*, kafe, kebap*, köfte*, pastane*, kahve*, yemek, restoran, büfe, döner, börek*, ocakbaşı,
      lahmacun, döner*, pide, meyhane, garson, kuver, adisyon`,
    transport: 'akaryakıt, otopark, taksi, petrol ürünleri, petrol, otoyol, oto yıkama',
    travel: 'otel, konaklama, pansiyon',
    shopping: `giyim, ayakkabı, tekstil, mobilya, mağaza*, hırdavat, kitabevi, züccaciye, konfeksiyon, kozmetik,
      yapı market, oyuncak`,
    health: 'eczane*, hastane*, optik',
    housing: 'kira',
    entertainment: 'sinema, müze*, tiyatro',
    office: 'kırtasiye, kargo, fotokopi',
    insurance: 'sigorta',
    other: 'kuaför, berber',
    salary: 'maaş',
  },
  items: {
    groceries: `süt, ekmek, yumurta, peynir, domates, meyve, sebze, poşet, yoğurt, tereyağ*, zeytin, patates, soğan,
      elma, muz, salatalık, makarna, pirinç, şeker, bisküvi, çikolata, gofret, deterjan, ülker, biber, limon, sucuk,
      piliç, gıda`,
    dining: 'masa, çay, ayran, çorba, yiyecek, içecek, dürüm, porsiyon, tatlı, künefe, menü, tost',
    transport: 'motorin, kurşunsuz, plaka, bilet, yolcu, sefer, otogaz, pompa, silecek, lastik, motor yağı, antifriz',
    shopping: `gömlek, pantolon, elbise, çorap, tişört, kitap, şampuan, değişim, kazak, garanti belgesi, vida, boya,
      ampul, kablo, tornavida`,
    health: 'ilaç, reçete',
  },
};
