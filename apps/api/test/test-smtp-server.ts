import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

/** Starts an SMTP server without TLS. Each received mail records the password that its sender logged in with. */
export async function startSmtpServer() {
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
  return {
    port: smtpServer.server.address().port,
    receivedMails,
    closeServer: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
