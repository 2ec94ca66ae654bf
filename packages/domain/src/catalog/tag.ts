import { object } from 'yup';

import { MAX_TAG_NAME_LENGTH } from '../limits';
import { createTextSchema } from '../validation/field-schemas';

export type Tag = { id: string; name: string };

export const DEFAULT_TAG_NAME = 'Business';

export const tagSchema = object({ name: createTextSchema(MAX_TAG_NAME_LENGTH).required('Enter a name') });
