import type { KeywordList } from '../keyword-list';

/** Conditions and subjects that the history cannot answer, each with the reason that the user is given. */
export const UNSUPPORTED_TOPICS: { phrases: KeywordList; reason: string }[] = [
  {
    phrases: `card, cards, credit card, debit card, visa, mastercard, amex, american express, in cash, with cash, by cash,
      checking account, savings account, in person, apple pay, google pay`,
    reason: "I don't know which card or account a transaction was paid from.",
  },
  {
    phrases: 'balance, balances, accounts, net worth, owe, owed, due, credit limit, credit score, limit, have to pay',
    reason: 'I only know the transactions that you have recorded, not balances, limits or what is due.',
  },
  {
    phrases: `will, going to be, going to spend, gonna, expect, expected, forecast, predict, projected, projection, next,
      tomorrow, upcoming, future, should`,
    reason: "I can't predict amounts. I only add up what you have recorded.",
  },
  {
    phrases: 'hour, hours, hourly, minutes, morning, mornings, afternoon, afternoons, evening, evenings, at night',
    reason: 'Transactions have a date but no time of day.',
  },
  {
    phrases: `statement, billing period, billing cycle, pay period, tax year, fiscal year, financial year, semester,
      the holidays, usual, than normal, than average, over christmas, during christmas, at christmas, around christmas,
      over easter, during easter, at easter, since easter, over thanksgiving, during ramadan, since payday,
      since my last paycheck, since i got paid, since i last got paid, at the start of, at the beginning of,
      at the end of, in early, mid, by this point`,
    reason: "I don't know which dates you mean. Name them, as in “from 6 April to 5 May”.",
  },
  { phrases: 'median', reason: 'I can work out an average, but not a median.' },
  {
    phrases: 'before tax, before taxes, after tax, after taxes, pre tax, net of tax',
    reason: 'I know amounts only as you recorded them. Ask for the total and for the tax separately.',
  },
  {
    phrases: 'abroad, overseas',
    reason: "I don't know where a transaction took place. You can ask about spending in foreign currencies.",
  },
  {
    phrases:
      'exchange rate, conversion rate, convert, transfer, send, delete, remove, add, create, set, cancel, to pay',
    reason: 'I can only answer questions about the transactions that you have recorded.',
  },
];
