import { type DraftFields, type ExtractionContext, ExtractionError, MAX_MESSAGE_LENGTH } from '@expense-tracker/domain';

import { resolveCurrency } from '../readers/currencies';
import { classifyNumbers } from './entries/classify-numbers';
import { type Entry, splitEntries } from './entries/split-entries';
import { markMerchant } from './fields/mark-merchant';
import { readAmounts } from './fields/read-amounts';
import { readCategory } from './fields/read-category';
import { readNote } from './fields/read-note';
import { resolveSharedFields, type SharedFields } from './fields/shared-fields';
import { detectLanguage } from './tokens/detect-language';
import { CONFIDENCE, includesRole } from './tokens/token';
import { normalizeMessage, tokenizeMessage } from './tokens/tokenize';

const NO_AMOUNT_MESSAGE = 'How much was it? Include the amount, like “Lunch 12.50” or “Taxi $20 yesterday”.';
const DECLINED_MESSAGE = 'That payment was declined, so there’s nothing to add.';
const TOO_LONG_MESSAGE = `A message can have up to ${MAX_MESSAGE_LENGTH.toLocaleString('en')} characters`;

function buildDraft(entry: Entry, shared: SharedFields, text: string, context: ExtractionContext): DraftFields {
  const statedCurrency = shared.currencies && resolveCurrency(shared.currencies, context);
  const currency = statedCurrency?.currency ?? context.homeCurrency;
  const { amount, taxAmount, confidence: amountConfidence } = readAmounts(entry, currency);
  const { merchant, tokens } = shared.description;
  const category = readCategory(tokens, shared.direction.type, merchant?.value ?? null, context);
  return {
    ...shared.direction,
    amount,
    currency,
    isCurrencyDefaulted: !statedCurrency,
    date: shared.date?.value ?? context.today,
    merchant: merchant?.value ?? null,
    taxAmount,
    categoryId: category?.value ?? null,
    note: readNote(text, tokens),
    tagNames: shared.tagNames,
    confidence: {
      type: CONFIDENCE.inferred,
      amount: amount === null ? 0 : amountConfidence,
      currency: statedCurrency?.confidence ?? CONFIDENCE.inferred,
      date: shared.date?.confidence ?? CONFIDENCE.inferred,
      merchant: merchant?.confidence ?? 0,
      taxAmount: taxAmount === null ? 0 : CONFIDENCE.stated,
      categoryId: category?.confidence ?? 0,
    },
  };
}

/** Returns one draft for each transaction of a typed or transcribed message. Throws `ExtractionError` without one. */
export function parseMessage(message: string, context: ExtractionContext): DraftFields[] {
  if (message.length > MAX_MESSAGE_LENGTH) {
    throw new ExtractionError('limit_exceeded', TOO_LONG_MESSAGE);
  }
  const text = normalizeMessage(message);
  const language = detectLanguage(text);
  const tokens = classifyNumbers(text, tokenizeMessage(text, language, context));
  const entries = splitEntries(tokens).map((entry) => markMerchant(text, entry, language));
  if (entries.length === 0) {
    throw new ExtractionError('no_amount', NO_AMOUNT_MESSAGE);
  }
  if (entries.every((entry) => includesRole(entry.tokens, 'declined'))) {
    throw new ExtractionError('no_amount', DECLINED_MESSAGE);
  }
  return resolveSharedFields(entries).map(([entry, shared]) => buildDraft(entry, shared, text, context));
}
