import { object, type ObjectSchema, string } from 'yup';

import { MAX_MESSAGE_LENGTH } from '../limits';
import { createTextSchema } from '../validation/field-schemas';
import type { ExtractionOptions } from './extraction';

/** The JSON body of `POST /extract`. A corrected transcript has the source `voice`. */
export const messageSchema = object({
  text: createTextSchema(MAX_MESSAGE_LENGTH).required('Type a message'),
  source: string()
    .oneOf(['chat', 'voice'] as const)
    .default('chat'),
});

/** The JSON body of a retry. */
export const extractionOptionsSchema: ObjectSchema<ExtractionOptions> = object({
  password: string(),
  dateOrder: string().oneOf(['dayFirst', 'monthFirst'] as const),
  decimalSeparator: string().oneOf(['.', ','] as const),
});
