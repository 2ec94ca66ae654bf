import type { CategoryLexicon } from './category-lexicon';

export const MALAY: CategoryLexicon = {
  merchants: {
    groceries: 'pasaraya, pasar raya, pasar mini, kedai runcit',
    dining: 'restoran*, kedai makan*, kopitiam, restoran, kedai kopi, warung, nasi kandar, medan selera',
    transport: 'stesen minyak, letak kereta, plaza tol, teksi, lebuhraya',
    shopping: 'kedai buku, perabot, perkakasan, pakaian',
    health: 'farmasi, klinik',
    entertainment: 'pawagam, muzium',
    office: 'alat tulis, percetakan, pejabat pos',
  },
  items: {
    groceries: 'susu, telur, beras, gula, minyak, tepung, kicap, sabun, biskut, bawang, sayur, beg plastik',
    dining: `mee, laksa, lemak, makanan, minuman, meja, nasi, goreng, ayam, roti canai, teh tarik, teh o, kopi o, ais,
      kuey teow, bungkus`,
    transport: 'ron95, ron97, pam, kenderaan',
    shopping: 'baju, seluar, kasut, buku, mainan',
    health: 'ubat',
  },
};
