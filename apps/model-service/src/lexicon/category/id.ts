import type { CategoryLexicon } from './category-lexicon';

export const INDONESIAN: CategoryLexicon = {
  merchants: {
    groceries: 'swalayan, sembako, toserba, toko sembako, minimarket, pasar',
    dining: `rumah makan, warung, kedai kopi, kopi, bakso, bakmi, resto, restoran, kafe, kantin, warteg, kedai,
      depot makan, pb1, pajak restoran, pelayan`,
    transport: 'spbu, parkir, gerbang tol, bengkel, kereta',
    travel: 'penginapan',
    shopping: 'toko buku, toko bangunan, busana, elektronik',
    health: 'apotik, rumah sakit, apotek, klinik',
    utilities: 'listrik, pulsa',
    entertainment: 'bioskop, tiket masuk, wisata',
    office: 'fotokopi, alat tulis, kantor pos',
    insurance: 'asuransi',
    salary: 'gaji',
  },
  items: {
    groceries: `susu, telur, beras, gula, minyak, sabun, indomie, roti, teh botol, aqua, kecap, tepung, biskuit,
      deterjen, pasta gigi, kantong, plastik, rokok, sedaap, wafer, roti tawar, sachet, pouch`,
    dining: `meja, nasi, goreng, ayam, mie, teh, sate, soto, bakar, es teh, es jeruk, paket, porsi, sambal, bebek,
      udang, sop, tahu, tempe, teh manis, jus, bungkus, cumi`,
    transport: 'pertalite, pertamax, tol, gerbang, kendaraan, tiket, penumpang, solar, pompa, nopol, masuk, keluar',
    shopping: 'kaos, celana, kemeja, sepatu, buku, garansi, ditukar, sandal, tas, mainan',
    health: 'obat, kapsul, resep',
  },
};
