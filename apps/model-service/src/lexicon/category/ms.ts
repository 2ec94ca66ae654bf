import type { CategoryLexicon } from './category-lexicon';

export const MALAY: CategoryLexicon = {
  merchants: {
    groceries: 'pasaraya, pasar raya, pasar mini, kedai runcit',
    dining: 'restoran*, kedai makan*, kopitiam',
    transport: 'stesen minyak, letak kereta',
    shopping: 'kedai buku, perabot',
    health: 'farmasi',
  },
  items: {
    dining: 'mee, laksa, lemak, makanan, minuman',
  },
};
