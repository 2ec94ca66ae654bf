import type { CategoryLexicon } from './category-lexicon';

export const ROMANIAN: CategoryLexicon = {
  merchants: {
    groceries: 'alimentara, brutărie',
    dining: 'cafenea, cofetărie, berărie',
    transport: 'benzinărie, parcare',
    travel: 'cazare, pensiune',
    shopping: 'librărie, bricolaj',
    health: 'farmacie',
    housing: 'chirie',
    entertainment: 'muzeu*, teatru',
    office: 'poșta, papetărie',
    salary: 'salariu',
  },
  items: {
    groceries: `lapte, pâine, ouă, brânză, iaurt, cartofi, mere, banane, roșii, ceapă, unt, smântână, cașcaval, șuncă,
      făină, zahăr, ulei, ciocolată, apă plată, sacoșă, pungă`,
    dining: 'ospătar, bere, cafea, ciorbă, bacșiș',
    transport: 'motorină, bilet, călători*',
    shopping: 'tricou, pantaloni, șosete, carte, șampon',
  },
};
