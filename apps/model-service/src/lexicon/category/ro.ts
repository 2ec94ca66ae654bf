import type { CategoryLexicon } from './category-lexicon';

export const ROMANIAN: CategoryLexicon = {
  merchants: {
    groceries: 'alimentara, brutărie',
    dining: 'cafenea, cofetărie, berărie',
    transport: 'benzinărie, parcare',
    travel: 'cazare, pensiune',
    health: 'farmacie',
    housing: 'chirie',
    salary: 'salariu',
  },
  items: {
    groceries: 'lapte, pâine, ouă, brânză, iaurt, cartofi',
    dining: 'ospătar, bere, cafea, ciorbă, bacșiș',
    transport: 'motorină',
  },
};
