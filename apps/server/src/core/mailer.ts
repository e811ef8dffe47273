import nodemailer from 'nodemailer';

import type { ServerConfig } from '../config';

/** Shorter than the clients' request timeout, so that they receive the cause. */
const SMTP_TIMEOUT_MS = 8000;

export interface Mail {
  readonly to: string;
  readonly subject: string;
  readonly text: string;
}

export interface Mailer {
  readonly sendMail: (mail: Mail) => Promise<unknown>;
}

export function createMailer(
  config: Pick<ServerConfig, 'SMTP_URL' | 'MAIL_FROM'>
): Mailer {
  // nodemailer takes the options of a URL transport from its query string.
  const url = new URL(config.SMTP_URL);
  for (const name of [
    'connectionTimeout',
    'greetingTimeout',
    'socketTimeout',
  ]) {
    if (!url.searchParams.has(name)) {
      url.searchParams.set(name, String(SMTP_TIMEOUT_MS));
    }
  }
  return nodemailer.createTransport(url.href, { from: config.MAIL_FROM });
}
