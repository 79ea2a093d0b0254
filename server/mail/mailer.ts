import { createTransport } from 'nodemailer';
import { SECOND } from '@fivefold/core/durations';
import { Hopeless } from '../jobs/queue';
import { isLoopback } from '../loopback';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export type Mailer = (mail: Mail) => Promise<void>;

export function smtpMailer(url: URL, from: string): Mailer {
  // Spelt out, so that no option in the address can switch TLS off.
  const transport = createTransport({
    host: url.hostname.replace(/^\[|\]$/g, ''),
    port: Number(url.port) || undefined,
    secure: url.protocol === 'smtps:',
    requireTLS: !isLoopback(url),
    // A relay on this computer rarely has a certificate for "localhost".
    ignoreTLS: isLoopback(url),
    auth: url.username
      ? { user: decodeURIComponent(url.username), pass: decodeURIComponent(url.password) }
      : undefined,
    connectionTimeout: 10 * SECOND,
    greetingTimeout: 10 * SECOND,
    socketTimeout: 20 * SECOND,
  });

  // With one recipient, a rejected address fails the whole send.
  return async (mail) => {
    await transport
      .sendMail({ ...mail, from })
      .catch((error: Error & { responseCode?: number }) => {
        throw (error.responseCode ?? 0) >= 500 ? new Hopeless(error.message) : error;
      });
  };
}
