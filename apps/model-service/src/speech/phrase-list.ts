import { range } from 'es-toolkit';

import { splitKeywords } from '../lexicon/keyword-list';

/** What a phrase list outputs for speech that matches none of its words. */
export const UNKNOWN_WORD = '[unk]';

// Vosk estimates a bigram model from the phrases, so a word that is repeated in a list becomes more likely.

const UNITS = splitKeywords('one, two, three, four, five, six, seven, eight, nine');
const TEENS = splitKeywords('ten, eleven, twelve, thirteen, fourteen, fifteen, sixteen, seventeen, eighteen, nineteen');
const TENS = splitKeywords('twenty, thirty, forty, fifty, sixty, seventy, eighty, ninety');
// Small and round numbers are more frequent than the others.
const FREQUENT_NUMBERS = [...UNITS, ...TEENS, ...TENS, ...TENS];
const NUMBERS = [
  ...FREQUENT_NUMBERS,
  ...TENS.flatMap((tens) => UNITS.map((unit) => `${tens} ${unit}`)),
  ...FREQUENT_NUMBERS,
];
const OTHER_CURRENCIES = splitKeywords(
  `euros, euros, euros, euros, pounds, pounds, bucks, bucks, quid, yen, rupees, pesos, francs, rand, baht, yuan,
  canadian dollars, australian dollars, swiss francs`,
);
const PREFIXES = splitKeywords(
  `paid, paid, paid, i paid, i paid, spent, spent, i spent, just spent, got paid, received, earned, refund of, it was,
  it's, it cost, that was, the total is, the amount is, the bill is, a payment of, about, for, add, charged,
  transferred, bought, the price is, the balance is`,
);
const PURCHASES = splitKeywords(
  `groceries, groceries, lunch, dinner, breakfast, coffee, drinks, food, snacks, gas, fuel, petrol, parking, taxi,
  train, bus, tickets, flight, hotel, clothes, shoes, gifts, medicine, rent, electricity, internet, phone bill,
  insurance, software, subscription, books, movie, office supplies, tax, salary, interest, dividends`,
);
const VENUES = splitKeywords(
  'supermarket, restaurant, cafe, bar, pharmacy, gas station, grocery store, airport, gym, dentist, market',
);
const DATES = splitKeywords('today, yesterday, yesterday, last night');
const PHRASE_COUNT = 5 * NUMBERS.length;
const UNKNOWN_WORD_COUNT = 100;

function getCyclicItem(list: readonly string[], index: number): string {
  return list[index % list.length] ?? '';
}

function buildAmount(index: number): string {
  const number = getCyclicItem(NUMBERS, index);
  const unit = getCyclicItem(['a', 'one', 'one', 'a', ...UNITS], index);
  const currency = index % 3 === 0 ? getCyclicItem(OTHER_CURRENCIES, index) : 'dollars';
  const rareForms = [
    `${unit} hundred ${currency}`,
    `${number} ${currency} and ${getCyclicItem(NUMBERS, 2 * index)} cents`,
    `${unit} thousand ${currency}`,
    `${unit} thousand ${getCyclicItem(UNITS, index)} hundred ${currency}`,
    `${number} ${getCyclicItem(['fifty', 'ninety nine', 'point five'], index)}`,
  ];
  const plainForm = `${number} ${currency}`;
  const hundreds = [`${unit} hundred and ${plainForm}`, `${unit} hundred ${plainForm}`];
  return getCyclicItem(
    [plainForm, plainForm, plainForm, plainForm, ...hundreds, getCyclicItem(rareForms, index)],
    index,
  );
}

function buildPhrase(index: number): string {
  const [prefix, amount, purchase] = [
    getCyclicItem(PREFIXES, index),
    buildAmount(index),
    getCyclicItem(PURCHASES, index),
  ];
  const venue = `at ${getCyclicItem(['a', 'the'], index)} ${getCyclicItem(VENUES, index)}`;
  const forms = [
    `${prefix} ${amount} for ${purchase} ${venue}`,
    `${prefix} ${amount} ${getCyclicItem([`on ${purchase}`, `for ${purchase}`, venue], index)}`,
    `${prefix} ${amount}`,
    `${purchase} ${amount} ${index % 3 === 1 ? getCyclicItem(DATES, index) : ''}`.trim(),
    amount,
  ];
  return getCyclicItem(forms, index);
}

/** Typical spoken entries, such as "spent twelve dollars for lunch at the cafe". */
export const ENTRY_PHRASES = [
  ...range(PHRASE_COUNT).map(buildPhrase),
  ...Array<string>(UNKNOWN_WORD_COUNT).fill(UNKNOWN_WORD),
];
