import { vi } from 'vitest';
import { startMailbox } from '@fivefold/dev/standIns/mailbox';
import { smtpMailer } from '@fivefold/server/mail/mailer';

/** Mail and push as a test sees them: what arrived, and a switch that takes both down. */
export async function startOutside() {
  const mails = [];
  const pushes = [];
  const smtpUrl = await startMailbox((mail) => mails.push(mail));

  const unlessDown =
    (send) =>
    async (...args) => {
      if (outside.down) throw new Error('The service is down');
      return send(...args);
    };
  const send = unlessDown(({ token }, message) => {
    pushes.push({ token, message });
    return token.startsWith('dead') ? 'dead' : 'sent';
  });

  const outside = {
    down: false,
    smtpUrl,
    parts: {
      mailer: unlessDown(smtpMailer(smtpUrl, 'fivefold@school.example')),
      push: { web: { publicKey: 'key', send }, phones: { send } },
    },
    mailsTo: (email) => mails.filter(({ to }) => to === email),
    pushesTo: (token) =>
      pushes.filter((push) => push.token.includes(token)).map(({ message }) => message),
    codeFor: (email) =>
      vi.waitFor(() => /\w{5}-\w{5}/.exec(outside.mailsTo(email)[0].text)[0], 20_000),
  };
  return outside;
}
