import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import type { Mail } from '@fivefold/server/mail/mailer';

/** A local SMTP server that hands over each message. Gives its address. */
export async function startMailbox(receive: (mail: Mail) => void): Promise<URL> {
  const smtp = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    onData(stream, _session, done) {
      buffer(stream)
        .then((bytes) => PostalMime.parse(bytes))
        .then(({ to, subject = '', text = '' }) =>
          receive({ to: to?.[0]?.address ?? '', subject, text }),
        )
        .then(() => done(), done);
    },
  });
  const server = smtp.listen(0, '127.0.0.1').unref();
  await once(server, 'listening');
  return new URL(`smtp://127.0.0.1:${(server.address() as AddressInfo).port}`);
}
