import type { Config } from '../config';

export interface Mail {
  to: string;
  subject: string;
  /** Plain text only, so that nothing a member has typed can become markup. */
  text: string;
  headers?: Record<string, string | { prepared: true; value: string }>;
}

// Shorter than the app's own wait, so that a member asking for a code is told why it did not come.
const CONNECT_MS = 5000;
const SILENCE_MS = 30_000;

export const canMail = (config: Config) => config.SMTP_URL !== undefined;

/** Where links in mail lead. It is never taken from a request, whose Host header anyone can choose. */
export const publicUrl = (config: Config) => config.PUBLIC_URL ?? `http://localhost:${config.PORT}`;

/** Resolves once the operator's mail server has accepted the message. */
export async function sendMail(config: Config, { to, headers, ...mail }: Mail) {
  const { createTransport } = await import('nodemailer');
  await createTransport({
    url: config.SMTP_URL,
    connectionTimeout: CONNECT_MS,
    greetingTimeout: CONNECT_MS,
    socketTimeout: SILENCE_MS,
  }).sendMail({
    ...mail,
    from: {
      name: 'Bowls Club',
      address: config.MAIL_FROM ?? `no-reply@${new URL(publicUrl(config)).hostname}`,
    },
    to: { name: '', address: to },
    headers: { 'Auto-Submitted': 'auto-generated', ...headers },
  });
}
