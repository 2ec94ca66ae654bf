import type { CategoryLexicon } from './category-lexicon';

export const CROATIAN: CategoryLexicon = {
  merchants: {
    groceries: 'pekara, pekarnica, mesnica, samoposluga, prehrana',
    dining: 'restoran, konoba, kavana, kafana, caffe bar, ugostitelj*, gostionica, slastičarnica, konobar, pivnica',
    transport: 'benzinska, cestarina, gorivo, putarina, autocest*, parkiranje, vozna karta',
    travel: 'smještaj, noćenje, boravišna pristojba',
    shopping: 'knjižara, drogerija, odjeća, obuća',
    health: 'ljekarna, apoteka',
    entertainment: 'kino, muzej, ulaznica, nacionalni park',
    office: 'pošta, papirnica, poštarina',
  },
  items: {
    groceries: `mlijeko, mleko, kruh, hleb, vrećica, jaja, sir, jogurt, maslac, vrhnje, jabuka, banana, rajčica,
      krumpir, piletina, šunka, brašno, šećer, ulje, čokolada, keks, kesa, povratna naknada, salama, pileć*, jabuk*,
      banan*, tjestenina`,
    dining: `kava, kafa, juha, pivo, stol, ćevapi, salata, pnp, točeno, pljeskavica, lignje, pomfrit, palačinke,
      porez na potrošnju`,
    transport: 'karta, vožnja, eurosuper, eurodizel, ulaz, izlaz',
    shopping: 'majica, hlače, čarape, cipele, knjiga, šampon, jakna, jamstvo',
    health: 'tbl, tablete, recept',
  },
};
