import type { CategoryLexicon } from './category-lexicon';

export const INDONESIAN: CategoryLexicon = {
  merchants: {
    groceries: 'swalayan, sembako',
    dining: 'rumah makan, warung, kedai kopi, kopi, bakso, bakmi',
    transport: 'spbu, parkir',
    travel: 'penginapan',
    shopping: 'toko buku, toko bangunan',
    health: 'apotik, rumah sakit',
    utilities: 'listrik, pulsa',
    office: 'fotokopi, alat tulis',
    insurance: 'asuransi',
    salary: 'gaji',
  },
  items: {
    groceries: 'susu, telur, beras, gula, minyak, sabun, indomie',
    dining: 'meja, nasi, goreng, ayam, mie, teh, sate, soto, bakar',
    transport: 'pertalite, pertamax',
  },
};
