import type { CategoryLexicon } from './category-lexicon';

export const INDONESIAN: CategoryLexicon = {
  merchants: {
    groceries: 'swalayan, sembako, toserba',
    dining: 'rumah makan, warung, kedai kopi, kopi, bakso, bakmi, resto, restoran, kafe, kantin',
    transport: 'spbu, parkir',
    travel: 'penginapan',
    shopping: 'toko buku, toko bangunan',
    health: 'apotik, rumah sakit, apotek',
    utilities: 'listrik, pulsa',
    entertainment: 'bioskop',
    office: 'fotokopi, alat tulis, kantor pos',
    insurance: 'asuransi',
    salary: 'gaji',
  },
  items: {
    groceries: `susu, telur, beras, gula, minyak, sabun, indomie, roti, teh botol, aqua, kecap, tepung, biskuit,
      deterjen, pasta gigi, kantong, plastik, rokok`,
    dining: `meja, nasi, goreng, ayam, mie, teh, sate, soto, bakar, es teh, es jeruk, paket, porsi, pelayan, sambal,
      bebek, udang`,
    transport: 'pertalite, pertamax, tol, gerbang, kendaraan, tiket, penumpang',
    shopping: 'kaos, celana, kemeja, sepatu, buku, garansi, ditukar',
  },
};
