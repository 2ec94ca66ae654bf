import { array, boolean, number, object, type ObjectSchema, string } from 'yup';

import { isCalendarDate } from '../dates/calendar-date';
import { WEEKDAY_NAMES } from '../dates/weekday';
import { amountSchema } from '../validation/field-schemas';
import { AMOUNT_OPERATORS } from './amount-condition';
import { TRANSACTION_TYPES } from './transaction';
import type { TransactionFilter } from './transaction-filter';

const dateSchema = string().test({ name: 'date', skipAbsent: true, test: (date = '') => isCalendarDate(date) });
const listSchema = array(string().defined());

export const transactionFilterSchema: ObjectSchema<TransactionFilter> = object({
  from: dateSchema,
  to: dateSchema,
  weekdays: array(number().required().integer().min(1).max(WEEKDAY_NAMES.length)),
  type: string().oneOf(TRANSACTION_TYPES),
  isRefund: boolean(),
  hasReceipt: boolean(),
  hasTaxAmount: boolean(),
  ids: listSchema,
  categoryIds: listSchema,
  tagIds: listSchema,
  currencies: listSchema,
  merchantKeys: listSchema,
  keywords: listSchema,
  excludedCategoryIds: listSchema,
  excludedTagIds: listSchema,
  excludedCurrencies: listSchema,
  excludedMerchantKeys: listSchema,
  excludedKeywords: listSchema,
  amountConditions: array(
    object({ operator: string().required().oneOf(AMOUNT_OPERATORS), amount: amountSchema.required() }),
  ),
  searchText: string(),
});
