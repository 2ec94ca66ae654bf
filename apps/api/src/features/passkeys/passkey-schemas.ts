import { createTextSchema, MAX_PASSKEY_NAME_LENGTH } from '@expense-tracker/domain';
import { type InferType, object, string } from 'yup';

const base64UrlSchema = string()
  .required()
  .matches(/^[\w-]+={0,2}$/, '${path} must be base64url');

const credentialSchema = object({
  id: base64UrlSchema,
  rawId: base64UrlSchema,
  type: string<'public-key'>().required().oneOf(['public-key']),
});

export const registrationSchema = object({
  challenge: base64UrlSchema,
  name: createTextSchema(MAX_PASSKEY_NAME_LENGTH).required(),
  credential: credentialSchema.shape({
    response: object({ clientDataJSON: base64UrlSchema, attestationObject: base64UrlSchema }),
  }),
});

export const assertionSchema = object({
  challenge: base64UrlSchema,
  credential: credentialSchema.shape({
    response: object({
      clientDataJSON: base64UrlSchema,
      authenticatorData: base64UrlSchema,
      signature: base64UrlSchema,
    }),
  }),
});

export type Registration = InferType<typeof registrationSchema>;
export type Assertion = InferType<typeof assertionSchema>;
