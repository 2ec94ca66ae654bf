import type { CategoryLexicon } from './category-lexicon';

export const ITALIAN: CategoryLexicon = {
  merchants: {
    groceries: 'supermercato, supermercati, ipermercato, alimentari, macelleria, panificio, ortofrutta',
    dining: `caffè, ristorante, trattoria, osteria, gelateria, pasticceria, birreria, caffetteria, enoteca, pranzo,
      ristorazione, coperto, coperti, rosticceria, paninoteca, tavola calda`,
    transport: 'parcheggio, carburant*, benzina, autostrad*, pedaggio, autorimessa, stazione di servizio, trasporti',
    travel: 'albergo, pernottamento, agriturismo',
    shopping: 'abbigliamento, calzature, ferramenta, profumeria, tabaccheria, edicola',
    health: 'farmacia, ospedale, palestra',
    housing: 'affitto, mutuo',
    utilities: 'bolletta',
    office: 'cartoleria, poste italiane',
    insurance: 'assicurazion*',
    fees: 'commissioni',
    salary: 'stipendio',
    interest: 'interessi',
  },
  items: {
    groceries: `pane, uova, formaggio, frutta, pomodori, sacchetto, spesa, latte intero, burro, prosciutto, mele,
      patate, cipolle, farina, zucchero, olio, biscotti, shopper`,
    dining: `tavolo, birra, vino, spritz, antipast*, primi, secondi, dolce, cornetto, panino, gelato, margherita,
      bevande, acqua, calice, amaro, bibita, tagliatelle, gnocchi, bruschetta, contorno, brioche, asporto`,
    transport: 'gasolio, biglietto, sosta',
    travel: 'soggiorno',
  },
};
