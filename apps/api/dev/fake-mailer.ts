import { SIGN_IN_CODE_LENGTH } from '@expense-tracker/domain';

import type { Mailer } from '../src/features/auth/mailer';

export type FakeMailer = Mailer & { findLatestCode: (email: string) => string | undefined };

const CODE_PATTERN = new RegExp(`\\d{${SIGN_IN_CODE_LENGTH}}`);

/** Sends nothing. It keeps the latest sign-in code of each address and reports it to `onCode`. */
export function createFakeMailer(onCode?: (email: string, code: string) => void): FakeMailer {
  const codesByEmail = new Map<string, string>();
  return {
    sendMail({ to, text }) {
      const code = CODE_PATTERN.exec(text)?.[0];
      if (code !== undefined) {
        codesByEmail.set(to, code);
        onCode?.(to, code);
      }
      return Promise.resolve();
    },
    findLatestCode: (email) => codesByEmail.get(email),
  };
}
