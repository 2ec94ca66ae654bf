import type { CategoryLexicon } from './category-lexicon';

export const HINDI: CategoryLexicon = {
  merchants: {
    groceries: 'किराना, जनरल स्टोर, डेयरी',
    dining: 'रेस्टोरेंट, भोजनालय, ढाबा, मिष्ठान',
    transport: 'पेट्रोल, डीजल, पार्किंग, टोल',
    travel: 'होटल',
    health: 'मेडिकल, अस्पताल, दवा*',
    housing: 'किराया',
    utilities: 'बिजली',
    salary: 'वेतन',
  },
  items: {
    groceries: 'दूध, आटा, चावल, चीनी, सब्जी, atta, ghee',
    dining: 'चाय, थाली, रोटी, thali, masala, lassi, roti, idli, tikka, kot',
  },
};
