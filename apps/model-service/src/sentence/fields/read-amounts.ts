import { type DecimalString, getCurrency, MAX_AMOUNT_INTEGER_DIGITS } from '@expense-tracker/domain';
import Big from 'big.js';

import { toCurrencyAmount } from '../../readers/currency-amount';
import { getNeighborIndex } from '../entries/mark-charges';
import type { Entry } from '../entries/split-entries';
import { CONFIDENCE, hasRole, includesRole, isBareNumber, type Token } from '../tokens/token';

type Charge = { value: Big; isAdded: boolean };
type Amounts = { amount: DecimalString | null; taxAmount: DecimalString | null; confidence: number };

const MAX_MARKER_DISTANCE = 3;

/** Returns the count that multiplies the price: 3 for "3 coffees at 4.50 each" and for "4.50 x 3". */
function getQuantity({ tokens, price }: Entry): Big {
  const index = tokens.indexOf(price);
  const [previous, next] = [tokens[index - 1], tokens[index + 1]];
  const factors = [
    hasRole(previous, 'times') ? tokens[index - 2] : undefined,
    hasRole(next, 'times') ? tokens[index + 2] : undefined,
    hasRole(previous, 'each') || hasRole(next, 'each', 'unit')
      ? tokens.slice(0, index).findLast(({ usage }) => usage === 'count')
      : undefined,
  ];
  return factors.find((token) => token?.usage === 'count')?.number?.value ?? new Big(1);
}

/** Reads the tax or the surcharge of `base`. By default a tax is included and a tip is added. */
function readCharge(tokens: Token[], role: 'tax' | 'surcharge', base: Big): Charge | null {
  const isRate = (token: Token, index: number): boolean =>
    token.percentage !== undefined &&
    ([1, -1] as const).some((step) => hasRole(tokens[getNeighborIndex(tokens, index, step)], role));
  const charge = tokens.find(({ usage }) => usage === role) ?? tokens.find(isRate);
  if (!charge) {
    return null;
  }
  const index = tokens.indexOf(charge);
  const nearby = tokens.slice(Math.max(0, index - MAX_MARKER_DISTANCE), index + MAX_MARKER_DISTANCE + 1);
  const isIncluded = includesRole(nearby, 'including') || includesRole(tokens, 'total');
  const isAdded = !isIncluded && (includesRole(nearby, 'plus') || role === 'surcharge');
  const rate = charge.percentage ?? new Big(0);
  return { value: charge.number?.value ?? base.times(rate).div(isAdded ? 100 : rate.plus(100)), isAdded };
}

/** Returns the total paid and its tax. The total is null when `currency` cannot represent it: 12.5 JPY. */
export function readAmounts(entry: Entry, currency: string): Amounts {
  const { tokens, price } = entry;
  const roundCharge = ({ value }: Charge): Big => value.round(getCurrency(currency).minorDigits, Big.roundHalfUp);
  const base = getQuantity(entry).times(price.number?.value ?? 0);
  const tax = readCharge(tokens, 'tax', base);
  const total = [tax, readCharge(tokens, 'surcharge', base)].reduce(
    (sum, charge) => (charge?.isAdded ? sum.plus(roundCharge(charge)) : sum),
    base,
  );
  const amount = total.e < MAX_AMOUNT_INTEGER_DIGITS ? toCurrencyAmount(total.toFixed(), currency) : null;
  const hasOtherPrice = isBareNumber(price) && tokens.some((token) => token !== price && token.usage === 'price');
  const isUncertain = hasOtherPrice || includesRole(tokens, 'splitBill') || price.number?.isAmbiguous;
  return {
    amount,
    taxAmount: amount && tax?.value.lt(total) ? toCurrencyAmount(roundCharge(tax).toFixed(), currency) : null,
    confidence: isUncertain ? CONFIDENCE.uncertain : CONFIDENCE.stated,
  };
}
