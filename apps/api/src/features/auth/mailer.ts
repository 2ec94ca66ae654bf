import { createTransport } from 'nodemailer';

export type Mail = { to: string; subject: string; text: string };

export type Mailer = { sendMail: (mail: Mail) => Promise<void> };

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1'];
const SMTP_TIMEOUT_MS = 10_000;

/** `smtpUrl` is `smtps://user:password@host`, or `smtp://…` with STARTTLS, which only a loopback host may lack. */
export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const { protocol, hostname, port, username, password } = new URL(smtpUrl);
  const isLoopback = LOOPBACK_HOSTS.includes(hostname);
  const transport = createTransport({
    host: hostname,
    port: port === '' ? undefined : Number(port),
    secure: protocol === 'smtps:',
    requireTLS: !isLoopback,
    ignoreTLS: isLoopback,
    auth: username === '' ? undefined : { user: decodeURIComponent(username), pass: decodeURIComponent(password) },
    connectionTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(mail) {
      await transport.sendMail({ ...mail, from });
    },
  };
}
