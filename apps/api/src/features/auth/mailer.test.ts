import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';
import { describe, expect, it, onTestFinished } from 'vitest';

import { createSmtpMailer } from './mailer';

const MAIL = { to: 'user@example.com', subject: 'Sign in', text: 'Your sign-in code is 123456.' };

/** Starts an SMTP server without TLS. Each received mail records the password that its sender logged in with. */
async function startSmtpServer() {
  const receivedMails = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    allowInsecureAuth: true,
    onAuth: ({ password }, _session, callback) => callback(null, { user: { password } }),
    async onData(stream, { envelope, user }, callback) {
      receivedMails.push({
        recipient: envelope.rcptTo[0].address,
        password: user.password,
        source: await text(stream),
      });
      callback();
    },
  });
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise((resolve) => smtpServer.close(resolve)));
  const mailer = createSmtpMailer(
    `smtp://mailer:p%40ss@127.0.0.1:${smtpServer.server.address().port}`,
    'app@example.com',
  );
  return { mailer, receivedMails };
}

describe('createSmtpMailer', () => {
  it('delivers a mail', async () => {
    const { mailer, receivedMails } = await startSmtpServer();

    await mailer.sendMail(MAIL);

    expect(receivedMails).toEqual([
      {
        recipient: 'user@example.com',
        password: 'p@ss',
        source: expect.stringContaining('Your sign-in code is 123456.'),
      },
    ]);
  });
});
