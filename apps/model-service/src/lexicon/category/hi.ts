import type { CategoryLexicon } from './category-lexicon';

export const HINDI: CategoryLexicon = {
  merchants: {
    groceries: 'किराना, जनरल स्टोर, डेयरी, सुपरमार्केट',
    dining: 'रेस्टोरेंट, भोजनालय, ढाबा, मिष्ठान, स्वीट्स',
    transport: 'पेट्रोल, डीजल, पार्किंग, टोल, परिवहन, रेलवे',
    travel: 'होटल',
    shopping: 'वस्त्र, गारमेंट्स, इलेक्ट्रॉनिक्स, हार्डवेयर',
    health: 'मेडिकल, अस्पताल, दवा*, दवा',
    housing: 'किराया',
    utilities: 'बिजली, विद्युत',
    entertainment: 'सिनेमा, संग्रहालय',
    office: 'डाक, स्टेशनरी',
    salary: 'वेतन',
  },
  items: {
    groceries: 'दूध, आटा, चावल, चीनी, सब्जी, atta, ghee, तेल, नमक, घी, साबुन, बिस्कुट, आलू, प्याज',
    dining: 'चाय, थाली, रोटी, thali, masala, lassi, roti, idli, tikka, kot, पनीर, समोसा, लस्सी, डोसा',
    transport: 'वाहन, किराया, यात्रा',
  },
};
