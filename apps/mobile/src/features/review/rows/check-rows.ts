import {
  type CalendarDate,
  type DraftFields,
  type DraftsResponse,
  findAmountError,
  MIN_TRANSACTION_DATE,
} from '@expense-tracker/domain';

import type { ReplicaView } from '../../../sync/replica-view';
import { findDuplicates } from '../find-duplicates';
import { isSuggested, type ReviewRow } from './review-row';

type CheckContext = { batch: DraftsResponse; view: ReplicaView; maxDate: CalendarDate };

/** Checks only what extraction or a change of currency can leave invalid, instead of running the schema on each row. */
function findMissingField(fields: DraftFields, maxDate: CalendarDate): ReviewRow['missingField'] {
  const { amount, currency, date, taxAmount, type } = fields;
  if (amount === null || Number(amount) === 0 || findAmountError(amount, currency)) {
    return 'amount';
  }
  if (taxAmount !== null && findAmountError(taxAmount, currency)) {
    return 'taxAmount';
  }
  if (date === null || date < MIN_TRANSACTION_DATE || date > maxDate) {
    return 'date';
  }
  return type === null ? 'type' : null;
}

/** Finds missing fields and duplicates. A row keeps the user's selection unless the suggestion for it has changed. */
export function checkRows(rows: ReviewRow[], { batch, view, maxDate }: CheckContext): ReviewRow[] {
  const duplicates = findDuplicates(view, batch, rows);
  return rows.map((previous) => {
    const row = {
      ...previous,
      missingField: findMissingField(previous.fields, maxDate),
      duplicate: duplicates.get(previous.id),
    };
    const keepsSelection = isSuggested(row) === isSuggested(previous) && !row.missingField;
    return keepsSelection ? row : { ...row, isSelected: isSuggested(row) };
  });
}
