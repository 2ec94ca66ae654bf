import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { startSmtpServer } from '../../../test/test-smtp-server';
import { createSmtpMailer } from './mailer';

// The real transport, which connects to the test's server whatever host the URL names.
vi.mock('nodemailer', async (importOriginal) => {
  const { createTransport } = await importOriginal();
  return { createTransport: (options) => createTransport({ ...options, host: '127.0.0.1' }) };
});

const MAIL = { to: 'user@example.com', subject: 'Sign in', text: 'Your sign-in code is 123456.' };

async function createMailer(host) {
  const { port, receivedMails, closeServer } = await startSmtpServer();
  onTestFinished(closeServer);
  return { mailer: createSmtpMailer(`smtp://mailer:p%40ss@${host}:${port}`, 'app@example.com'), receivedMails };
}

describe('createSmtpMailer', () => {
  it('delivers a mail', async () => {
    const { mailer, receivedMails } = await createMailer('127.0.0.1');

    await mailer.sendMail(MAIL);

    expect(receivedMails).toEqual([
      {
        recipient: 'user@example.com',
        password: 'p@ss',
        source: expect.stringContaining('Your sign-in code is 123456.'),
      },
    ]);
  });

  it('refuses a server without TLS when the host is not loopback', async () => {
    const { mailer } = await createMailer('mail.invalid');

    await expect(mailer.sendMail(MAIL)).rejects.toMatchObject({ code: 'ETLS' });
  });
});
