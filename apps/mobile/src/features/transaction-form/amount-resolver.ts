import { type DecimalSeparator, parseAmountInput } from '@expense-tracker/domain';
import { yupResolver } from '@hookform/resolvers/yup';
import type { FieldValues, Resolver } from 'react-hook-form';
import type { AnyObjectSchema } from 'yup';

/** Text that is not a number stays as typed, so that the schema reports it. */
function parseAmountField(text: string, decimalSeparator: DecimalSeparator): string | null {
  return text.trim() === '' ? null : (parseAmountInput(text, decimalSeparator) ?? text);
}

/** Validates a form with a domain schema, after turning the typed text of `amountFields` into decimal strings. */
export function createAmountResolver<Values extends FieldValues, Output>(
  schema: AnyObjectSchema,
  amountFields: (keyof Values)[],
  decimalSeparator: DecimalSeparator,
): Resolver<Values, unknown, Output> {
  const resolveValues = yupResolver(schema) as Resolver<Values, unknown, Output>;
  return (values, context, options) => {
    const amounts = amountFields.map((name) => [name, parseAmountField(values[name], decimalSeparator)] as const);
    return resolveValues({ ...values, ...Object.fromEntries(amounts) }, context, options);
  };
}
