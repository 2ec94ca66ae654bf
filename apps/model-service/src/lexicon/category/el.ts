import type { CategoryLexicon } from './category-lexicon';

export const GREEK: CategoryLexicon = {
  merchants: {
    groceries: 'σούπερ μάρκετ, υπεραγορ*, αρτοποιείο, κρεοπωλείο, τροφίμων',
    dining: 'εστιατόριο, ταβέρνα, καφέ, καφετέρια, ψητοπωλείο, εστίαση*, αναψυκτήριο',
    transport: 'πρατήριο, καύσιμα, καυσίμων, διόδια, ταξί',
    travel: 'ξενοδοχείο, διαμονή',
    health: 'φαρμακείο',
    entertainment: 'μουσείο',
  },
  items: {
    groceries: 'γάλα, ψωμί, αυγά, τυρί',
    dining: 'τραπέζι, καφές, μπύρα, σαλάτα, σουβλάκι, γύρος, freddo',
    transport: 'αμόλυβδη, εισιτήριο',
  },
};
