import Big from 'big.js';
import { array, boolean, object, type ObjectSchema, string, type TestContext } from 'yup';

import { addDays, type CalendarDate, isCalendarDate } from '../dates/calendar-date';
import { MAX_MERCHANT_LENGTH, MAX_NOTE_LENGTH } from '../limits';
import {
  amountSchema,
  createPositiveAmountSchema,
  createTextSchema,
  currencySchema,
  findAmountError,
  idSchema,
  positiveAmountSchema,
} from '../validation/field-schemas';
import { TRANSACTION_TYPES, type TransactionFields } from './transaction';

export const MIN_TRANSACTION_DATE: CalendarDate = '1970-01-01';

export function getMaxTransactionDate(today: CalendarDate): CalendarDate {
  return addDays(today, 1);
}

function isTaxWithinAmount(taxAmount: string | null, context: TestContext): boolean {
  const { amount = '', currency = '' } = context.parent as Partial<TransactionFields>;
  // A malformed amount or tax has its own error.
  if (taxAmount === null || findAmountError(taxAmount, currency) || findAmountError(amount, currency)) {
    return true;
  }
  return new Big(taxAmount).lte(amount);
}

function findDateError(date: string, maxDate: CalendarDate): string | null {
  if (!isCalendarDate(date) || date < MIN_TRANSACTION_DATE) {
    return 'Choose a valid date';
  }
  return date > maxDate ? "The date can't be later than tomorrow" : null;
}

/** The rules for a transaction, shared by the entry form, Review and the API. */
export function createTransactionSchema(today: CalendarDate): ObjectSchema<TransactionFields> {
  const maxDate = getMaxTransactionDate(today);
  return object({
    type: string().required('Choose expense or income').oneOf(TRANSACTION_TYPES, 'Choose expense or income'),
    isRefund: boolean().default(false),
    amount: positiveAmountSchema,
    currency: currencySchema,
    taxAmount: amountSchema
      .nullable()
      .default(null)
      .test('within-amount', "Tax can't be more than the amount", isTaxWithinAmount),
    chargedAmount: createPositiveAmountSchema('chargedCurrency').nullable().default(null),
    chargedCurrency: currencySchema
      .nullable()
      .default(null)
      .when('chargedAmount', ([chargedAmount], schema) => (chargedAmount ? currencySchema : schema)),
    date: string()
      .required('Add a date')
      .test('date', (date, context) => {
        const message = date ? findDateError(date, maxDate) : null;
        return message === null || context.createError({ message });
      }),
    merchant: createTextSchema(MAX_MERCHANT_LENGTH).ensure().default(''),
    categoryId: idSchema.nullable().default(null),
    tagIds: array(idSchema.required()).default([]),
    note: createTextSchema(MAX_NOTE_LENGTH).ensure().default(''),
  });
}
