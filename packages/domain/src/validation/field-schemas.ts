import { string, type StringSchema } from 'yup';

import { isCalendarDate } from '../dates/calendar-date';
import { MAX_AMOUNT_INTEGER_DIGITS } from '../limits';
import { getCurrency, isCurrencyCode } from '../money/currencies';

// Forms and the API share these schemas, so each message is written for the app's users.

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const AMOUNT_PATTERN = /^(-?)(\d+)(?:\.(\d+))?$/;

/** Lower-cased, because PostgreSQL returns a uuid in lower case and ids are compared as text. */
export const idSchema = string().lowercase().matches(UUID_PATTERN, '${path} must be a UUID');

export const currencySchema = string()
  .required('Choose a currency')
  .test({ name: 'supported', message: 'Choose a currency from the list', skipAbsent: true, test: isCurrencyCode });

export const calendarDateSchema = string()
  .required('Add a date')
  .test({ name: 'calendar-date', message: 'Choose a valid date', skipAbsent: true, test: isCalendarDate });

export function createTextSchema(maxLength: number): StringSchema {
  return string().trim().max(maxLength, `Use at most ${maxLength} characters`);
}

/** Returns why `amount` is not a valid non-negative amount, or null. Decimals are checked only for a known currency. */
export function findAmountError(amount: string, currency: string): string | null {
  const [, sign, integerDigits, fractionDigits = ''] = AMOUNT_PATTERN.exec(amount) ?? [];
  if (integerDigits === undefined) {
    return 'Enter a number';
  }
  if (sign === '-') {
    return "The amount can't be negative";
  }
  if (Number(integerDigits) >= 10 ** MAX_AMOUNT_INTEGER_DIGITS) {
    return `Use at most ${MAX_AMOUNT_INTEGER_DIGITS} digits`;
  }
  if (!isCurrencyCode(currency)) {
    return null;
  }
  const { minorDigits } = getCurrency(currency);
  if (Number(fractionDigits.slice(minorDigits)) === 0) {
    return null;
  }
  return minorDigits === 0 ? `${currency} has no decimals` : `${currency} has at most ${minorDigits} decimals`;
}

/** A non-negative decimal string in the currency that the sibling field `currencyField` names. */
function createAmountSchema(currencyField: string): StringSchema {
  return string().test({
    name: 'amount',
    skipAbsent: true,
    test: (amount = '', context) => {
      const currency = (context.parent as Record<string, string | null>)[currencyField] ?? '';
      const message = findAmountError(amount, currency);
      return message === null || context.createError({ message });
    },
  });
}

export function createPositiveAmountSchema(currencyField: string): StringSchema<string> {
  return createAmountSchema(currencyField)
    .required('Enter an amount')
    .matches(/[^0.]/, { message: 'Enter an amount above zero', excludeEmptyString: true });
}

export const amountSchema = createAmountSchema('currency');
export const positiveAmountSchema = createPositiveAmountSchema('currency');
