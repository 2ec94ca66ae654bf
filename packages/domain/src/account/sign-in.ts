import { object, string } from 'yup';

import type { Profile } from './profile';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;

const MAX_EMAIL_LENGTH = 254;
const INVALID_EMAIL_MESSAGE = 'Enter a valid email address';

export const signInRequestSchema = object({
  email: string()
    .trim()
    .lowercase()
    .required('Enter your email address')
    .max(MAX_EMAIL_LENGTH, INVALID_EMAIL_MESSAGE)
    .email(INVALID_EMAIL_MESSAGE)
    // yup accepts "name@gmail", which is a typing error here.
    .matches(/\.[^.@]{2,63}$/, { message: INVALID_EMAIL_MESSAGE, excludeEmptyString: true }),
});

export const signInVerificationSchema = signInRequestSchema.shape({
  code: string()
    .trim()
    .required('Enter the code')
    .matches(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), `The code has ${SIGN_IN_CODE_LENGTH} digits`),
});

/** `databaseEpoch` changes when the server's database is restored from a backup. */
export type SignInResponse = { token: string; profile: Profile; databaseEpoch: string };
