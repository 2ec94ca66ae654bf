import type { CategoryLexicon } from './category-lexicon';

export const ROMANIAN: CategoryLexicon = {
  merchants: {
    groceries: 'alimentara, brutărie, alimentar*, măcelărie, hipermarket',
    dining: 'cafenea, cofetărie, berărie, patiserie, terasă, ospătar, bacșiș',
    transport: 'benzinărie, parcare, rovinieta, spălătorie auto',
    travel: 'cazare, pensiune',
    shopping: 'librărie, bricolaj, drogherie, îmbrăcăminte, încălțăminte, florărie',
    health: 'farmacie',
    housing: 'chirie',
    entertainment: 'muzeu*, teatru',
    office: 'poșta, papetărie, curier*',
    salary: 'salariu',
  },
  items: {
    groceries: `lapte, pâine, ouă, brânză, iaurt, cartofi, mere, banane, roșii, ceapă, unt, smântână, cașcaval, șuncă,
      făină, zahăr, ulei, ciocolată, apă plată, sacoșă, pungă, franzelă, telemea, salam, castraveți, biscuiți,
      apă minerală, garanție sgr`,
    dining: 'bere, cafea, ciorbă, masa, supă, mici, sarmale, papanași, cartofi prăjiți, limonadă, meniu',
    transport: 'motorină, bilet, călători*, benzină, pompa',
    shopping: 'tricou, pantaloni, șosete, carte, șampon, rochie, geacă, pantofi, jucări*',
    health: 'compr, comprimate, capsule, rețetă',
  },
};
