import { hasRole, mergeTokens, type NumberReading, type Token, type TokenMerge } from '../tokens/token';

const MAX_RULE_LENGTH = 4;
const MINOR_UNIT_ROLES = ['hundredths', 'tenths', 'pence'] as const;

function isFractionCandidate(number: NumberReading | undefined): number is NumberReading {
  return number !== undefined && !number.hasFraction && number.value.lt(100);
}

// "99 cents", "50p"
function readMinorUnits([amount, unit]: Token[]): TokenMerge | null {
  if (!amount?.number || amount.number.currencies || !hasRole(unit, ...MINOR_UNIT_ROLES)) {
    return null;
  }
  const value = amount.number.value.div(hasRole(unit, 'tenths') ? 10 : 100);
  const currencies = hasRole(unit, 'pence') ? ['GBP'] : undefined;
  return { length: 2, fields: { number: { ...amount.number, value, currencies, hasFraction: true } } };
}

// "12 dollars and 50 cents", "15 euros 50", "4€50", "3块5"
function readAmountWithFraction([whole, ...rest]: Token[]): TokenMerge | null {
  const hasConnector = hasRole(rest[0], 'fractionConnector');
  const [fraction, next] = hasConnector ? rest.slice(1) : rest;
  if (!whole?.number?.currencies || whole.number.hasFraction || !isFractionCandidate(fraction?.number)) {
    return null;
  }
  const hasUnit = hasRole(next, ...MINOR_UNIT_ROLES);
  const isAttached = fraction.start === whole.end;
  // In "40 dollars and 15 on lunch" and "30 euros 2 tickets", the second number is no fraction.
  const isImplied = hasConnector
    ? !next || hasRole(next, 'punctuation')
    : (isAttached || fraction.text.length > 1) && !hasRole(next, 'unit', 'day', 'week', 'month', 'tax', 'surcharge');
  const endsWithCurrency = !/\d$/.test(whole.text);
  if (fraction.number.currencies || !(hasUnit || (isImplied && endsWithCurrency))) {
    return null;
  }
  const isTenths = hasUnit ? hasRole(next, 'tenths') : isAttached && fraction.text.length === 1;
  const value = whole.number.value.plus(fraction.number.value.div(isTenths ? 10 : 100));
  const length = 2 + Number(hasConnector) + Number(hasUnit);
  return { length, fields: { number: { ...whole.number, value, hasFraction: true } } };
}

// "twelve fifty", which can also mean 1250
function readSpokenPrice([whole, fraction]: Token[]): TokenMerge | null {
  if (!whole?.number?.isSpelledOut || whole.number.currencies || !isFractionCandidate(fraction?.number)) {
    return null;
  }
  if (!fraction.number.isSpelledOut || fraction.number.value.lt(10)) {
    return null;
  }
  const value = whole.number.value.plus(fraction.number.value.div(100));
  return { length: 2, fields: { number: { ...fraction.number, value, hasFraction: true, isAmbiguous: true } } };
}

/** Joins each amount with the minor units that follow it. */
export function mergeFractions(text: string, tokens: readonly Token[]): Token[] {
  return mergeTokens(text, tokens, (index) => {
    const nextTokens = tokens.slice(index, index + MAX_RULE_LENGTH);
    return readAmountWithFraction(nextTokens) ?? readSpokenPrice(nextTokens) ?? readMinorUnits(nextTokens);
  });
}
